import { formatMoney, sum } from '@facility/domain/money';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MonthOverview, PayrollEntry } from '../../../api/settlement';
import {
  Avatar,
  Banner,
  Button,
  Empty,
  Money,
  Panel,
  PanelRow,
  Row,
  Section,
  Text,
  type PillProps,
} from '../../../components';
import { useNav } from '../../../navigation';
import { PaidDialog } from '../PaidDialog';
import { paidPill } from '../parts';

const ROOM_FOR_AVATARS = 360;

function pillOf(entry: PayrollEntry, { state, currency }: MonthOverview): PillProps | undefined {
  if (entry.carriedOut < 0) {
    return {
      label: t('settlement.owes', { amount: formatMoney(-entry.carriedOut, currency) }),
      tone: 'danger',
    };
  }
  if (state === 'locked') return entry.toTransfer > 0 ? paidPill(entry.paidOn) : undefined;
  return entry.hasRules ? undefined : { label: t('settlement.noRules'), tone: 'warning' };
}

function StillToPay({ overview }: { overview: MonthOverview }): ReactNode {
  const [marking, setMarking] = useState<PayrollEntry[]>();
  const owed = overview.instructors.filter(({ toTransfer }) => toTransfer > 0);
  const unpaid = owed.filter(({ paidOn }) => !paidOn);
  if (owed.length === 0) return null;
  const amount = formatMoney(sum(unpaid.map(({ toTransfer }) => toTransfer)), overview.currency);
  return (
    <>
      {unpaid.length === 0 ? (
        <Banner tone="success" message={t('settlement.paid.allPaid')} />
      ) : (
        <Banner
          icon="money"
          message={t('settlement.paid.stillToPay', { amount })}
          action={
            <Button
              compact
              kind="quiet"
              label={t('settlement.paid.markAll')}
              onPress={() => setMarking(unpaid)}
            />
          }
        />
      )}
      {marking && (
        <PaidDialog month={overview.month} payees={marking} onClose={() => setMarking(undefined)} />
      )}
    </>
  );
}

interface PayrollSectionProps {
  overview: MonthOverview;
  selectedId: string | undefined;
  onOpen: (instructorId: string) => void;
}

export function PayrollSection({ overview, selectedId, onOpen }: PayrollSectionProps): ReactNode {
  const nav = useNav();
  const { width } = useWindowDimensions();
  const { month, currency, state, instructors } = overview;
  const next = {
    message: t('settlement.noInstructorsNext'),
    action: { label: t('settlement.addInstructor'), onPress: () => nav.go('InstructorForm', { month }) },
  };
  return (
    <Section title={t('settlement.instructors')}>
      {state === 'locked' && <StillToPay overview={overview} />}
      {instructors.map((entry) => (
        <Row
          key={entry.instructorId}
          leading={width >= ROOM_FOR_AVATARS && <Avatar name={entry.instructorName} />}
          title={entry.instructorName}
          facts={[
            t('settlement.classes', { count: entry.heldClasses }),
            !!entry.assistedClasses && t('settlement.assisted', { count: entry.assistedClasses }),
          ]}
          value={<Money amount={entry.total} currency={currency} />}
          pill={pillOf(entry, overview)}
          selected={entry.instructorId === selectedId}
          onPress={() => onOpen(entry.instructorId)}
        >
          {entry.payable !== entry.total && (
            <Text variant="small" color="muted">
              {t('settlement.payableAmount', { amount: formatMoney(entry.payable, currency) })}
            </Text>
          )}
          {entry.toTransfer !== entry.payable && (
            <Text variant="small" color="muted">
              {t('payout.toTransferAmount', { amount: formatMoney(entry.toTransfer, currency) })}
            </Text>
          )}
        </Row>
      ))}
      {state === 'locked' && (
        <Panel>
          <PanelRow
            icon="transfer"
            label={t('payout.transfers.title')}
            detail={t('payout.transfers.detail')}
            onPress={() => nav.go('Transfers', { month })}
          />
          <PanelRow
            icon="calendar"
            label={t('payout.year.title', { year: month.slice(0, 4) })}
            detail={t('payout.year.detail')}
            onPress={() => nav.go('YearOfPay', { month })}
          />
        </Panel>
      )}
      {instructors.length === 0 && (
        <Empty icon="staff" title={t('settlement.noInstructors')} {...(state === 'draft' && next)} />
      )}
    </Section>
  );
}
