import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCode, useChangeContact } from '../../api/account';
import { Button, toast } from '../../components';
import { ContactField, EmailField, FormDialog, useForm } from '../../forms';
import { CodeField } from './CodeField';

export type Channel = 'phone' | 'email';

interface StepProps {
  channel: Channel;
  /** Where the last code went. */
  contact: string;
  onClose: () => void;
}

function ContactStep({
  channel,
  contact,
  onClose,
  onSent,
}: StepProps & { onSent: (to: string) => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<{ contact: string; country?: string }, string>({
    defaults: { contact },
    onSubmit: async (typed) => (await requestCode({ ...typed, kind: channel })).sentTo,
    onSaved: onSent,
  });
  const field = {
    form,
    name: 'contact',
    label: t(`account.signIn.${channel}`),
    autoFocus: true,
    submits: true,
  } as const;
  return (
    <FormDialog
      title={t(`account.profile.change.${channel}`)}
      onClose={onClose}
      form={form}
      submitLabel={t('account.signIn.sendCode')}
    >
      {channel === 'phone' ? <ContactField {...field} phoneOnly own /> : <EmailField {...field} />}
    </FormDialog>
  );
}

function CodeStep({ channel, contact, onClose, onBack }: StepProps & { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const changeContact = useChangeContact();
  const form = useForm<{ code: string }>({
    defaults: { code: '' },
    onSubmit: ({ code }) => changeContact.mutateAsync({ contact, kind: channel, code }),
    onSaved: () => {
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t(`account.profile.change.${channel}`)}
      onClose={onClose}
      form={form}
      submitLabel={t('account.profile.verify')}
      footer={
        <Button
          kind="quiet"
          label={t(`account.profile.useAnother.${channel}`)}
          disabled={form.busy}
          onPress={onBack}
        />
      }
    >
      <CodeField form={form} sentTo={contact} />
    </FormDialog>
  );
}

/** A new contact counts only once its code has been entered. */
export function ChangeContactDialog(props: Omit<StepProps, 'contact'>): ReactNode {
  const [{ contact, isSent }, setStep] = useState({ contact: '', isSent: false });
  return isSent ? (
    <CodeStep {...props} contact={contact} onBack={() => setStep({ contact, isSent: false })} />
  ) : (
    <ContactStep {...props} contact={contact} onSent={(to) => setStep({ contact: to, isSent: true })} />
  );
}
