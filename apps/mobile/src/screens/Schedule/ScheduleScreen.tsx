import { addDays, isDay, lastDayOf, monthOf, type Day } from '@facility/domain/calendar';
import { lengthOf, sharedDays } from '@facility/domain/passes/status';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClosures } from '../../api/closures';
import { useDayMarks, useSchedule, type ScheduleRange } from '../../api/schedule';
import {
  Banner,
  Button,
  daysAround,
  Empty,
  IconButton,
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
import { useFacility, useManages, useViewer } from '../../session';
import { space, useIsWide } from '../../theme';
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

function ClosedNotices({ from, to }: ScheduleRange): ReactNode {
  const { t } = useTranslation();
  return useClosures()
    .data?.items.filter((closure) => lengthOf(sharedDays(closure, { startsOn: from, endsOn: to })) > 0)
    .map(({ id, startsOn, endsOn }) => (
      <Banner
        key={id}
        tone="warning"
        icon="closure"
        title={t('closures.closedOn', { days: formatDayRange(startsOn, endsOn) })}
        message={t('closures.closedHint')}
      />
    ));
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
  const manages = useManages();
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
  const canChange = manages && !facility.closed;
  const add = { label: t('schedule.add'), onPress: () => nav.go('SessionForm', { day, instructorId }) };
  const closures = {
    label: t('closures.title'),
    icon: 'closure',
    onPress: () => nav.go('Closures'),
  } as const;
  const isGrid = view === 'week' && isWide;
  const show = (chosen: View, on = params.day): void => {
    setView(chosen);
    nav.setParams({ view: chosen, day: on });
  };
  const Controls = isWide ? Inline : Stack;
  const frame = {
    title,
    wide: true,
    actions: (
      <Inline gap="xs" style={isGrid && { paddingRight: space.sm }}>
        {day !== facility.today && (
          <Button
            compact
            kind="quiet"
            label={t('common.today')}
            onPress={() => nav.setParams({ day: undefined })}
          />
        )}
        {canChange && (isWide ? <Button compact kind="quiet" {...closures} /> : <IconButton {...closures} />)}
        {/* The floating button would cover Sunday evening. */}
        {canChange && isGrid && <Button compact kind="main" icon="add" {...add} />}
      </Inline>
    ),
    toolbar: (
      <Controls gap="sm">
        <Stack grow={isWide}>
          <Segmented
            label={t('schedule.view')}
            options={VIEWS.map((value) => ({ value, label: t(`schedule.views.${value}`) }))}
            value={view}
            onChange={(chosen) => show(chosen)}
          />
        </Stack>
        {isGrid && (
          <Stack grow>
            <WeekSwitch {...calendar} />
          </Stack>
        )}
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
  };
  if (isGrid) {
    return (
      <Page {...frame}>
        {manages && <ChangesUnderWay />}
        <WeekBoard range={range} onOpenDay={(chosen) => show('day', chosen)} />
      </Page>
    );
  }
  const top = (
    <Stack>
      {manages && <ChangesUnderWay />}
      {view === 'week' ? <WeekSwitch {...calendar} /> : <MarkedCalendar {...calendar} />}
      <ClosedNotices {...range} />
    </Stack>
  );
  return <Agenda {...frame} add={canChange ? add : undefined} view={view} range={range} top={top} />;
}
