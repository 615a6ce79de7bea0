import { formatMoney } from '@facility/domain/money';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { RefundQuote } from '../../../api/passes';
import { Fact, Panel, Section } from '../../../components';
import { useFacility } from '../../../session';

export const cancelledBookings = ({ futureBookings: count }: RefundQuote): string =>
  count > 0 ? t('members.pass.bookingsCancelled', { count }) : '';

export function UnusedFact({ quote: { unit, unused, total, lapsed } }: { quote: RefundQuote }): ReactNode {
  return (
    <Fact
      label={t(
        lapsed && unit === 'sessions' ? 'memberships.figures.lapsed' : `members.working.unused.${unit}`,
      )}
      value={t('members.working.share', { unused, total })}
    />
  );
}

/** How a pass's remaining value comes about and, `withFee`, the suggested refund. */
export function Working({ quote, withFee }: { quote: RefundQuote; withFee?: boolean }): ReactNode {
  const { currency } = useFacility();
  const money = (amount: number): string => formatMoney(amount, currency);
  const isPartPaid = quote.paid < quote.price;
  return (
    <Section title={t('members.working.title')}>
      <Panel>
        <Fact label={t(isPartPaid ? 'sales.price' : 'members.working.paid')} value={money(quote.price)} />
        {quote.refunded > 0 && <Fact label={t('members.working.refunded')} value={money(-quote.refunded)} />}
        <UnusedFact quote={quote} />
        <Fact
          label={t('members.working.remaining')}
          value={money(quote.remainingValue)}
          strong={!withFee && !isPartPaid}
        />
        {quote.owed > 0 && <Fact label={t('members.working.owed')} value={money(-quote.owed)} />}
        {quote.writtenOff > 0 && <Fact label={t('sales.writeOff.label')} value={money(-quote.writtenOff)} />}
        {!withFee && isPartPaid && (
          <Fact strong label={t('members.working.moved')} value={money(quote.paidValue)} />
        )}
        {withFee && quote.fee > 0 && (
          <Fact
            label={t(isPartPaid ? 'members.working.feeOfPart' : 'members.working.fee', {
              pct: quote.feePct,
              paid: money(quote.paid),
            })}
            value={money(-quote.fee)}
          />
        )}
        {withFee && <Fact strong label={t('members.working.suggested')} value={money(quote.suggested)} />}
      </Panel>
    </Section>
  );
}
