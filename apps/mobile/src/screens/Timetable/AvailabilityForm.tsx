import type { WeeklyBlock } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { FormPage, useForm, WeeklyBlocksField } from '../../forms';
import { useBackWhenSaved } from '../../navigation';

interface Hours {
  availability: WeeklyBlock[];
}

interface AvailabilityFormProps {
  title: string;
  subtitle?: string;
  label: string;
  hint: string;
  saved: WeeklyBlock[];
  save: (hours: Hours) => Promise<unknown>;
}

/** A page for one person's weekly hours: an instructor's, a member's or the user's own. */
export function AvailabilityForm({
  title,
  subtitle,
  label,
  hint,
  saved,
  save,
}: AvailabilityFormProps): ReactNode {
  const form = useForm<Hours>({
    defaults: { availability: saved },
    onSubmit: (hours) => save(hours),
    onSaved: useBackWhenSaved(),
  });
  return (
    <FormPage form={form} title={title} subtitle={subtitle}>
      <WeeklyBlocksField optional form={form} name="availability" label={label} hint={hint} />
    </FormPage>
  );
}
