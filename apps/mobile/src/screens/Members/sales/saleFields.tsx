import { addMonths, firstDayOf } from '@facility/domain/calendar';
import { MAX_REASON_LENGTH } from '@facility/domain/textLimits';
import { DESK_METHODS } from '@facility/domain/vocabulary';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChoiceField, DateField, TextField, type FieldProps, type PickerOption } from '../../../forms';
import { choicesOf } from '../../../locales';
import { useFacility } from '../../../session';

export type Unlabelled<Values extends FieldValues> = Pick<FieldProps<Values>, 'form' | 'name'>;

export function MethodField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return <ChoiceField {...props} options={choicesOf('paymentMethod', DESK_METHODS)} />;
}

/** A day in an open month, up to today. */
export function PaidOnField<Values extends FieldValues>(props: Unlabelled<Values>): ReactNode {
  const { today, lockedThrough } = useFacility();
  const min = lockedThrough ? firstDayOf(addMonths(lockedThrough, 1)) : undefined;
  return <DateField {...props} label={t('members.sale.paidOn')} min={min} max={today} />;
}

export function ReasonField<Values extends FieldValues>(
  props: Unlabelled<Values> & { autoFocus?: boolean },
): ReactNode {
  return (
    <TextField
      {...props}
      label={t('members.sale.reason')}
      maxLength={MAX_REASON_LENGTH}
      submits={!props.autoFocus}
    />
  );
}

/** The values of `renewal`. */
export const kindOptions = (): PickerOption<boolean>[] => [
  { value: false, label: t('sales.kind.new') },
  { value: true, label: t('sales.kind.renewal') },
];
