import {
  addDays,
  addMonths,
  daysFrom,
  firstDayOf,
  lastDayOf,
  monthOf,
  type Day,
} from '@facility/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMonth, weekOf } from '../../locales/format';
import { corner, space, useTheme } from '../../theme';
import { IconButton } from '../Button';
import { Inline, Stack } from '../layout';
import { PeriodSwitch } from '../PeriodSwitch';
import { DayCell, WeekdayNames, type DayChoice } from './DayCell';
import { MonthGrid } from './MonthGrid';

interface WeekStripProps extends DayChoice {
  day: Day;
  /** Fixes the view. Without it the user opens and closes the month. */
  view?: 'week' | 'month';
}

/** Paging moves the chosen day, so the days in sight are always within `daysAround(day)`. */
export function WeekStrip({ view: fixedView, ...choice }: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [opened, setOpened] = useState(false);
  const { day, onChange, min = '2000-01-01', max = '2099-12-31' } = choice;
  const view = fixedView ?? (opened ? 'month' : 'week');
  const month = monthOf(day);
  const shown = view === 'week' ? weekOf(day) : { from: firstDayOf(month), to: lastDayOf(month) };

  function step(direction: number): void {
    const target = view === 'week' ? addDays(day, 7 * direction) : firstDayOf(addMonths(month, direction));
    onChange(target < min ? min : target > max ? max : target);
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <Inline gap="none">
        <Stack grow>
          <PeriodSwitch
            title={formatMonth(month)}
            unit={view}
            onStep={step}
            atStart={shown.from <= min}
            atEnd={shown.to >= max}
          />
        </Stack>
        {!fixedView && (
          <IconButton
            icon={opened ? 'chevronUp' : 'calendar'}
            label={t(opened ? 'common.showWeek' : 'common.showMonth')}
            onPress={() => setOpened(!opened)}
          />
        )}
      </Inline>
      {view === 'month' ? (
        <MonthGrid month={month} {...choice} />
      ) : (
        <>
          <WeekdayNames />
          <Inline gap="none">
            {daysFrom(shown.from, shown.to).map((date) => (
              <Stack key={date} grow>
                <DayCell date={date} choice={choice} />
              </Stack>
            ))}
          </Inline>
        </>
      )}
    </View>
  );
}

/** The whole weeks of a day's month: what to load so that the strip has its dots, open or closed. */
export const daysAround = (day: Day): { from: Day; to: Day } => ({
  from: weekOf(firstDayOf(monthOf(day))).from,
  to: weekOf(lastDayOf(monthOf(day))).to,
});

const styles = StyleSheet.create({
  card: {
    borderRadius: corner.panel,
    borderWidth: StyleSheet.hairlineWidth,
    padding: space.xs,
    paddingBottom: space.sm,
  },
});
