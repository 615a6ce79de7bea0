import { addDays, isDay, lastDayOf, monthOf, type Day } from '@facility/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayMarks, useSchedule, type ScheduleRange } from '../../api/schedule';
import {
  Button,
  daysAround,
  Empty,
  Inline,
  ListPage,
  Page,
  PeriodSwitch,
  Segmented,
  Stack,
  WeekStrip,
  type PageProps,
} from '../../components';
import { formatDayRange, formatRelativeDay, weekOf } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility, useViewer } from '../../session';
import { useIsWide } from '../../theme';
import { ChangesUnderWay } from './ChangesUnderWay';
import { InstructorFilter } from './InstructorFilter';
import { SessionRow } from './SessionRow';
import { useHasLeft } from './useOpenSession';
import { WeekBoard } from './WeekBoard';

const VIEWS = ['day', 'week', 'month'] as const;
type View = (typeof VIEWS)[number];

/** A month's rows start at the chosen day, so nobody scrolls through weeks that have passed. */
const daysOf = (view: View, day: Day): { from: Day; to: Day } =>
  view === 'week' ? weekOf(day) : { from: day, to: view === 'day' ? day : lastDayOf(monthOf(day)) };

interface CalendarProps {
  view: View;
  day: Day;
  instructorId?: string;
  onChange: (day: Day) => void;
}

function MarkedCalendar({ view, day, instructorId, onChange }: CalendarProps): ReactNode {
  const { today } = useFacility();
  const marks = useDayMarks({ ...daysAround(day), instructorId }).data?.days ?? [];
  const dots = Object.fromEntries(marks.map((mark) => [mark.day, mark.colours]));
  return <WeekStrip view={view === 'month' ? 'month' : 'week'} {...{ day, today, dots, onChange }} />;
}

function WeekSwitch({ day, onChange }: CalendarProps): ReactNode {
  const { from, to } = weekOf(day);
  return (
    <PeriodSwitch
      unit="week"
      title={formatDayRange(from, to)}
      onStep={(step) => onChange(addDays(day, 7 * step))}
    />
  );
}

function Agenda({
  view,
  range,
  ...frame
}: PageProps & { view: View; range: ScheduleRange; top: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { today } = useFacility();
  return (
    <ListPage
      {...frame}
      query={useSchedule(range)}
      keyOf={({ id }) => id}
      sectionOf={({ day }) => formatRelativeDay(day, today)}
      renderItem={(session) => <SessionRow session={session} />}
      empty={{
        icon: 'calendar',
        title: t(`schedule.empty.${view}`),
        message: t(`schedule.emptyHint.${frame.add ? 'operator' : 'instructor'}`),
      }}
    />
  );
}

export function ScheduleScreen(params: ScreenProps<'Schedule'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const isWide = useIsWide();
  const facility = useFacility();
  const isOperator = useViewer().role === 'operator';
  // Held here as well as in the address, so that being sent to another day keeps it.
  const [view, setView] = useState<View>(VIEWS.find((name) => name === params.view) ?? 'day');
  const isLeaver = useHasLeft();
  const title = t('schedule.title');
  if (isLeaver) {
    return (
      <Page title={title}>
        <Empty icon="calendar" title={t('schedule.left')} message={t('schedule.leftHint')} />
      </Page>
    );
  }

  const day = params.day && isDay(params.day) ? params.day : facility.today;
  const instructorId = isOperator ? params.instructorId : (facility.instructorId ?? undefined);
  const range = { ...daysOf(view, day), instructorId };
  const calendar = { view, day, instructorId, onChange: (chosen: Day) => nav.setParams({ day: chosen }) };
  const addOn =
    isOperator && !facility.closed
      ? (on: Day) => nav.go('SessionForm', { day: on, instructorId })
      : undefined;
  const Controls = isWide ? Inline : Stack;
  const frame = {
    title,
    wide: true,
    actions: day !== facility.today && (
      <Button
        compact
        kind="quiet"
        label={t('common.today')}
        onPress={() => nav.setParams({ day: undefined })}
      />
    ),
    toolbar: (
      <Controls gap="sm">
        <Stack grow={isWide}>
          <Segmented
            label={t('schedule.view')}
            options={VIEWS.map((value) => ({ value, label: t(`schedule.views.${value}`) }))}
            value={view}
            onChange={(chosen) => {
              setView(chosen);
              nav.setParams({ view: chosen });
            }}
          />
        </Stack>
        {isOperator && (
          <Stack grow={isWide}>
            <InstructorFilter
              from={range.from}
              value={instructorId}
              onChange={(chosen) => nav.setParams({ instructorId: chosen })}
            />
          </Stack>
        )}
      </Controls>
    ),
    add: addOn && { label: t('schedule.add'), onPress: () => addOn(day) },
  };
  const top = (
    <Stack>
      {isOperator && <ChangesUnderWay />}
      {view === 'week' ? <WeekSwitch {...calendar} /> : <MarkedCalendar {...calendar} />}
    </Stack>
  );

  return view === 'week' && isWide ? (
    <Page {...frame}>
      {top}
      <WeekBoard range={range} onAdd={addOn} />
    </Page>
  ) : (
    <Agenda {...frame} view={view} range={range} top={top} />
  );
}
