import type { Day } from '@facility/domain/calendar';
import type { ClassColour } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFullDay, formatWeekday, WEEKDAYS } from '../../locales/format';
import { useShown } from '../../locales/shown';
import { corner, size, useTheme } from '../../theme';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export interface DayChoice {
  day: Day | undefined;
  onChange: (day: Day) => void;
  today: Day;
  /** The class colours to show under each day. */
  dots?: Partial<Record<Day, readonly ClassColour[]>>;
  min?: Day;
  max?: Day;
}

const MOST_DOTS = 4;

export function DayCell({ date, choice }: { date: Day; choice: DayChoice }): ReactNode {
  const { colors, tones, classColours } = useTheme();
  const { day, onChange, today, dots, min = date, max = date } = choice;
  const selected = date === day;
  const ground = selected ? colors.fill : date === today ? tones.accent.ground : undefined;
  return (
    <Tappable
      aria-label={formatFullDay(date)}
      aria-current={selected}
      accessibilityState={{ selected }}
      disabled={date < min || date > max}
      onPress={() => onChange(date)}
      style={styles.cell}
    >
      <View style={[styles.disc, { backgroundColor: ground }]}>
        <Text
          variant="label"
          color={selected ? 'onFill' : date === today ? 'accent' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {[...new Set(dots?.[date])].slice(0, MOST_DOTS).map((colour) => (
          <View key={colour} style={[styles.dot, { backgroundColor: classColours[colour] }]} />
        ))}
      </View>
    </Tappable>
  );
}

export function WeekdayNames(): ReactNode {
  // The calendar library would keep the old language's names.
  useShown();
  return (
    <View aria-hidden style={styles.names}>
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="muted"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {formatWeekday(weekday, 'short')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: size.touch,
    gap: 3,
    borderRadius: corner.control,
  },
  disc: { width: 36, height: 36, borderRadius: corner.round, alignItems: 'center', justifyContent: 'center' },
  dots: { flexDirection: 'row', gap: 2, height: 5 },
  dot: { width: 5, height: 5, borderRadius: corner.round },
  names: { flexDirection: 'row', marginBottom: 4 },
  name: { flex: 1 },
});
