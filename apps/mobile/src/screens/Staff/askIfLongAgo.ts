import { monthOf, type Day } from '@facility/domain/calendar';
import { isLongAgo } from '@facility/domain/longAgo';
import { invalid } from '@facility/domain/refusal';
import { t } from 'i18next';
import { confirm } from '../../components';
import { formatDay, formatMonth } from '../../locales';

/** For a form's `onSubmit`, before pay starts on `day`. A no leaves the form open, with the question on `field`. */
export async function askIfLongAgo(day: Day, today: Day, field: string): Promise<void> {
  if (!isLongAgo(day, today)) return;
  const isMeant = await confirm({
    title: t('payTimeline.longAgo.title', { day: formatDay(day) }),
    message: t('payTimeline.longAgo.message', { month: formatMonth(monthOf(day)) }),
    confirmLabel: t('payTimeline.longAgo.confirm'),
  });
  if (!isMeant) throw invalid('payStartsLongAgo', field);
}
