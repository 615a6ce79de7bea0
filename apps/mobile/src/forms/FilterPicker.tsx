import { useState, type ReactNode } from 'react';
import { PickerButton } from './PickerButton';
import { PickerDialog, type PickerOption } from './PickerDialog';

interface FilterPickerProps {
  label: string;
  /** Words the choice that leaves nothing out. */
  all: string;
  options: readonly PickerOption<string | undefined>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** Narrows a list to one of many options. */
export function FilterPicker({ label, all, options, value, onChange }: FilterPickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const choices = [{ value: undefined, label: all }, ...options];
  return (
    <>
      <PickerButton
        label={label}
        text={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerDialog
          title={label}
          options={choices}
          chosen={[value]}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            onChange(picked);
            setOpen(false);
          }}
        />
      )}
    </>
  );
}
