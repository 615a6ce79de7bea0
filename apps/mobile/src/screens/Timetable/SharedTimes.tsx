import { addDays, type Day } from '@facility/domain/calendar';
import { FREE_SLOT_DAYS_AHEAD } from '@facility/domain/slots';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClassTypes } from '../../api/catalog';
import type { MemberName } from '../../api/members';
import {
  useBookForMember,
  useSharedTimes,
  type Instructor,
  type SharedTimes as Times,
} from '../../api/staff';
import {
  Banner,
  Button,
  confirm,
  Inline,
  Loaded,
  Section,
  Stack,
  Text,
  toast,
  toastError,
  WeeklyHours,
  WeekStrip,
} from '../../components';
import { formatDayWithWeekday, formatTime, formatTimeRange, joinFacts, weekOf } from '../../locales';
import { useFacility } from '../../session';

type Lesson = Times['days'][number]['lessons'][number];

interface Pairing {
  instructor: Instructor;
  member: MemberName;
}

function LessonTimes({ instructor, member, day, lesson }: Pairing & { day: Day; lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const book = useBookForMember();
  const { name } = member;

  async function askToBook({ startsAt, startTime, endTime }: Lesson['times'][number]): Promise<void> {
    const when = { day: formatDayWithWeekday(day), time: formatTimeRange(startTime, endTime) };
    const agreed = await confirm({
      title: t('timetable.match.confirmTitle', { name }),
      message: t('timetable.match.confirmMessage', {
        ...when,
        lesson: lesson.classType.name,
        instructor: instructor.name,
      }),
      confirmLabel: t('timetable.match.confirm'),
    });
    if (!agreed) return;
    const slot = { classTypeId: lesson.classType.id, instructorId: instructor.id, startsAt };
    await book
      .mutateAsync({ memberId: member.id, slot })
      .then(() => toast(t('timetable.match.booked', { name })), toastError);
  }

  return (
    <Stack gap="sm">
      <Text variant="label">
        {joinFacts([lesson.classType.name, t('common.minutes', { count: lesson.minutes })])}
      </Text>
      <Inline wrap>
        {lesson.times.map((time) => (
          <Button
            compact
            key={time.startsAt}
            label={formatTime(time.startTime)}
            spokenLabel={t('timetable.match.bookAt', {
              lesson: lesson.classType.name,
              time: formatTime(time.startTime),
            })}
            disabled={book.isPending}
            onPress={() => askToBook(time)}
          />
        ))}
      </Inline>
    </Stack>
  );
}

export function SharedTimes({ instructor, member }: Pairing): ReactNode {
  const { t } = useTranslation();
  const { today } = useFacility();
  const [chosen, setChosen] = useState<Day>();
  const week = { memberId: member.id, from: weekOf(chosen ?? today).from };
  // A week with more times than one answer holds stops early, and a later day is asked for by itself.
  const nextFrom = useSharedTimes(instructor.id, week).data?.nextFrom;
  const query = useSharedTimes(
    instructor.id,
    chosen && nextFrom && chosen >= nextFrom ? { ...week, from: chosen } : week,
  );
  const days = query.data?.days ?? [];
  const day = chosen ?? days[0]?.day ?? today;
  const lessons = days.find((each) => each.day === day)?.lessons ?? [];
  const offersLessons =
    useClassTypes().data?.items.some(({ kind, archived }) => kind === 'private' && !archived) ?? true;
  const { name } = member;
  return (
    <>
      <WeekStrip
        view="week"
        day={day}
        today={today}
        min={today}
        max={addDays(today, FREE_SLOT_DAYS_AHEAD)}
        dots={Object.fromEntries(
          days.map((each) => [each.day, each.lessons.map(({ classType }) => classType.colour)]),
        )}
        onChange={setChosen}
      />
      <Loaded query={query}>
        {({ memberAvailability, sharedHours, needsPass }) => (
          <>
            {lessons.map((lesson) => (
              <LessonTimes key={lesson.classType.id} {...{ instructor, member, day, lesson }} />
            ))}
            {needsPass && <Banner tone="warning" message={t('timetable.match.needsPass', { name })} />}
            {lessons.length === 0 && !needsPass && (
              <Text color="muted">
                {t(
                  `timetable.match.${!offersLessons ? 'noLessons' : days.length > 0 ? 'noTimes' : 'noTimesInWeek'}`,
                )}
              </Text>
            )}
            {memberAvailability.length === 0 ? (
              <Banner tone="neutral" message={t('timetable.match.unstated', { name })} />
            ) : (
              <Section title={t('timetable.match.stated', { name })}>
                {sharedHours.length === 0 && (
                  <Banner tone="warning" message={t('timetable.match.nothingShared', { name })} />
                )}
                <WeeklyHours blocks={memberAvailability} none="—" />
              </Section>
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
