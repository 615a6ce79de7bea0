import type { Month } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding } from '../../../api/settlement';
import { Money, Row } from '../../../components';
import { formatDay, words } from '../../../locales';
import { useNav } from '../../../navigation';
import { useFacility } from '../../../session';
import { ClassRow, PaymentRow } from '../rows';

export const keyOfFinding = (finding: Finding): string =>
  [
    finding.instructorId,
    finding.class?.sessionId,
    finding.payment?.paymentId,
    finding.lineId,
    finding.rule?.id,
  ].join();

/** Opens the screen where the finding is put right. */
export function FindingRow({ finding, month }: { finding: Finding; month: Month }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency } = useFacility();
  const { kind, rule, payment, class: session, reason, count = 0, amount = 0, previousAmount } = finding;
  const name = finding.instructorName ?? '';
  const key = { month, instructorId: finding.instructorId ?? '' };
  if (payment) return <PaymentRow payment={payment} />;

  if (rule) {
    return (
      <Row
        title={name}
        facts={[t(`staff.kinds.${rule.kind}.name`), t('staff.pay.from', { day: formatDay(rule.day) })]}
        onPress={() =>
          kind === 'noRate'
            ? nav.go('PayTimeline', { ...key, ruleId: rule.id })
            : nav.go('InstructorPay', key)
        }
      />
    );
  }

  if (session) {
    const { sessionId } = session;
    const tally = kind === 'selfMarkedAttendance' ? 'settlement.review.marked' : 'settlement.line.noShows';
    const fixes: Partial<Record<Finding['kind'], () => void>> = {
      noInstructor: () => nav.go('SessionForm', { sessionId }),
      unpaidClass: () => nav.go('InstructorPay', key),
    };
    return (
      <ClassRow
        session={session}
        facts={[name, count > 0 && t(tally, { count })]}
        remark={reason && words.pay.leftOut[reason]}
        onPress={fixes[kind]}
      />
    );
  }

  const lostBonus = kind === 'bonusLostToRefund';
  return (
    <Row
      title={name}
      facts={[
        lostBonus && t('settlement.review.refunded', { amount: formatMoney(amount, currency) }),
        previousAmount !== undefined &&
          t('settlement.review.before', { amount: formatMoney(previousAmount, currency) }),
      ]}
      value={lostBonus ? undefined : <Money amount={amount} currency={currency} />}
      onPress={() =>
        kind === 'leaverDebt'
          ? nav.go('Adjustment', { ...key, clears: String(-amount) })
          : nav.go('Statement', key)
      }
    />
  );
}
