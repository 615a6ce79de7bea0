import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import { INFLOW_SOURCES } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddMember, useChangeMember, useMember, type Member, type MemberChanges } from '../../api/members';
import { confirm, IconButton, Panel, PanelRow, Section, WhenLoaded } from '../../components';
import {
  ChoiceField,
  ContactField,
  EmailField,
  FormPage,
  SelectField,
  TextField,
  useField,
  useForm,
  type Form,
} from '../../forms';
import { choicesOf } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useManages } from '../../session';
import { useLevelOptions } from '../Loyalty/useLevelOptions';
import { askingToShare } from './askingToShare';
import { changesIn, removedContacts, valuesOf, type MemberValues } from './memberValues';

function OtherContacts({ form }: { form: Form<MemberValues> }): ReactNode {
  const { t } = useTranslation();
  const { value, change } = useField<string[], MemberValues>({ form, name: 'otherContacts' });
  if (!value?.length) return null;
  return (
    <Section title={t('members.form.otherContacts')}>
      <Panel>
        {value.map((contact) => (
          <PanelRow
            key={contact}
            label={contact}
            value={
              <IconButton
                icon="delete"
                label={t('members.form.remove', { contact })}
                onPress={() => change(value.filter((other) => other !== contact))}
              />
            }
          />
        ))}
      </Panel>
    </Section>
  );
}

interface MemberFormProps {
  title: string;
  member?: Member;
  save: (changes: MemberChanges, name: string) => Promise<Member>;
  onSaved: (member: Member) => void;
}

function MemberForm({ title, member, save, onSaved }: MemberFormProps): ReactNode {
  const { t } = useTranslation();
  const levels = useLevelOptions();
  const manages = useManages();

  const form: Form<MemberValues> = useForm<MemberValues, Member>({
    defaults: valuesOf(member),
    onSubmit: (values) =>
      askingToShare((sharing) => save({ ...changesIn(opened, values), ...sharing }, values.name)),
    onSaved,
  });
  const opened = form.formState.defaultValues as MemberValues;
  const [contactPhone, email, phone] = useWatch({
    control: form.control,
    name: ['contactPhone', 'email', 'phone'],
  });

  async function warnAndSubmit(): Promise<void> {
    const removed = removedContacts(opened, form.getValues());
    const warning = {
      title: t('members.form.removeTitle', { count: removed.length }),
      message: t('members.form.removeMessage', { contacts: removed.join(', '), name: opened.name }),
      confirmLabel: t('members.form.removeAndSave'),
      danger: true,
    };
    if (removed.length === 0 || (await confirm(warning))) await form.submit();
  }

  return (
    <FormPage
      title={title}
      form={{ ...form, submit: warnAndSubmit }}
      submitLabel={member ? undefined : title}
    >
      <TextField
        form={form}
        name="name"
        label={t('members.form.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <ContactField form={form} name="contactPhone" label={t('members.detail.phone')} phoneOnly optional />
      <EmailField
        form={form}
        name="email"
        label={t('members.detail.email')}
        hint={t('members.form.contactHint')}
        optional
      />
      <OtherContacts form={form} />
      {!!(opened.phone || phone || (email && !contactPhone)) && (
        <ContactField
          form={form}
          name="phone"
          label={t('members.form.phone')}
          hint={t('members.form.phoneHint')}
          phoneOnly
          optional
        />
      )}
      <ChoiceField
        form={form}
        name="inflowSource"
        label={t('members.form.inflowSource')}
        options={choicesOf('inflowSource', INFLOW_SOURCES)}
      />
      {manages && levels.length > 0 && (
        <SelectField
          form={form}
          name="levelId"
          label={t('loyalty.level')}
          placeholder={t('loyalty.noLevel')}
          options={levels}
          optional
        />
      )}
    </FormPage>
  );
}

export function AddMemberScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const add = useAddMember();
  return (
    <MemberForm
      title={t('members.add')}
      save={({ removeContacts: _none, ...details }, name) => add.mutateAsync({ ...details, name })}
      onSaved={({ id }) => nav.replace('MemberDetail', { memberId: id })}
    />
  );
}

export function EditMemberScreen({ memberId }: ScreenProps<'EditMember'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const change = useChangeMember(memberId);
  const title = t('members.form.edit');
  return (
    <WhenLoaded title={title} query={useMember(memberId)}>
      {(member) => (
        <MemberForm
          title={title}
          member={member}
          save={(changes) => change.mutateAsync(changes)}
          onSaved={nav.back}
        />
      )}
    </WhenLoaded>
  );
}
