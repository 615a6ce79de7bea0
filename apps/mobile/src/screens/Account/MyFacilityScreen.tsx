import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useComeBack, useHoldings, useLeaveFacility, type Holdings } from '../../api/myFacilities';
import {
  Button,
  confirm,
  Empty,
  Loaded,
  Page,
  Panel,
  PanelRow,
  Pill,
  Section,
  Text,
  toast,
  toastError,
} from '../../components';
import { formatDay, formatTime, joinFacts } from '../../locales';
import type { ScreenProps } from '../../navigation';
import { HeldPassRow } from './HeldPassRow';

function LeaveButton({ facilityId, name, records }: Holdings): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveFacility();

  async function askToLeave(): Promise<void> {
    const bookings = records.flatMap((record) => record.bookings);
    const count = bookings.filter(({ onLeaving }) => onLeaving === 'cancelled').length;
    const question = {
      title: t('leaving.confirmTitle', { name }),
      message: count > 0 ? t('leaving.confirmCancels', { count }) : t('leaving.confirmNoCancels'),
      confirmLabel: t('leaving.confirm'),
      danger: true,
    };
    if (await confirm(question))
      await leave.mutateAsync(facilityId).then(() => toast(t('leaving.done', { name })), toastError);
  }

  return <Button kind="danger" label={t('leaving.leave')} busy={leave.isPending} onPress={askToLeave} />;
}

function AfterLeaving({ facilityId, name }: Holdings): ReactNode {
  const { t } = useTranslation();
  const comeBack = useComeBack();
  return (
    <Empty
      icon="signOut"
      title={t('leaving.hasLeft')}
      message={t('leaving.hasLeftHint')}
      action={{
        label: t('leaving.comeBack'),
        busy: comeBack.isPending,
        onPress: () =>
          comeBack.mutateAsync(facilityId).then(() => toast(t('leaving.cameBack', { name })), toastError),
      }}
    />
  );
}

function BeforeLeaving({ records, currency }: Holdings): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('leaving.whatItDoes')}>
        <Panel padded>
          <Text>{t('leaving.hides')}</Text>
          <Text color="muted">{t('leaving.keeps')}</Text>
        </Panel>
      </Section>
      {records.map(({ memberId, name, passes, bookings, mileage }) => (
        <Section key={memberId} title={name}>
          <Panel>
            {passes.length === 0 && <PanelRow icon="membership" label={t('leaving.noPass')} />}
            {passes.map((pass, index) => (
              <HeldPassRow key={index} pass={pass} />
            ))}
            {bookings.map(({ id, className, starts, onLeaving }) => (
              <PanelRow
                key={id}
                icon="booking"
                label={className}
                detail={joinFacts([formatDay(starts.day), formatTime(starts.time)])}
                value={
                  <Pill
                    label={t(`leaving.fate.${onLeaving}`)}
                    tone={onLeaving === 'cancelled' ? 'warning' : undefined}
                  />
                }
              />
            ))}
            <PanelRow
              icon="mileage"
              label={t('memberships.mileage')}
              value={formatMoney(mileage, currency)}
            />
          </Panel>
        </Section>
      ))}
    </>
  );
}

export function MyFacilityScreen({ facilityId }: ScreenProps<'MyFacility'>): ReactNode {
  const { t } = useTranslation();
  const holdings = useHoldings(facilityId);
  return (
    <Page
      title={holdings.data?.name ?? t('leaving.title')}
      footer={holdings.data?.left === false && <LeaveButton {...holdings.data} />}
    >
      <Loaded query={holdings}>
        {(held) => (held.left ? <AfterLeaving {...held} /> : <BeforeLeaving {...held} />)}
      </Loaded>
    </Page>
  );
}
