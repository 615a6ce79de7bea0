import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClosures, type Closure } from '../../api/closures';
import { refreshSchedule, useScheduleChanges, type ScheduleChange } from '../../api/schedule';
import { Banner, Button, Progress, Stack } from '../../components';
import { formatCount } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { refundsToFinish } from './useOutcomeReport';

interface UnfinishedProps {
  title: string;
  /** The sentence that says how far it has come. */
  progress: string;
  isStopped: boolean;
  value: number;
  max: number;
}

function Unfinished({ title, progress, isStopped, value, max }: UnfinishedProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const review = (
    <Button compact kind="quiet" label={t('jobs.review')} onPress={() => nav.go('StoppedJobs')} />
  );
  return (
    <Stack gap="xs">
      {isStopped ? (
        <Banner
          tone="warning"
          title={title}
          message={t('schedule.changes.stopped', { progress })}
          action={review}
        />
      ) : (
        <Banner title={title} message={t('schedule.changes.goesOn', { progress })} />
      )}
      <Progress label={title} value={value} max={max} />
    </Stack>
  );
}

function ChangeNotice({ change }: { change: ScheduleChange }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const { kind, className, state, done, sessions } = change;
  const title = t(`schedule.changes.${state === 'finished' ? 'finished' : 'running'}.${kind}`, {
    className: className ?? '',
  });
  if (state === 'finished') {
    const toFinish = refundsToFinish(change.tickets, currency);
    return toFinish.length > 0 && <Banner tone="warning" title={title} message={toFinish.join(' ')} />;
  }
  const progress = t('schedule.changes.progress', {
    done: formatCount(done),
    sessions: formatCount(sessions),
  });
  return <Unfinished {...{ title, progress }} isStopped={state === 'stopped'} value={done} max={sessions} />;
}

function ClosureNotice({ closure: { state, reopened, told, members } }: { closure: Closure }): ReactNode {
  const { t } = useTranslation();
  if (state !== 'running' && state !== 'stopped') return null;
  return (
    <Unfinished
      title={t(reopened ? 'closures.progress.reopening' : 'closures.progress.closing')}
      progress={t('closures.progress.told', {
        told: formatCount(Math.min(told, members)),
        members: formatCount(members),
      })}
      isStopped={state === 'stopped'}
      value={told}
      max={members}
    />
  );
}

/** For operators: how far each large change or closure has come, and then the refunds that it leaves to them. */
export function ChangesUnderWay({ runningOnly }: { runningOnly?: boolean }): ReactNode {
  const changes = useScheduleChanges().data?.items ?? [];
  const closures = useClosures().data?.items ?? [];
  const running = [...changes, ...closures].filter(({ state }) => state === 'running').length;
  const ranBefore = useRef(running);
  useEffect(() => {
    if (running < ranBefore.current) refreshSchedule();
    ranBefore.current = running;
  }, [running]);
  return (
    <>
      {changes
        .filter(({ state }) => !runningOnly || state !== 'finished')
        .map((change) => (
          <ChangeNotice key={change.id} change={change} />
        ))}
      {closures.map((closure) => (
        <ClosureNotice key={closure.id} closure={closure} />
      ))}
    </>
  );
}
