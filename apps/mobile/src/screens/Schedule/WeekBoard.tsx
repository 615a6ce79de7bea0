import { clockTimeOf, daysFrom, type Day } from '@facility/domain/calendar';
import { closureOn } from '@facility/domain/closures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useClosures } from '../../api/closures';
import type { ScheduleRange } from '../../api/schedule';
import { useEachDay } from '../../api/week';
import { Loading, Missing, Tappable, Text } from '../../components';
import { formatDayWithWeekday, formatHour } from '../../locales';
import { useFacility } from '../../session';
import { corner, size, space, useTheme } from '../../theme';
import { axisFor, layOutDay, widthFor } from './weekLayout';
import { WeekTile } from './WeekTile';

/** The page's header and toolbar, the days' names, and the margins. */
const ROOM_AROUND_HOURS = 204;
const AXIS_WIDTH = 58;

interface DayNameProps {
  day: Day;
  note: string | false;
  width: number;
  onPress: () => void;
}

function DayName({ day, note, width, onPress }: DayNameProps): ReactNode {
  const { tones } = useTheme();
  const isToday = useFacility().today === day;
  return (
    <Tappable
      onPress={onPress}
      style={[styles.dayName, { width }, isToday && { backgroundColor: tones.accent.ground }]}
    >
      <Text variant="label" align="center" color={isToday ? 'accent' : 'text'}>
        {formatDayWithWeekday(day)}
      </Text>
      {note && (
        <Text variant="caption" align="center" color="warning">
          {note}
        </Text>
      )}
    </Tappable>
  );
}

/**
 * A week as seven columns against a time axis, for a wide window. The hours are as high as the window allows.
 * A busy day is wider, and a week that is too wide scrolls sideways.
 */
export function WeekBoard({
  range,
  onOpenDay,
}: {
  range: ScheduleRange;
  onOpenDay: (day: Day) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const room = useWindowDimensions().height - ROOM_AROUND_HOURS;
  const queries = useEachDay(range);
  const closures = useClosures().data?.items ?? [];
  const failed = queries.find(({ data, error }) => !data && error);
  if (failed)
    return <Missing query={{ ...failed, refetch: () => queries.map((query) => query.refetch()) }} />;
  if (queries.some(({ data }) => !data)) return <Loading />;

  const { hours, topOf, shortest } = axisFor(
    queries.flatMap(({ data }) => data?.items ?? []),
    room,
  );
  const days = daysFrom(range.from, range.to).map((day, index) => {
    const { items = [], nextCursor = null } = queries[index]?.data ?? {};
    const tiles = layOutDay(items, shortest);
    return {
      day,
      tiles,
      width: widthFor(tiles),
      hasMore: tiles.length < items.length || !!nextCursor,
      isClosed: !!closureOn(closures, day),
    };
  });
  const hourOf = (height: number) => [styles.hour, { height, borderColor: colors.border }];

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={[styles.board, { backgroundColor: colors.card, borderColor: colors.border }]}
      contentContainerStyle={styles.week}
    >
      <View style={[styles.row, styles.names]}>
        {days.map(({ day, width, hasMore, isClosed }) => (
          <DayName
            key={day}
            day={day}
            width={width}
            note={isClosed ? t('closures.closed') : hasMore && t('schedule.seeAll')}
            onPress={() => onOpenDay(day)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <View aria-hidden style={styles.axis}>
          {hours.map(({ start, height }) => (
            <View key={start} style={hourOf(height)}>
              <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1}>
                {formatHour(clockTimeOf(start))}
              </Text>
            </View>
          ))}
        </View>
        {days.map(({ day, tiles, width, isClosed }) => (
          <View
            key={day}
            role="group"
            aria-label={formatDayWithWeekday(day)}
            style={[
              styles.column,
              { width, borderColor: colors.border },
              isClosed && { backgroundColor: colors.sunken },
            ]}
          >
            {hours.map(({ start, height }) => (
              <View key={start} style={hourOf(height)} />
            ))}
            {tiles.map((placed) => (
              <WeekTile key={placed.session.id} placed={placed} topOf={topOf} />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 0, borderRadius: corner.panel, borderWidth: StyleSheet.hairlineWidth },
  week: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row' },
  names: { paddingLeft: AXIS_WIDTH },
  dayName: { flexGrow: 1, minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.xs },
  axis: { width: AXIS_WIDTH },
  column: { flexGrow: 1, borderLeftWidth: StyleSheet.hairlineWidth },
  hour: { borderTopWidth: StyleSheet.hairlineWidth },
});
