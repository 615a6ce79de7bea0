import { MAX_BIO_LENGTH } from '@facility/domain/textLimits';
import { SPORTS, type Sport } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components';
import { MultiSelectField, TextField, type Form } from '../../forms';
import { choicesOf } from '../../locales';

export interface InstructorValues {
  name: string;
  contact: string;
  country: string;
  hiredOn: string | null;
  sports: Sport[];
  bio: string;
}

/** What members see of an instructor. */
export function ProfileFields<Values extends InstructorValues>({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('staff.form.profile')} />
      <MultiSelectField
        optional
        form={form}
        name={'sports' as FieldPath<Values>}
        label={t('staff.form.sports')}
        placeholder={t('staff.form.anySport')}
        hint={t('staff.form.sportsHint')}
        options={choicesOf('sport', SPORTS)}
      />
      <TextField
        optional
        multiline
        form={form}
        name={'bio' as FieldPath<Values>}
        label={t('staff.form.bio')}
        maxLength={MAX_BIO_LENGTH}
      />
    </>
  );
}
