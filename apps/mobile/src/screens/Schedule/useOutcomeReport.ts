import { formatMoney, type Currency } from '@facility/domain/money';
import { t } from 'i18next';
import type { ScheduleOutcome } from '../../api/schedule';
import { confirm, toast } from '../../components';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';

export const refundsToFinish = (
  { owedAtDesk, notRefunded }: ScheduleOutcome['tickets'],
  currency: Currency,
): string[] =>
  [
    owedAtDesk > 0 && t('schedule.refunds.owedAtDesk', { amount: formatMoney(owedAtDesk, currency) }),
    notRefunded > 0 && t('schedule.refunds.notRefunded', { count: notRefunded }),
  ].filter((line) => line !== false);

/** Says that a change went through. Refunds that still need a person get a dialog, since a toast is easily missed. */
export function useOutcomeReport(): (outcome: ScheduleOutcome, done: string) => void {
  const nav = useNav();
  const { currency } = useFacility();
  return ({ tickets, sessions, changeId }, done) => {
    if (changeId) return toast(t('schedule.changes.begun', { count: sessions }));
    const toFinish = refundsToFinish(tickets, currency);
    if (toFinish.length === 0) return toast(done);
    const wasRefused = tickets.notRefunded > 0;
    void confirm({
      title: t('schedule.refunds.title'),
      message: [done, ...toFinish].join('\n\n'),
      confirmLabel: t(wasRefused ? 'schedule.refunds.seeMembers' : 'schedule.refunds.seeRefunds'),
      cancelLabel: t('common.done'),
    }).then((wanted) => wanted && nav.go(wasRefused ? 'Members' : 'Settlement'));
  };
}
