import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCode, useChangeContact } from '../../api/account';
import { toast } from '../../components';
import { ContactField, FormDialog, TextField, useForm } from '../../forms';
import { CodeField } from './CodeField';

export type Channel = 'phone' | 'email';

/** A new contact counts only once its code has been entered. */
export function ChangeContactDialog({
  channel,
  onClose,
}: {
  channel: Channel;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const changeContact = useChangeContact();
  const [sentTo, setSentTo] = useState('');
  const contactForm = useForm<{ contact: string; country?: string }>({
    defaults: { contact: '' },
    onSubmit: async (contact) => setSentTo((await requestCode(contact)).sentTo),
  });
  const codeForm = useForm<{ code: string }>({
    defaults: { code: '' },
    onSubmit: ({ code }) => changeContact.mutateAsync({ contact: sentTo, code }),
    onSaved: () => {
      toast(t('common.saved'));
      onClose();
    },
  });
  const field = {
    form: contactForm,
    name: 'contact',
    label: t(`account.signIn.${channel}`),
    autoFocus: true,
    submits: true,
  } as const;
  const contactField =
    channel === 'phone' ? (
      <ContactField {...field} phoneOnly />
    ) : (
      <TextField {...field} inputMode="email" autoCapitalize="none" autoCorrect={false} />
    );
  return (
    <FormDialog
      title={t(`account.profile.change.${channel}`)}
      onClose={onClose}
      form={sentTo ? codeForm : contactForm}
      submitLabel={t(sentTo ? 'account.profile.verify' : 'account.signIn.sendCode')}
    >
      {sentTo ? <CodeField form={codeForm} sentTo={sentTo} /> : contactField}
    </FormDialog>
  );
}
