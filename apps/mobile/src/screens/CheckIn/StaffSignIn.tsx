import { MINUTE } from '@facility/domain/calendar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCode } from '../../api/account';
import { signInAtKiosk } from '../../api/checkIn';
import { Banner, Button, Page, Panel } from '../../components';
import { ContactField, SubmitButton, useForm } from '../../forms';
import type { KioskSession } from '../../session/store';
import { CodeField } from '../Account/CodeField';

const PATIENCE = 3 * MINUTE;

function AskContact({ onSent }: { onSent: (sentTo: string) => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<{ contact: string; country: string }>({
    defaults: { contact: '' },
    onSubmit: async (typed) => onSent((await requestCode(typed)).sentTo),
  });
  return (
    <>
      <ContactField form={form} name="contact" autoComplete="off" submits />
      <SubmitButton form={form} submitLabel={t('account.signIn.sendCode')} />
    </>
  );
}

function AskCode({ facilityId, sentTo }: { facilityId: string; sentTo: string }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<{ code: string }>({
    defaults: { code: '' },
    onSubmit: ({ code }) => signInAtKiosk(facilityId, { contact: sentTo, code }),
  });
  return (
    <>
      <CodeField form={form} sentTo={sentTo} />
      <SubmitButton form={form} submitLabel={t('account.signIn.title')} />
    </>
  );
}

/** The kiosk stays a kiosk until one of the facility's staff has signed in. Left alone, this goes back to it. */
export function StaffSignIn({ kiosk, onBack }: { kiosk: KioskSession; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(onBack, PATIENCE);
    return () => clearTimeout(timer);
  }, [onBack, sentTo]);
  return (
    <Page title={t('checkIn.kiosk.staff')} subtitle={kiosk.facilityName}>
      <Banner icon="lock" message={t('checkIn.kiosk.leaving')} />
      <Panel padded>
        {sentTo ? (
          <AskCode facilityId={kiosk.facilityId} sentTo={sentTo} />
        ) : (
          <AskContact onSent={setSentTo} />
        )}
        {!!sentTo && (
          <Button
            kind="quiet"
            label={t('account.signIn.changeContact')}
            onPress={() => setSentTo(undefined)}
          />
        )}
      </Panel>
      <Button icon="kiosk" label={t('checkIn.kiosk.back')} onPress={onBack} />
    </Page>
  );
}
