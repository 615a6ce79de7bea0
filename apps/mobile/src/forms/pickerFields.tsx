import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toastError } from '../components';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { PickerDialog, type PickerOption } from './PickerDialog';
import { useField, type FieldProps } from './useField';

interface PickerProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly PickerOption<Value>[];
  /** Shown while nothing is chosen. For an optional choice it is also the option that clears it. */
  placeholder?: string;
  /** Makes a missing item from the search text. Resolve to its value to choose it. */
  onAdd?: (name: string) => Promise<Value | undefined> | void;
}

function adding<Value>(
  onAdd: PickerProps<FieldValues, Value>['onAdd'],
  pick: (value: Value) => void,
  close: () => void,
) {
  if (!onAdd) return undefined;
  return async (name: string): Promise<void> => {
    close();
    try {
      const value = await onAdd(name);
      if (value !== undefined) pick(value);
    } catch (error) {
      toastError(error);
    }
  };
}

export function SelectField<Values extends FieldValues, Value>(props: PickerProps<Values, Value>): ReactNode {
  const { label, hint, optional, disabled, options, placeholder, onAdd } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { value, error, change } = useField<Value, Values>(
    props,
    (chosen) => chosen === null && !optional && t('forms.chooseOne'),
  );
  const blank = optional ? (placeholder ?? t('common.none')) : placeholder;
  const close = (): void => setOpen(false);
  return (
    <Field label={label} hint={hint} optional={optional} error={error}>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={blank}
        invalid={!!error}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerDialog<Value | null>
          title={label}
          options={optional && blank ? [{ value: null, label: blank }, ...options] : options}
          chosen={[value]}
          onClose={close}
          onAdd={adding(onAdd, change, close)}
          onPick={(picked) => {
            change(picked);
            close();
          }}
        />
      )}
    </Field>
  );
}

export function MultiSelectField<Values extends FieldValues, Value>(
  props: PickerProps<Values, Value>,
): ReactNode {
  const { label, hint, optional, disabled, options, placeholder, onAdd } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { value, error, change } = useField<Value[], Values>(
    props,
    (some) => !some?.length && !optional && t('forms.chooseSome'),
  );
  const chosen = value ?? [];
  const toggle = (picked: Value): void =>
    change(chosen.includes(picked) ? chosen.filter((other) => other !== picked) : [...chosen, picked]);
  const close = (): void => setOpen(false);
  const names = options.filter((option) => chosen.includes(option.value)).map((option) => option.label);
  return (
    <Field label={label} hint={hint} optional={optional} error={error}>
      <PickerButton
        label={label}
        text={names.join(', ')}
        placeholder={placeholder}
        invalid={!!error}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerDialog
          multiple
          title={label}
          options={options}
          chosen={chosen}
          onPick={toggle}
          onClose={close}
          onAdd={adding(onAdd, toggle, close)}
        />
      )}
    </Field>
  );
}
