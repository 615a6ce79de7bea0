import { defaultStart } from '@facility/domain/payRules/templates';
import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddInstructor } from '../../api/staff';
import { SectionTitle, toast } from '../../components';
import { ContactField, DateField, FormPage, SwitchField, TextField, useForm, type Form } from '../../forms';
import { formatDay } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { newInstructorId } from './addInPlace';
import { askIfLongAgo } from './askIfLongAgo';
import { showOn } from './editor/refusals';
import { BLANK_STARTER, StarterFields, useStarterRules, type StarterValues } from './editor/starter';
import { ProfileFields, type InstructorValues } from './ProfileFields';
import { useUsualStart } from './stacks';

interface NewValues extends InstructorValues, StarterValues {
  isYou: boolean;
}

export function NewInstructorForm(props: { month?: string; name?: string }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const facility = useFacility();
  const add = useAddInstructor();
  const usualStart = useUsualStart(props.month);
  const give = newInstructorId.useGive();
  const form: Form<NewValues> = useForm<NewValues, { id: string }>({
    defaults: {
      ...BLANK_STARTER,
      name: props.name ?? '',
      contact: '',
      isYou: false,
      hiredOn: null,
      sports: [],
      bio: '',
    },
    onSubmit: async ({ name, contact, country, isYou, hiredOn, sports, bio }) => {
      const rules = rulesFrom(start);
      if (hiredOn || rules.length > 0) await askIfLongAgo(start, facility.today, 'hiredOn');
      return add
        .mutateAsync({
          name,
          contact,
          country,
          isYou,
          sports,
          bio,
          hiredOn: hiredOn ?? undefined,
          rules,
        })
        .catch(showOn((field) => (field.endsWith('startsOn') ? 'hiredOn' : field)));
    },
    onSaved: ({ id }, { name }) => {
      give(id);
      toast(t('staff.form.added', { name }));
      nav.back();
    },
  });
  const rulesFrom = useStarterRules(form);
  const [isYou, hiredOn] = useWatch({ control: form.control, name: ['isYou', 'hiredOn'] });
  const start = hiredOn ? defaultStart(facility, hiredOn) : usualStart;
  return (
    <FormPage form={form} title={t('staff.form.newTitle')} submitLabel={t('staff.addInstructor')}>
      <TextField
        form={form}
        name="name"
        label={t('staff.form.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      {!isYou && <ContactField optional form={form} name="contact" hint={t('staff.form.contactHint')} />}
      {facility.instructorId === null && (
        <SwitchField
          form={form}
          name="isYou"
          label={t('staff.form.isYou')}
          hint={t('staff.form.isYouHint')}
        />
      )}
      <SectionTitle title={t('staff.form.pay')} />
      <StarterFields form={form} />
      <DateField
        optional
        form={form}
        name="hiredOn"
        label={t('staff.form.hiredOn')}
        hint={t('staff.form.hiredOnHint', { day: formatDay(start) })}
      />
      <ProfileFields form={form} />
    </FormPage>
  );
}
