import { monthOf } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreditSale, useSale, useStateRenewal, useVoidSale, type Sale } from '../../../api/sales';
import {
  Banner,
  Button,
  Fact,
  Inline,
  Loaded,
  Money,
  Page,
  Panel,
  PanelRow,
  Pill,
  Section,
  Stack,
  SummaryCard,
  Text,
  toast,
  toastError,
} from '../../../components';
import { PickerDialog } from '../../../forms';
import { formatDatedTime, formatDay, formatMonth, joinFacts, membershipPill, nameOf } from '../../../locales';
import { useNav, type ScreenProps } from '../../../navigation';
import { useManages } from '../../../session';
import { creditNames, CreditPicker } from './credit';
import { CorrectSaleDialog, VoidDialog } from './saleDialogs';
import { kindOptions } from './saleFields';
import { SalePayments } from './SalePayments';

const isOpen = (sale: Sale): boolean => sale.status === 'paid' && !sale.locked;

function Summary({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const figure = (label: string, amount: number) => ({ label, value: formatMoney(amount, sale.currency) });
  const beside = [
    ...(sale.owed > 0 ? [figure(t('sales.owed'), sale.owed)] : []),
    ...(sale.refundedAmount > 0 ? [figure(t('members.sale.refunded'), -sale.refundedAmount)] : []),
  ];
  return (
    <SummaryCard
      title={sale.passName}
      aside={
        sale.status === 'voided' ? (
          <Pill {...membershipPill('voided')} />
        ) : (
          sale.locked && <Pill icon="lock" label={t('members.sale.locked')} />
        )
      }
      figures={[figure(t('sales.price'), sale.price), ...beside.slice(0, 1)]}
      note={joinFacts([
        formatDay(sale.paidOn),
        sale.payments.length === 1 && nameOf('paymentMethod', sale.method),
      ])}
    />
  );
}

function Parties({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const canEdit = useManages() && isOpen(sale);
  const credit = useCreditSale(sale.id);
  const renewal = useStateRenewal(sale.id);
  const [picking, setPicking] = useState<'credit' | 'kind'>();
  const close = (): void => setPicking(undefined);
  const extras = [
    ['coupon', -sale.couponDiscount],
    ['mileageUsed', -sale.mileageUsed],
    ['mileageEarned', sale.mileageEarned],
  ] as const;
  return (
    <>
      <Panel>
        <PanelRow
          icon="staff"
          label={t('members.sale.credit')}
          value={creditNames(sale.credits) || t('members.sale.nobody')}
          onPress={canEdit ? () => setPicking('credit') : undefined}
        />
        <PanelRow
          icon="repeat"
          label={t('sales.kind.label')}
          value={t(sale.renewal ? 'sales.kind.renewal' : 'sales.kind.new')}
          onPress={canEdit ? () => setPicking('kind') : undefined}
        />
        <PanelRow
          icon="person"
          label={t('members.sale.member')}
          value={sale.member.name}
          onPress={() => nav.go('MemberDetail', { memberId: sale.member.id })}
        />
        <PanelRow
          icon="membership"
          label={t('members.pass.title')}
          value={sale.passName}
          onPress={() => nav.go('PassDetail', { membershipId: sale.membershipId })}
        />
        {extras.map(
          ([name, amount]) =>
            amount !== 0 && (
              <Fact key={name} label={t(`members.sale.${name}`)} value={formatMoney(amount, sale.currency)} />
            ),
        )}
      </Panel>
      {picking === 'credit' && (
        <CreditPicker
          credits={sale.credits}
          onSave={(credits) => credit.mutateAsync(credits).then(() => toast(t('members.sale.credited')))}
          onClose={close}
        />
      )}
      {picking === 'kind' && (
        <PickerDialog<boolean | null>
          title={t('sales.kind.label')}
          options={[{ value: null, label: t('sales.kind.derived') }, ...kindOptions()]}
          chosen={[sale.renewalStated ? sale.renewal : null]}
          onClose={close}
          onPick={(picked) => {
            close();
            renewal.mutateAsync(picked).then(() => toast(t('sales.kind.saved')), toastError);
          }}
        />
      )}
    </>
  );
}

function Edits({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'correct' | 'void'>();
  const close = (): void => setOpen(undefined);
  const voiding = useVoidSale(sale.id);
  if (!useManages() || sale.status === 'voided') return null;
  if (sale.locked) {
    const month = formatMonth(monthOf(sale.paidOn));
    return <Banner tone="neutral" icon="lock" message={t('members.sale.lockedNote', { month })} />;
  }
  if (sale.method === 'app') return <Banner tone="neutral" message={t('members.sale.inApp')} />;
  return (
    <Inline>
      <Button grow icon="edit" label={t('members.sale.correct')} onPress={() => setOpen('correct')} />
      <Button grow kind="danger" label={t('members.sale.void')} onPress={() => setOpen('void')} />
      {open === 'correct' && <CorrectSaleDialog sale={sale} onClose={close} />}
      {open === 'void' && (
        <VoidDialog
          what="members.sale"
          voiding={voiding}
          warning={!!sale.replacedPassName && t('members.sale.voidRestores', { name: sale.replacedPassName })}
          onClose={close}
        />
      )}
    </Inline>
  );
}

function Trail({ sale: { refunds, changes, currency } }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {refunds.length > 0 && (
        <Section title={t('members.sale.refunds')}>
          <Panel>
            {refunds.map(({ id, day, status, method, reason, amount }) => (
              <PanelRow
                key={id}
                icon="refund"
                label={formatDay(day)}
                detail={joinFacts([
                  status === 'pending' && t('members.sale.pending'),
                  nameOf('paymentMethod', method),
                  reason,
                ])}
                value={<Money amount={-amount} currency={currency} />}
              />
            ))}
          </Panel>
        </Section>
      )}
      {changes.length > 0 && (
        <Section title={t('members.sale.changes')}>
          <Panel padded>
            {changes.map(({ id, summary, authorName, day, time }) => (
              <Stack key={id} gap="none">
                <Text>{summary}</Text>
                <Text variant="small" color="muted">
                  {joinFacts([authorName, formatDatedTime({ day, time })])}
                </Text>
              </Stack>
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
}

export function SaleDetailScreen({ paymentId }: ScreenProps<'SaleDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('members.sale.title')}>
      <Loaded query={useSale(paymentId)}>
        {(sale) => (
          <>
            <Summary sale={sale} />
            <SalePayments sale={sale} />
            <Parties sale={sale} />
            <Edits sale={sale} />
            <Trail sale={sale} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
