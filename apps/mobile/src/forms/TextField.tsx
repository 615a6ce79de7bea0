import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Input, type InputProps } from '../components/Input';
import { formatCount } from '../locales';
import { Field } from './Field';
import { useField, type FieldProps } from './useField';

type PassedOn =
  | 'multiline'
  | 'placeholder'
  | 'autoFocus'
  | 'autoComplete'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'inputMode'
  | 'after'
  | 'style';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Pick<InputProps, PassedOn> {
  /** Longer text is kept and refused, not cut off. */
  maxLength?: number;
  /** Enter submits the form: for the last field of a short one. */
  submits?: boolean;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { form, name, label, hint, optional, disabled, maxLength, submits, ...input } = props;
  const { t } = useTranslation();
  const { value, error, change, attach } = useField<string, Values>(props, (text) => {
    const { length } = text?.trim() ?? '';
    if (length === 0) return !optional && t('forms.required');
    return maxLength !== undefined && length > maxLength && t('forms.tooLong', { limit: maxLength, length });
  });
  const count =
    input.multiline && maxLength
      ? `${formatCount(value?.length ?? 0)} / ${formatCount(maxLength)}`
      : undefined;
  return (
    <Field label={label} hint={hint ?? count} optional={optional} error={error}>
      <Input
        {...input}
        ref={attach}
        label={label}
        invalid={!!error}
        readOnly={disabled}
        value={value ?? ''}
        onChangeText={change}
        onSubmitEditing={submits ? () => void form.submit() : undefined}
      />
    </Field>
  );
}
