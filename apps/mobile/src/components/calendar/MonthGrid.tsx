import { firstDayOf, type Month } from '@facility/domain/calendar';
import { createContext, useContext, type ReactNode } from 'react';
import Calendar from 'react-native-calendars/src/calendar';
import { FIRST_WEEKDAY } from '../../locales/format';
import { DayCell, WeekdayNames, type DayChoice } from './DayCell';

// The library memoises its days, so the current choice reaches them by context.
const ChoiceContext = createContext<DayChoice | undefined>(undefined);

function GridDay({ date }: { date?: { dateString: string } }): ReactNode {
  const choice = useContext(ChoiceContext);
  return date && choice && <DayCell date={date.dateString} choice={choice} />;
}

const BARE = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

export function MonthGrid({ month, ...choice }: DayChoice & { month: Month }): ReactNode {
  return (
    <ChoiceContext value={choice}>
      <Calendar
        key={month}
        current={firstDayOf(month)}
        firstDay={FIRST_WEEKDAY}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={GridDay}
        theme={BARE}
        style={{ paddingLeft: 0, paddingRight: 0 }}
      />
    </ChoiceContext>
  );
}
