import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScheduledSession } from '../../api/schedule';
import { Tappable, Text } from '../../components';
import { formatTimeRange, joinFacts } from '../../locales';
import { useNav } from '../../navigation';
import { blend, space, useTheme } from '../../theme';
import { assistedBy, occupancyPill, teacherOf } from './sessionFacts';
import type { Placed } from './weekLayout';

const LINE = 15;

interface WeekTileProps {
  placed: Placed<ScheduledSession>;
  /** How far down the column a time lies. */
  topOf: (minutes: number) => number;
}

export function WeekTile({ placed: { session, from, to, lane, lanes }, topOf }: WeekTileProps): ReactNode {
  const nav = useNav();
  const { colors, classColours } = useTheme();
  const { classType, startTime, endTime, bookedCount, capacity } = session;
  const isCancelled = session.status === 'cancelled';
  const colour = isCancelled ? colors.border : classColours[classType.colour];
  const status = occupancyPill(session).label;
  const seats = isCancelled ? status : `${bookedCount}/${capacity}`;
  const height = topOf(to) - topOf(from);
  const teacher = teacherOf(session);
  const lines = [lanes > 1 ? [seats] : [seats, teacher], lanes > 1 ? [teacher] : [assistedBy(session)]]
    .map(joinFacts)
    .slice(0, Math.max(0, Math.floor((height - space.xs) / LINE) - 1));
  const line = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;
  return (
    <View
      style={[
        styles.place,
        { top: topOf(from), height, left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` },
      ]}
    >
      <Tappable
        aria-label={joinFacts([
          classType.name,
          formatTimeRange(startTime, endTime),
          teacher,
          assistedBy(session),
          status,
        ])}
        onPress={() => nav.go('SessionDetail', { sessionId: session.id })}
        style={[styles.tile, { backgroundColor: blend(colour, colors.card, 0.18), borderLeftColor: colour }]}
      >
        <Text
          {...line}
          color={isCancelled ? 'muted' : 'text'}
          style={[styles.line, isCancelled && styles.struck]}
        >
          {classType.name}
        </Text>
        {lines.map((text, index) => (
          <Text key={index} {...line} variant="small" style={[styles.line, styles.fact]}>
            {text}
          </Text>
        ))}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', paddingHorizontal: 1, paddingBottom: 1 },
  tile: {
    flex: 1,
    paddingLeft: space.xs,
    paddingTop: 2,
    borderRadius: 6,
    borderLeftWidth: 3,
    overflow: 'hidden',
  },
  line: { lineHeight: LINE },
  fact: { fontSize: 12 },
  struck: { textDecorationLine: 'line-through' },
});
