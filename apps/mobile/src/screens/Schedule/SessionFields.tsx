import { MAX_ASSISTANTS, type SeriesScope, type SessionTerms } from '@facility/domain/sessions/edit';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ClassType } from '../../api/catalog';
import {
  DateField,
  FieldRow,
  MultiSelectField,
  NumberField,
  SelectField,
  TimeField,
  type Form,
} from '../../forms';
import { useAddClassTypeInPlace } from '../Catalog/addInPlace';
import { classTypeOptions } from '../Catalog/classTypeOptions';
import { useAddInstructorInPlace } from '../Staff/addInPlace';
import { TimeNotices } from './TimeNotices';
import { useInstructorOptions } from './useInstructorOptions';

export interface SessionValues extends SessionTerms {
  weekly?: boolean;
  repeat?: { until: string; weekdays: number[] };
  scope?: SeriesScope;
}

const isSpace = (classTypes: ClassType[], classTypeId: string): boolean =>
  classTypes.some(({ id, kind }) => id === classTypeId && kind === 'space');

/** A space has no staff, whatever the hidden fields still hold. */
export const shownTerms = (classTypes: ClassType[], terms: SessionTerms): SessionTerms =>
  isSpace(classTypes, terms.classTypeId) ? { ...terms, instructorId: null, assistantIds: [] } : terms;

interface SessionFieldsProps {
  form: Form<SessionValues>;
  classTypes: ClassType[];
  /** Absent for a new session, whose length and capacity follow the class that is chosen. */
  saved?: SessionTerms;
}

export function SessionFields({ form, classTypes, saved }: SessionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [classTypeId, day, instructorId, assistantIds] = useWatch({
    control: form.control,
    name: ['classTypeId', 'day', 'instructorId', 'assistantIds'],
  });
  const instructors = useInstructorOptions(day, instructorId);
  const assistants = useInstructorOptions(day, ...(assistantIds ?? [])).filter(
    ({ value }) => value !== instructorId,
  );
  const addClassType = useAddClassTypeInPlace();
  const addInstructor = useAddInstructorInPlace();
  const spaces = classTypeOptions(
    classTypes.filter(({ kind }) => kind === 'space'),
    [saved?.spaceId],
  );

  // A class that was just added is chosen a moment before the list has it.
  const chosen = classTypes.find(({ id }) => id === classTypeId);
  const followClass = useEffectEvent(() => {
    if (!chosen || saved) return;
    for (const name of ['minutes', 'capacity'] as const) {
      form.setValue(name, chosen[name]);
      form.clearErrors(name);
    }
  });
  useEffect(() => followClass(), [chosen?.id]);

  const followInstructor = useEffectEvent(() => {
    if (!instructorId || !assistantIds?.includes(instructorId)) return;
    form.setValue(
      'assistantIds',
      assistantIds.filter((id) => id !== instructorId),
    );
  });
  useEffect(() => followInstructor(), [instructorId]);

  return (
    <>
      <SelectField
        form={form}
        name="classTypeId"
        label={t('schedule.form.classType')}
        options={classTypeOptions(classTypes, [saved?.classTypeId])}
        onAdd={addClassType}
      />
      <FieldRow hasDate>
        <DateField form={form} name="day" label={t('schedule.form.day')} />
        <TimeField form={form} name="startTime" label={t('schedule.form.startTime')} />
      </FieldRow>
      <FieldRow>
        <NumberField
          form={form}
          name="minutes"
          label={t('catalog.classType.minutes')}
          unit={t('catalog.classType.minutesUnit')}
        />
        <NumberField form={form} name="capacity" label={t('catalog.classType.capacity')} min={1} />
      </FieldRow>
      <TimeNotices form={form} />
      {!isSpace(classTypes, classTypeId) && (
        <>
          <SelectField
            form={form}
            name="instructorId"
            label={t('schedule.instructor')}
            placeholder={t('schedule.noInstructor')}
            options={instructors}
            onAdd={addInstructor}
            optional
          />
          {assistants.length > 0 && (
            <MultiSelectField
              form={form}
              name="assistantIds"
              label={t('schedule.assistants')}
              hint={t('schedule.form.assistantsHint', { count: MAX_ASSISTANTS })}
              placeholder={t('schedule.noAssistants')}
              options={assistants}
              optional
            />
          )}
          {spaces.length > 0 && (
            <SelectField
              form={form}
              name="spaceId"
              label={t('schedule.form.space')}
              hint={t('schedule.form.spaceHint')}
              options={spaces}
              optional
            />
          )}
        </>
      )}
    </>
  );
}
