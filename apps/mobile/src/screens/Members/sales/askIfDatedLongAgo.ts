import { monthOf, type Day } from '@facility/domain/calendar';
import { isLongAgo } from '@facility/domain/longAgo';
import { invalid } from '@facility/domain/refusal';
import { t } from 'i18next';
import { confirm } from '../../../components';
import { formatDay, formatMonth } from '../../../locales';

/** For a form's `onSubmit`. A no leaves the form open at its `paidOn`. */
export async function askIfDatedLongAgo(paidOn: Day, today: Day): Promise<void> {
  const question = {
    title: t('sales.longAgo.title', { day: formatDay(paidOn) }),
    message: t('sales.longAgo.message', { month: formatMonth(monthOf(paidOn)) }),
    confirmLabel: t('sales.longAgo.confirm'),
  };
  if (isLongAgo(paidOn, today) && !(await confirm(question))) throw invalid('paidLongAgo', 'paidOn');
}
