import { daysFrom, type Day } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSchedule, type ScheduledSession, type ScheduleRange } from '../../api/schedule';
import { Button, Inline, Loading, Missing, Pill, ShowMore, Stack, Tappable, Text } from '../../components';
import { formatDayWithWeekday, formatTimeRange } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { corner, space, useTheme } from '../../theme';
import { assistedBy, occupancyPill, teacherOf } from './sessionFacts';

const TILES_A_PAGE = 20;

function Tile({ session }: { session: ScheduledSession }): ReactNode {
  const nav = useNav();
  const { colors, classColours } = useTheme();
  const staff = [teacherOf(session), assistedBy(session)].filter((line) => typeof line === 'string');
  return (
    <Tappable
      onPress={() => nav.go('SessionDetail', { sessionId: session.id })}
      style={[
        styles.tile,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          borderLeftColor: classColours[session.classType.colour],
        },
      ]}
    >
      <Text variant="label">{session.classType.name}</Text>
      <Text variant="caption" color="muted">
        {formatTimeRange(session.startTime, session.endTime)}
      </Text>
      {staff.map((line) => (
        <Text key={line} variant="caption" color="muted" numberOfLines={1}>
          {line}
        </Text>
      ))}
      <Inline>
        <Pill {...occupancyPill(session)} />
      </Inline>
    </Tappable>
  );
}

interface DayColumnProps {
  day: Day;
  instructorId?: string;
  onAdd?: (day: Day) => void;
}

/** Each day pages by itself, so a crowded Monday cannot leave Sunday empty. */
function DayColumn({ day, instructorId, onAdd }: DayColumnProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const isToday = useFacility().today === day;
  const sessions = useSchedule({ from: day, to: day, instructorId, limit: TILES_A_PAGE });
  const name = formatDayWithWeekday(day);
  return (
    <Stack grow gap="sm" role="group" aria-label={name}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        align="center"
        color={isToday ? 'accent' : 'muted'}
        style={[styles.dayName, { backgroundColor: isToday ? tones.accent.ground : colors.sunken }]}
      >
        {name}
      </Text>
      {sessions.isPending && <Loading />}
      {sessions.data?.map((session) => (
        <Tile key={session.id} session={session} />
      ))}
      <ShowMore query={sessions} />
      {sessions.isError && (
        <Button compact icon="refresh" label={t('common.retry')} onPress={sessions.refetch} />
      )}
      {onAdd && sessions.isSuccess && (
        <Button
          kind="quiet"
          icon="add"
          label={t('common.add')}
          spokenLabel={t('schedule.addOn', { day: name })}
          onPress={() => onAdd(day)}
        />
      )}
    </Stack>
  );
}

/** A week as seven columns, for a wide window. */
export function WeekBoard({ range, onAdd }: { range: ScheduleRange; onAdd?: (day: Day) => void }): ReactNode {
  const { from, to, instructorId } = range;
  // The first column's own query: when the server is out of reach, say so once and not seven times.
  const first = useSchedule({ from, to: from, instructorId, limit: TILES_A_PAGE });
  if (!first.data && first.errorUpdateCount > 0) return <Missing query={first} />;
  return (
    <Inline top>
      {daysFrom(from, to).map((day) => (
        <DayColumn key={day} day={day} instructorId={instructorId} onAdd={onAdd} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  dayName: { paddingVertical: space.sm, borderRadius: corner.control, overflow: 'hidden' },
  tile: {
    padding: space.sm,
    gap: space.xs,
    borderRadius: corner.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderLeftWidth: 4,
  },
});
