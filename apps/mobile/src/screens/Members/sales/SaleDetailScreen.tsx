import { formatMonth, monthOf } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreditSale, useSale, type Sale } from '../../../api/sales';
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
import { formatDay, joinFacts, membershipPill, nameOf } from '../../../locales';
import { useNav, type ScreenProps } from '../../../navigation';
import { CorrectSaleDialog, VoidSaleDialog } from './saleDialogs';
import { useCreditOptions } from './saleFields';

const isOpen = (sale: Sale): boolean => sale.status === 'paid' && !sale.locked;

function Summary({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const refunded = {
    label: t('members.sale.refunded'),
    value: formatMoney(-sale.refundedAmount, sale.currency),
  };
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
      figures={[
        { label: t('members.sale.amount'), value: formatMoney(sale.amount, sale.currency) },
        ...(sale.refundedAmount > 0 ? [refunded] : []),
      ]}
      note={joinFacts([formatDay(sale.paidOn), nameOf('paymentMethod', sale.method)])}
    />
  );
}

function Parties({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const credit = useCreditSale(sale.id);
  const instructors = useCreditOptions();
  const [picking, setPicking] = useState(false);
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
          value={sale.instructor?.name ?? t('members.sale.nobody')}
          onPress={isOpen(sale) ? () => setPicking(true) : undefined}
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
      {picking && (
        <PickerDialog<string | null>
          title={t('members.sale.credit')}
          options={[{ value: null, label: t('members.sale.nobody') }, ...instructors]}
          chosen={[sale.instructor?.id ?? null]}
          onClose={() => setPicking(false)}
          onPick={(instructorId) => {
            setPicking(false);
            credit.mutateAsync(instructorId).then(() => toast(t('members.sale.credited')), toastError);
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
  if (sale.status === 'voided') return null;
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
      {open === 'void' && <VoidSaleDialog sale={sale} onClose={close} />}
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
                  {joinFacts([authorName, `${formatDay(day)}, ${time}`])}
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
            <Parties sale={sale} />
            <Edits sale={sale} />
            <Trail sale={sale} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
