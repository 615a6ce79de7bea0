import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../api/errors';
import { Input, type InputProps } from '../components/Input';
import { Field } from './Field';
import { useField, type FieldProps } from './useField';

interface ParsedFieldProps<Values extends FieldValues, Value>
  extends FieldProps<Values>, Pick<InputProps, 'before' | 'inputMode' | 'placeholder' | 'maxLength'> {
  /** Throws a `Refusal` that says what is wrong. */
  parse: (text: string) => Value;
  print: (value: Value) => string;
  check?: (value: Value) => string | undefined | false;
  onType?: () => void;
  after?: (value: Value | null, change: (value: Value) => void) => ReactNode;
}

export function tryParse<Value>(
  text: string,
  parse: (text: string) => Value,
): { value: Value | null; problem?: string } {
  try {
    return { value: text.trim() === '' ? null : parse(text) };
  } catch (error) {
    return { value: null, problem: messageOf(error) };
  }
}

/** The user types freely, and the form holds the parsed value, or null while the text has none. */
export function ParsedField<Values extends FieldValues, Value>(
  props: ParsedFieldProps<Values, Value>,
): ReactNode {
  const { form, name, label, hint, optional, disabled, bare, parse, print, check, onType, after, ...input } =
    props;
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();
  const reading = typed === undefined ? undefined : tryParse(typed, parse);
  const { value, error, change, attach } = useField<Value, Values>(props, (current) =>
    current === null ? (reading?.problem ?? (!optional && t('forms.required'))) : check?.(current),
  );
  // The typed text gives way when something else, such as a template, sets the value.
  // They are compared as printed, since a value may be an object.
  const printed = (shown: Value | null): string => (shown === null ? '' : print(shown));
  const text = reading && printed(reading.value) === printed(value) ? typed : printed(value);

  return (
    <Field label={label} hint={hint} optional={optional} bare={bare} error={error}>
      <Input
        {...input}
        ref={attach}
        label={label}
        invalid={!!error}
        readOnly={disabled}
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={input.maxLength ?? 40}
        value={text}
        after={after?.(value, change)}
        onChangeText={(next) => {
          setTyped(next);
          onType?.();
          change(tryParse(next, parse).value);
        }}
        onBlur={() => !reading?.problem && setTyped(undefined)}
      />
    </Field>
  );
}
