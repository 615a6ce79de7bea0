import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshSchedule, useScheduleChanges, type ScheduleChange } from '../../api/schedule';
import { Banner, Button, Progress, Stack } from '../../components';
import { formatCount } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { refundsToFinish } from './useOutcomeReport';

function ChangeNotice({ change }: { change: ScheduleChange }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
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
  const review = (
    <Button compact kind="quiet" label={t('jobs.review')} onPress={() => nav.go('StoppedJobs')} />
  );
  return (
    <Stack gap="xs">
      {state === 'stopped' ? (
        <Banner
          tone="warning"
          title={title}
          message={t('schedule.changes.stopped', { progress })}
          action={review}
        />
      ) : (
        <Banner title={title} message={t('schedule.changes.goesOn', { progress })} />
      )}
      <Progress label={title} value={done} max={sessions} />
    </Stack>
  );
}

/** For operators: how far each large edit or cancellation has come, and then the refunds that it leaves to them. */
export function ChangesUnderWay({ runningOnly }: { runningOnly?: boolean }): ReactNode {
  const changes = useScheduleChanges().data?.items ?? [];
  const running = changes.filter(({ state }) => state === 'running').length;
  const ranBefore = useRef(running);
  useEffect(() => {
    if (running < ranBefore.current) refreshSchedule();
    ranBefore.current = running;
  }, [running]);
  return changes
    .filter(({ state }) => !runningOnly || state !== 'finished')
    .map((change) => <ChangeNotice key={change.id} change={change} />);
}
