import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { fieldOf, messageOf } from '../api/errors';
import { toastError } from '../components';
import { useIsMounted } from '../useIsMounted';

const FIELDS_IN_SIGHT = 4;

/** A field may start blank even where the saved value may not be. */
type Draft<Values> = { [Key in keyof Values]?: Values[Key] | null };

interface FormOptions<Values, Result> {
  /** When these change, as after a refetch, an untouched form follows them. */
  defaults: Draft<Values>;
  /** Gets parsed values. Throw a `Refusal` with a field, or let an `ApiError` through, to show it there. */
  onSubmit: (values: Values) => Result | Promise<Result>;
  onSaved?: (result: Result, values: Values) => unknown;
}

/** What a page or dialog needs of a form, whatever its values. */
export interface Submittable {
  submit: () => Promise<void>;
  busy: boolean;
  /** A failure that belongs to no field on screen. */
  problem: string | undefined;
  /** A field is at fault, and the form is long enough for it to be scrolled out of sight. */
  mayHideErrors: boolean;
  hasUnsavedChanges: () => boolean;
}

export interface Form<Values extends FieldValues> extends UseFormReturn<Values>, Submittable {
  /** Tells the form that a field is on screen and can show an error. Returns the way to take that back. */
  showField: (name: string) => () => void;
}

export function useForm<Values extends FieldValues, Result = unknown>(
  options: FormOptions<Values, Result>,
): Form<Values> {
  const { onSubmit, onSaved } = options;
  const defaults = options.defaults as DefaultValues<Values>;
  const form = useHookForm<Values>({ defaultValues: defaults, reValidateMode: 'onSubmit' });
  const { isDirty, isSubmitting, errors } = form.formState;
  const isMounted = useIsMounted();
  const [failure, setFailure] = useState<string>();
  const [shown] = useState(() => new Set<string>());
  const submitting = useRef(false);
  const justSaved = useRef(false);

  const defaultsAsText = JSON.stringify(defaults);
  const followed = useRef(defaultsAsText);
  const follow = useEffectEvent(() => {
    if (followed.current !== defaultsAsText && !isDirty) form.reset(defaults);
    followed.current = defaultsAsText;
  });
  useEffect(() => follow(), [defaultsAsText]);
  useEffect(() => {
    if (!isDirty) justSaved.current = false;
  });

  function showFailure(error: unknown): void {
    if (!isMounted()) return toastError(error);
    const path = fieldOf(error) ?? '';
    const name = shown.has(path) ? path : [...shown].find((field) => path.startsWith(`${field}.`));
    if (name) form.setError(name as FieldPath<Values>, { message: messageOf(error) }, { shouldFocus: true });
    else setFailure(messageOf(error));
  }

  async function save(values: Values): Promise<void> {
    try {
      const result = await onSubmit(values);
      justSaved.current = true;
      form.reset(values);
      await onSaved?.(result, values);
    } catch (error) {
      showFailure(error);
    }
  }

  async function submit(): Promise<void> {
    if (submitting.current) return;
    submitting.current = true;
    setFailure(undefined);
    try {
      await form.handleSubmit(save)();
    } finally {
      submitting.current = false;
    }
  }

  return {
    ...form,
    submit,
    busy: isSubmitting,
    problem: failure,
    mayHideErrors: countErrors(errors) > 0 && shown.size > FIELDS_IN_SIGHT,
    hasUnsavedChanges: () => isDirty && !submitting.current && !justSaved.current,
    showField: (name) => {
      shown.add(name);
      return () => void shown.delete(name);
    },
  };
}

function countErrors(errors: unknown): number {
  if (typeof errors !== 'object' || errors === null) return 0;
  if ('message' in errors && typeof errors.message === 'string') return 1;
  return Object.values(errors).reduce<number>((count, nested) => count + countErrors(nested), 0);
}
