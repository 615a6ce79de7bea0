import { formatMoney } from '@facility/domain/money';
import { useTranslation } from 'react-i18next';
import type { ScheduleOutcome } from '../../api/schedule';
import { confirm, toast } from '../../components';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';

/** Says that a change went through. Refunds that still need a person get a dialog, since a toast is easily missed. */
export function useOutcomeReport(): (outcome: ScheduleOutcome, done: string) => void {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency } = useFacility();
  return ({ tickets: { owedAtDesk, notRefunded } }, done) => {
    const toFinish = [
      owedAtDesk > 0 && t('schedule.refunds.owedAtDesk', { amount: formatMoney(owedAtDesk, currency) }),
      notRefunded > 0 && t('schedule.refunds.notRefunded', { count: notRefunded }),
    ].filter(Boolean);
    if (toFinish.length === 0) return toast(done);
    void confirm({
      title: t('schedule.refunds.title'),
      message: [done, ...toFinish].join('\n\n'),
      confirmLabel: t(notRefunded > 0 ? 'schedule.refunds.seeMembers' : 'schedule.refunds.seeRefunds'),
      cancelLabel: t('common.done'),
    }).then((wanted) => wanted && nav.go(notRefunded > 0 ? 'Members' : 'Settlement'));
  };
}
