import { weekdayOf } from '@facility/domain/calendar';
import { closureOn } from '@facility/domain/closures';
import { isWithinHours } from '@facility/domain/slots';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClosures } from '../../api/closures';
import { useFacilitySetup } from '../../api/facility';
import { Banner } from '../../components';
import type { Form } from '../../forms';
import { formatDayRange, formatWeekday, WEEKDAYS } from '../../locales';
import type { SessionValues } from './SessionFields';

/** Says before saving that the facility is not open then. Its hours only warn, since a class may be held outside them. */
export function TimeNotices({ form }: { form: Form<SessionValues> }): ReactNode {
  const { t } = useTranslation();
  const { day, startTime, minutes, weekly, repeat } = useWatch({ control: form.control });
  const hours = useFacilitySetup().data?.openHours ?? [];
  const closures = useClosures().data?.items ?? [];
  if (!day) return null;

  const lastDay = (weekly && repeat?.until) || day;
  const met = weekly
    ? closures.filter(({ startsOn, endsOn }) => startsOn <= endsOn && startsOn <= lastDay && day <= endsOn)
    : [closureOn(closures, day) ?? []].flat();
  const weekdays = weekly ? WEEKDAYS.filter((one) => repeat?.weekdays?.includes(one)) : [weekdayOf(day)];
  const outside =
    hours.length > 0 && startTime && minutes
      ? weekdays.filter((weekday) => !isWithinHours(hours, { weekday, startTime, minutes }))
      : [];
  return (
    <>
      {met.length > 0 && (
        <Banner
          tone="warning"
          title={t('closures.closedOn', {
            days: met.map(({ startsOn, endsOn }) => formatDayRange(startsOn, endsOn)).join(', '),
          })}
          message={t(weekly ? 'closures.seriesSkips' : 'closures.closedHint')}
        />
      )}
      {outside.length > 0 && (weekly || met.length === 0) && (
        <Banner
          tone="warning"
          message={t('schedule.form.outsideHours', {
            weekdays: outside.map((weekday) => formatWeekday(weekday)).join(', '),
          })}
        />
      )}
    </>
  );
}
