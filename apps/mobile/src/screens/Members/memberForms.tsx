import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import { INFLOW_SOURCES, type InflowSource } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../api';
import { useAddMember, useChangeMember, useMember, type Member } from '../../api/members';
import { confirm, WhenLoaded } from '../../components';
import { ChoiceField, ContactField, FormPage, SelectField, TextField, useForm } from '../../forms';
import { choicesOf } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useLevelOptions } from '../Loyalty/useLevelOptions';

interface MemberValues {
  name: string;
  contact: string;
  phone: string;
  country: string;
  inflowSource: InflowSource;
  levelId: string | null;
}

interface MemberFormProps {
  title: string;
  member?: Member;
  save: (values: Partial<MemberValues> & { name: string }) => Promise<Member>;
  onSaved: (member: Member) => void;
}

function MemberForm({ title, member, save, onSaved }: MemberFormProps): ReactNode {
  const { t } = useTranslation();
  const levels = useLevelOptions();
  // Someone who joined through the app keeps their own contact, which staff never see.
  const ownsContact = member?.joinedInApp;
  const phoneIsContact = member?.phone === member?.contact;
  const asksPhone = (contact: string): boolean => ownsContact || !phoneIsContact || contact.includes('@');
  const form = useForm<MemberValues, Member>({
    defaults: {
      name: member?.name ?? '',
      contact: (phoneIsContact ? member?.phoneText : member?.contact) ?? '',
      phone: member?.phoneText ?? '',
      inflowSource: member?.inflowSource ?? 'walkIn',
      levelId: member?.level?.id ?? null,
    },
    onSubmit: ({ phone, ...values }) =>
      save({ ...values, phone: asksPhone(values.contact) ? phone : undefined }),
    onSaved,
  });
  const contact = useWatch({ control: form.control, name: 'contact' });
  return (
    <FormPage title={title} form={form} submitLabel={member ? undefined : title}>
      <TextField
        form={form}
        name="name"
        label={t('members.form.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      {!ownsContact && (
        <ContactField form={form} name="contact" hint={t('members.form.contactHint')} optional />
      )}
      {asksPhone(contact) && (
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
      {levels.length > 0 && (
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
  return (
    <MemberForm
      title={t('members.add')}
      save={useAddMember().mutateAsync}
      onSaved={({ id }) => nav.replace('MemberDetail', { memberId: id })}
    />
  );
}

export function EditMemberScreen({ memberId }: ScreenProps<'EditMember'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const change = useChangeMember(memberId);
  const title = t('members.form.edit');

  const saveOrMerge: MemberFormProps['save'] = (values) =>
    change.mutateAsync(values).catch(async (error: unknown) => {
      if (!hasCode(error, 'alreadyMember')) throw error;
      const isSure = await confirm({
        title: t('members.form.mergeTitle'),
        message: t('members.form.mergeMessage', { reason: error.message, name: values.name }),
        confirmLabel: t('members.form.merge'),
        danger: true,
      });
      if (!isSure) throw error;
      return change.mutateAsync({ ...values, merge: true });
    });

  return (
    <WhenLoaded title={title} query={useMember(memberId)}>
      {(member) => <MemberForm title={title} member={member} save={saveOrMerge} onSaved={nav.back} />}
    </WhenLoaded>
  );
}
