import { isDay, type Day } from '@facility/domain/calendar';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PassType } from '../../../api/catalog';
import { DateField, type Form } from '../../../forms';
import { formatDay } from '../../../locales';
import { useFacility } from '../../../session';
import { useLastDay } from './renewals';

interface FirstDayProps<Values extends { startsOn: Day }> {
  form: Form<Values>;
  passType: PassType | undefined;
  suggested: Day;
  /** The suggested day follows a pass that the member holds. */
  renews: boolean;
}

/** Follows the suggested day, until the operator types one of their own. */
export function FirstDayField<Values extends { startsOn: Day }>(props: FirstDayProps<Values>): ReactNode {
  const { passType, suggested, renews } = props;
  const form = props.form as unknown as Form<{ startsOn: Day }>;
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const startsOn = useWatch({ control, name: 'startsOn' });
  const lastDayOf = useLastDay();
  const filledIn = useRef(useFacility().today);
  useEffect(() => {
    if (getValues('startsOn') === filledIn.current) setValue('startsOn', suggested);
    filledIn.current = suggested;
  }, [suggested, getValues, setValue]);

  const lastDay = passType && isDay(startsOn ?? '') && lastDayOf(passType, startsOn);
  const notes = [
    renews && startsOn === suggested && t('members.assign.renews'),
    lastDay && t('members.assign.lastDay', { day: formatDay(lastDay) }),
  ];
  const hint = notes.filter(Boolean).join(' ') || undefined;
  return <DateField form={form} name="startsOn" label={t('members.pass.startsOn')} hint={hint} />;
}
