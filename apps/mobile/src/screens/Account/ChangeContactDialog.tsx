import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCode, useChangeContact } from '../../api/account';
import { Button, toast } from '../../components';
import { ContactField, EmailField, FormDialog, useForm } from '../../forms';
import { CodeField } from './CodeField';

export type Channel = 'phone' | 'email';

interface Typed {
  contact: string;
  country?: string;
}

interface Sent {
  typed: Typed;
  sentTo: string;
}

interface StepProps {
  channel: Channel;
  /** Where the last code went, as it was typed and as the server read it. */
  sent: Sent;
  onClose: () => void;
}

function ContactStep({
  channel,
  sent,
  onClose,
  onSent,
}: StepProps & { onSent: (sent: Sent) => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<Typed, Sent>({
    defaults: sent.typed,
    onSubmit: async (typed) => ({ typed, sentTo: (await requestCode({ ...typed, kind: channel })).sentTo }),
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

function CodeStep({ channel, sent, onClose, onBack }: StepProps & { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const changeContact = useChangeContact();
  const form = useForm<{ code: string }>({
    defaults: { code: '' },
    onSubmit: ({ code }) => changeContact.mutateAsync({ ...sent.typed, kind: channel, code }),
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
      <CodeField form={form} sentTo={sent.sentTo} />
    </FormDialog>
  );
}

/** A new contact counts only once its code has been entered. */
export function ChangeContactDialog(props: Omit<StepProps, 'sent'>): ReactNode {
  const [{ sent, isSent }, setStep] = useState({
    sent: { typed: { contact: '' }, sentTo: '' },
    isSent: false,
  });
  return isSent ? (
    <CodeStep {...props} sent={sent} onBack={() => setStep({ sent, isSent: false })} />
  ) : (
    <ContactStep {...props} sent={sent} onSent={(next) => setStep({ sent: next, isSent: true })} />
  );
}
