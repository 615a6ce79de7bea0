import { addDays, weekdayOf, type Day } from '@facility/domain/calendar';
import { useEffect, useEffectEvent, useRef, type ReactNode, type RefObject } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ClassType } from '../../api/catalog';
import { useCreateSessions } from '../../api/schedule';
import { Chip, Inline, toast } from '../../components';
import { DateField, Field, FormPage, SwitchField, useField, useForm, type Form } from '../../forms';
import { formatWeekday, WEEKDAYS } from '../../locales';
import { useNav } from '../../navigation';
import { SessionFields, shownTerms, type SessionValues } from './SessionFields';
import { useInstructorOptions } from './useInstructorOptions';

const SUGGESTED_WEEKS = 12;

interface RepeatFieldsProps {
  form: Form<SessionValues>;
  /** Kept by the form, so that it outlives turning the repeat off and on. */
  suggestedUntilRef: RefObject<Day | undefined>;
}

function RepeatFields({ form, suggestedUntilRef }: RepeatFieldsProps): ReactNode {
  const { t } = useTranslation();
  const day: Day | null = useWatch({ control: form.control, name: 'day' });
  const { value, error, change } = useField<number[], SessionValues>(
    { form, name: 'repeat.weekdays' },
    (some) => !some?.length && t('forms.chooseSome'),
  );
  const chosen = value ?? [];
  const label = t('schedule.form.weekdays');

  // A lone weekday and the suggested end follow the date. What was chosen on purpose stays.
  const followDay = useEffectEvent(() => {
    if (!day) return;
    if (chosen.length <= 1) change([weekdayOf(day)]);
    const until = form.getValues('repeat.until');
    if (until && until !== suggestedUntilRef.current) return;
    suggestedUntilRef.current = addDays(day, 7 * SUGGESTED_WEEKS - 1);
    form.setValue('repeat.until', suggestedUntilRef.current);
  });
  useEffect(() => followDay(), [day]);

  return (
    <>
      <Field label={label} error={error}>
        <Inline wrap gap="xs" role="group" aria-label={label}>
          {WEEKDAYS.map((weekday) => (
            <Chip
              grow
              key={weekday}
              label={formatWeekday(weekday, 'short')}
              selected={chosen.includes(weekday)}
              onPress={() =>
                change(
                  chosen.includes(weekday)
                    ? chosen.filter((other) => other !== weekday)
                    : [...chosen, weekday],
                )
              }
            />
          ))}
        </Inline>
      </Field>
      <DateField form={form} name="repeat.until" label={t('schedule.form.until')} min={day ?? undefined} />
    </>
  );
}

const onlyOne = <Item,>(items: Item[]): Item | undefined => (items.length === 1 ? items[0] : undefined);

export function NewSessionForm(props: {
  classTypes: ClassType[];
  day: Day;
  instructorId?: string;
}): ReactNode {
  const { classTypes, day, instructorId } = props;
  const { t } = useTranslation();
  const nav = useNav();
  const create = useCreateSessions();
  const onlyClass = onlyOne(classTypes.filter(({ archived }) => !archived));
  const onlyInstructor = onlyOne(useInstructorOptions(day));
  const form = useForm<SessionValues, { day: Day; sessionIds: string[]; filter?: string }>({
    defaults: {
      classTypeId: onlyClass?.id ?? null,
      minutes: onlyClass?.minutes ?? null,
      capacity: onlyClass?.capacity ?? null,
      instructorId: instructorId ?? onlyInstructor?.value ?? null,
      assistantIds: [],
      spaceId: null,
      day,
      startTime: null,
      weekly: false,
    },
    async onSubmit({ weekly, repeat, ...values }) {
      const terms = shownTerms(classTypes, values);
      const saved = await create.mutateAsync({ ...terms, repeat: weekly ? repeat : undefined });
      // The schedule keeps its filter only if that shows what was added.
      const staff = [terms.instructorId, ...terms.assistantIds];
      return { ...saved, filter: instructorId && staff.includes(instructorId) ? instructorId : undefined };
    },
    onSaved: (saved) => {
      toast(t('schedule.form.created', { count: saved.sessionIds.length }));
      nav.go('Schedule', { day: saved.day, instructorId: saved.filter });
    },
  });
  const suggestedUntilRef = useRef<Day>(undefined);
  const weekly = useWatch({ control: form.control, name: 'weekly' });
  return (
    <FormPage title={t('schedule.add')} form={form} submitLabel={t('schedule.form.create')}>
      <SessionFields form={form} classTypes={classTypes} />
      <SwitchField form={form} name="weekly" label={t('schedule.form.weekly')} />
      {weekly && <RepeatFields form={form} suggestedUntilRef={suggestedUntilRef} />}
    </FormPage>
  );
}
