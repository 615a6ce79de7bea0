import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips, Segmented, Stack, Toggle, type Choice } from '../components';
import { Field, FieldNote } from './Field';
import { useField, type FieldProps } from './useField';

const MOST_SEGMENTS = 3;

/** A few options, all in sight: a segmented switch for up to three, and chips for more. */
export function ChoiceField<Values extends FieldValues, Value>(
  props: FieldProps<Values> & { options: readonly Choice<Value>[] },
): ReactNode {
  const { label, hint, optional, disabled } = props;
  const { t } = useTranslation();
  const { value, error, change } = useField<Value, Values>(
    props,
    (chosen) => chosen === null && !optional && t('forms.chooseOne'),
  );
  const options = disabled ? props.options.filter((option) => option.value === value) : props.options;
  const group = { label, options, value, onChange: change };
  return (
    <Field label={label} hint={hint} optional={optional} error={error}>
      {options.length > MOST_SEGMENTS || disabled ? (
        <Chips<Value | null> wrap {...group} />
      ) : (
        <Segmented<Value | null> {...group} />
      )}
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { value, error, change } = useField<boolean, Values>(props);
  return (
    <Stack gap="none">
      <Toggle
        label={props.label}
        detail={props.hint}
        disabled={props.disabled}
        value={value ?? false}
        onChange={change}
      />
      <FieldNote error={error} />
    </Stack>
  );
}
