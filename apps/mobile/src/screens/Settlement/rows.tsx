// A class and a payment look the same wherever a statement, the income or the review lists them.
import { monthOf } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import { totalPct } from '@facility/domain/settlement/credited';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { MonthPayment } from '../../api/settlement';
import type { LeftOutClass } from '../../api/statements';
import { Money, Row, Text } from '../../components';
import {
  formatDayWithWeekday,
  formatMonth,
  formatShortDay,
  formatTimeRange,
  words,
  type FactList,
} from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { useOpenSession } from '../Schedule/useOpenSession';
import { useIsOperator } from './months';

interface ClassRowProps {
  session: Omit<LeftOutClass, 'reason'>;
  facts?: FactList;
  /** Why it is listed. */
  remark?: string;
  value?: ReactNode;
  /** Opens the session unless given. */
  onPress?: () => void;
}

export function ClassRow({ session, facts = [], remark, value, onPress }: ClassRowProps): ReactNode {
  const openSession = useOpenSession();
  const { sessionId, className, colour, day, startTime, endTime } = session;
  return (
    <Row
      title={className}
      colour={colour}
      facts={[formatDayWithWeekday(day), formatTimeRange(startTime, endTime), ...facts]}
      value={value}
      onPress={onPress ?? openSession(sessionId)}
    >
      {!!remark && <Text variant="small">{remark}</Text>}
    </Row>
  );
}

function originOf({ saleMonth, day }: MonthPayment): string | false {
  if (saleMonth === null) return t('settlement.income.carriedOver');
  return saleMonth !== monthOf(day) && t('settlement.income.soldIn', { month: formatMonth(saleMonth) });
}

function creditOf({ credits = [], instructorName }: MonthPayment): string {
  const shares = credits.map(({ instructorName: name, pct }) =>
    t('settlement.income.share', { name: name ?? '', pct }),
  );
  const name = shares.length > 1 ? shares.join(', ') : instructorName;
  return name ? t('settlement.income.creditedTo', { name }) : t('settlement.income.uncredited');
}

export function paymentWords(payment: MonthPayment, withCredit: boolean): { title: string; facts: FactList } {
  const { type, day, passName, saleKind } = payment;
  const name = words.pay.person(payment.memberName);
  return {
    title: type === 'refund' ? t('settlement.income.refundTo', { name }) : name,
    facts: [
      formatShortDay(day),
      passName,
      payment.isBalance && t('sales.payment.balance'),
      saleKind === 'renewal' && t('settlement.income.renewal'),
      originOf(payment),
      withCredit && creditOf(payment),
    ],
  };
}

/** The refund of a carried-over pass has no sale, so it opens its member. */
export function useOpenPayment(): (payment: MonthPayment) => void {
  const nav = useNav();
  return ({ saleId, memberId }) =>
    saleId ? nav.go('SaleDetail', { paymentId: saleId }) : nav.go('MemberDetail', { memberId });
}

export function PaymentRow(props: { payment: MonthPayment; withCredit?: boolean }): ReactNode {
  const { payment, withCredit = false } = props;
  const { currency } = useFacility();
  const open = useOpenPayment();
  const { title, facts } = paymentWords(payment, withCredit);
  const { credits = [], wholeAmount } = payment;
  const share =
    wholeAmount !== undefined &&
    t('settlement.income.shareOf', {
      pct: totalPct(credits),
      amount: formatMoney(Math.abs(wholeAmount), currency),
    });
  return (
    <Row
      title={title}
      facts={[...facts, share]}
      value={<Money amount={payment.amount} currency={currency} />}
      onPress={useIsOperator() ? () => open(payment) : undefined}
    />
  );
}
