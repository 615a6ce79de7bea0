import { formatMoney, type Currency } from '@facility/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api';
import { useDecideJob, useStoppedJobs, type Decision, type StoppedJob } from '../../api/jobs';
import { Banner, Button, Dialog, ListPage, Row, Text, toast } from '../../components';
import { formatDay, joinFacts } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';

const amountOf = ({ amount }: StoppedJob, currency: Currency): string | undefined =>
  amount === null ? undefined : formatMoney(amount, currency);

/** The dashboard's way to the list, while it holds anything. */
export function StoppedJobsNotice(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  if (!useStoppedJobs().data?.length) return null;
  return (
    <Banner
      tone="warning"
      message={t('jobs.waiting')}
      action={<Button compact kind="quiet" label={t('jobs.review')} onPress={() => nav.go('StoppedJobs')} />}
    />
  );
}

function DecisionDialog({ job, onClose }: { job: StoppedJob; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const decide = useDecideJob(job.id);
  const dropped = job.kind === 'messages' ? 'jobs.droppedMessages' : 'jobs.dropped';
  const button = (decision: Decision): ReactNode => (
    <Button
      kind={decision === 'resume' ? 'main' : 'danger'}
      label={t(`jobs.kinds.${job.kind}.${decision}`)}
      busy={decide.isPending && decide.variables === decision}
      disabled={decide.isPending && decide.variables !== decision}
      onPress={() =>
        decide.mutate(decision, {
          onSuccess() {
            toast(t(decision === 'resume' ? 'jobs.resumed' : dropped));
            onClose();
          },
        })
      }
    />
  );
  return (
    <Dialog
      title={t(`jobs.kinds.${job.kind}.title`, job)}
      onClose={onClose}
      footer={
        <>
          {decide.error && <Banner tone="danger" message={messageOf(decide.error)} />}
          {button('resume')}
          {button('drop')}
        </>
      }
    >
      <Text variant="subheading">
        {joinFacts([job.member?.name, amountOf(job, currency), formatDay(job.day)])}
      </Text>
      <Text>{t(job.wasRestored ? 'jobs.restoredWhy' : 'jobs.gaveUpWhy')}</Text>
      <Text>{t(`jobs.kinds.${job.kind}.choice`)}</Text>
      <Text variant="small" color="muted" selectable>
        {t('jobs.reference', job)}
      </Text>
    </Dialog>
  );
}

export function StoppedJobsScreen(): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const [deciding, setDeciding] = useState<StoppedJob>();
  return (
    <>
      <ListPage
        title={t('jobs.title')}
        query={useStoppedJobs()}
        keyOf={(job) => job.id}
        renderItem={(job) => (
          <Row
            title={t(`jobs.kinds.${job.kind}.title`, job)}
            facts={[job.member?.name, formatDay(job.day)]}
            value={amountOf(job, currency)}
            pill={{ label: t(job.wasRestored ? 'jobs.restored' : 'jobs.gaveUp'), tone: 'warning' }}
            onPress={() => setDeciding(job)}
          />
        )}
        empty={{ icon: 'checkCircle', title: t('jobs.none'), message: t('jobs.noneHint') }}
      />
      {deciding && <DecisionDialog job={deciding} onClose={() => setDeciding(undefined)} />}
    </>
  );
}
