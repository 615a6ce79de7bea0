import { addMonths, firstDayOf } from '@facility/domain/calendar';
import { DESK_METHODS } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useInstructors } from '../../../api/staff';
import { ChoiceField, DateField, SelectField, type FieldProps, type PickerOption } from '../../../forms';
import { choicesOf } from '../../../locales';
import { useFacility } from '../../../session';

type Unlabelled<Values extends FieldValues> = Pick<FieldProps<Values>, 'form' | 'name'>;

export function MethodField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return <ChoiceField {...props} options={choicesOf('paymentMethod', DESK_METHODS)} />;
}

/** A day in an open month, up to today. */
export function PaidOnField<Values extends FieldValues>(props: Unlabelled<Values>): ReactNode {
  const { t } = useTranslation();
  const { today, lockedThrough } = useFacility();
  const min = lockedThrough ? firstDayOf(addMonths(lockedThrough, 1)) : undefined;
  return <DateField {...props} label={t('members.sale.paidOn')} min={min} max={today} />;
}

/** Someone who has left can still be credited with a sale from before they did, and is listed last. */
export const useCreditOptions = (): PickerOption<string>[] =>
  [...(useInstructors().data?.items ?? [])]
    .sort((a, b) => Number(a.hasLeft) - Number(b.hasLeft))
    .map(({ id, name }) => ({ value: id, label: name }));

export function CreditField<Values extends FieldValues>(props: Unlabelled<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectField
      {...props}
      label={t('members.sale.credit')}
      placeholder={t('members.sale.nobody')}
      options={useCreditOptions()}
      optional
    />
  );
}
