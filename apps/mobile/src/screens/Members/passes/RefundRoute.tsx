import { formatMoney } from '@facility/domain/money';
import { splitRefund } from '@facility/domain/passes/value';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { RefundQuote } from '../../../api/passes';
import type { DeskMethod } from '../../../api/sales';
import { Panel, PanelRow } from '../../../components';
import { formatDay, joinFacts } from '../../../locales';
import { useFacility } from '../../../session';
import { creditNames } from '../sales/credit';

export const isPaidAtDesk = (amount: number, { sources }: RefundQuote): boolean =>
  splitRefund(amount, sources).some(({ purchase }) => !purchase?.throughService);

/** Money goes back the way it came, where the desk can do that. */
export function usualMethod({ sources: [latest] }: RefundQuote): DeskMethod {
  return !latest || latest.method === 'app' ? 'cash' : latest.method;
}

function whoseSales(credits: RefundQuote['sources'][number]['credits']): string {
  const names = creditNames(credits);
  if (credits.length > 1) return t('sales.share.offSales', { names });
  return names ? t('members.refund.offSales', { name: names }) : t('members.sale.uncredited');
}

/** Where each part of a refund goes, and whose sales it comes off. */
export function RefundRoute({ amount, quote }: { amount: number; quote: RefundQuote }): ReactNode {
  const { currency } = useFacility();
  if (amount <= 0 || amount > quote.refundable) return null;
  return (
    <Panel>
      {splitRefund(amount, quote.sources).map(({ purchase, amount: part }) => (
        <PanelRow
          key={purchase?.id ?? 'carriedOver'}
          icon={purchase?.throughService ? 'card' : 'money'}
          label={t(purchase?.throughService ? 'members.refund.throughService' : 'members.refund.atDesk', {
            amount: formatMoney(part, currency),
          })}
          detail={joinFacts([
            purchase
              ? t('members.refund.ofSale', { day: formatDay(purchase.paidOn) })
              : t('members.refund.ofCarryOver'),
            whoseSales(purchase?.credits ?? []),
          ])}
        />
      ))}
    </Panel>
  );
}
