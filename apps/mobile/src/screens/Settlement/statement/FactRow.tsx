import { restsOnTeam } from '@facility/domain/settlement/facts';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { LineFact, StatementLine } from '../../../api/statements';
import { Money, Pill, Row } from '../../../components';
import { formatDayRange, formatDayWithWeekday, formatTime, nameOf, words } from '../../../locales';
import { useNav } from '../../../navigation';
import { useFacility } from '../../../session';
import { useOpenSession } from '../../Schedule/useOpenSession';
import { useIsOperator } from '../months';
import { ClassRow, PaymentRow } from '../rows';

export function keyOfFact(fact: LineFact): string {
  switch (fact.type) {
    case 'class':
      return fact.class.sessionId;
    case 'member':
      return fact.memberId;
    case 'visit':
      return fact.sessionId + fact.memberId;
    case 'payment':
      return fact.payment.paymentId;
    default:
      return fact.type;
  }
}

/** What a class adds to its line, unless that is simply one class. */
function shareOf(quantity: number, line: StatementLine): ReactNode {
  if (line.unit === 'minutes') return words.pay.formatDuration(quantity);
  if (line.unit === 'heads') return t('settlement.line.heads', { count: quantity });
  if (line.type !== 'rule' || line.rule.kind !== 'excessClass') return undefined;
  return quantity > 0 ? (
    <Pill tone="success" label={t('settlement.line.extra')} />
  ) : (
    <Pill label={t('settlement.line.withinThreshold')} />
  );
}

export function FactRow({ fact, line }: { fact: LineFact; line: StatementLine }): ReactNode {
  const nav = useNav();
  const { currency } = useFacility();
  const isOperator = useIsOperator();
  const openSession = useOpenSession();
  switch (fact.type) {
    case 'days':
      return (
        <Row
          title={formatDayRange(fact.from, fact.to)}
          facts={[t('settlement.line.inForce')]}
          value={t('settlement.line.days', { count: fact.quantity })}
        />
      );
    case 'class': {
      const { attended, noShows } = fact.class;
      const facts = [
        t('settlement.line.attended', { count: attended }),
        noShows > 0 && t('settlement.line.noShows', { count: noShows }),
        fact.limit && t(`settlement.line.limit.${fact.limit}`),
      ];
      const value =
        fact.pay === undefined ? (
          shareOf(fact.quantity, line)
        ) : (
          <Money amount={fact.pay} currency={currency} />
        );
      return <ClassRow session={fact.class} facts={facts} value={value} />;
    }
    case 'member': {
      const { memberId, memberName } = fact;
      return (
        <Row
          title={words.pay.person(memberName)}
          facts={[t('settlement.line.visits', { count: fact.visits })]}
          onPress={isOperator && memberName ? () => nav.go('MemberDetail', { memberId }) : undefined}
        />
      );
    }
    case 'visit':
      return (
        <Row
          title={words.pay.person(fact.memberName)}
          facts={[
            formatDayWithWeekday(fact.day),
            formatTime(fact.startTime),
            fact.className,
            fact.noShow && nameOf('bookingStatus', 'noShow'),
            fact.quantity === 0 && t('settlement.line.noVisitValue'),
          ]}
          value={<Money amount={fact.quantity} currency={currency} />}
          onPress={openSession(fact.sessionId)}
        />
      );
    case 'payment':
      return <PaymentRow payment={fact.payment} withCredit={restsOnTeam(line)} />;
    case 'teamTotal':
      return (
        <Row
          title={t('settlement.line.teamTotal')}
          facts={[t('settlement.line.teamTotalDetail')]}
          value={<Money amount={fact.quantity} currency={currency} />}
        />
      );
    case 'adjustment':
      return null;
  }
}
