import { useEffect } from 'react';
import { useController, type FieldPath, type FieldValues, type RefCallBack } from 'react-hook-form';
import type { Form } from './useForm';

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Left blank, an optional text field gives '' and any other gives null. */
  optional?: boolean;
  disabled?: boolean;
  /** For a typed field in a table, whose column heading stands in for the visible label. */
  bare?: boolean;
}

interface FieldState<Value> {
  value: Value | null;
  error: string | undefined;
  change: (value: Value | null) => void;
  /** A ref for the input, so that the first field at fault takes the focus. */
  attach: RefCallBack;
}

/** Binds any control to a form. `check` returns what is wrong with the value, if anything. */
export function useField<Value, Values extends FieldValues>(
  { form, name, disabled }: Pick<FieldProps<Values>, 'form' | 'name' | 'disabled'>,
  check: (value: Value | null) => string | undefined | false = () => undefined,
): FieldState<Value> {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: (value) => disabled || check(value ?? null) || true },
  });
  const { showField } = form;
  useEffect(() => showField(name), [showField, name]);
  return {
    value: field.value ?? null,
    error: fieldState.error?.message,
    attach: field.ref,
    change: (value) => {
      if (fieldState.error) form.clearErrors(name);
      field.onChange(value);
    },
  };
}
