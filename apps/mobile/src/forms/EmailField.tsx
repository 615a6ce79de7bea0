import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField {...props} inputMode="email" autoCapitalize="none" autoCorrect={false} />;
}
