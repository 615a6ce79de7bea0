import type { Role } from '@facility/domain/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { requestCode, signIn, useServerConfig } from '../../api/account';
import { Button, Inline, Stack, Text, toast, toastError } from '../../components';
import { BrandMark } from '../../components/BrandMark';
import { Gradient } from '../../components/Gradient';
import { FieldScroller } from '../../components/keyboard';
import { ContactField, SubmitButton, useForm } from '../../forms';
import { corner, space, useIsWide, useTheme } from '../../theme';
import { CodeField } from './CodeField';
import { WayAround } from './guestParts';
import { LanguagePicker } from './LanguagePicker';
import { openPrivacyPolicy } from './privacyPolicy';
import { RoleField } from './RoleField';
import { SampleAccounts } from './SampleAccounts';

interface Applicant {
  contact: string;
  country: string;
  role: Role;
}

function Heading({ text }: { text: string }): ReactNode {
  return (
    <Text role="heading" aria-level={1} variant="title">
      {text}
    </Text>
  );
}

function ContactStep({
  before,
  onSent,
}: {
  before?: Applicant;
  onSent: (applicant: Applicant, sentTo: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const channels = useServerConfig().data?.signInChannels;
  const onlyChannel = channels?.length === 1 ? channels[0] : undefined;
  const form = useForm<Applicant>({
    defaults: before ?? { contact: '', role: 'consumer' },
    onSubmit: async (applicant) => {
      const { sentTo } = await requestCode({ contact: applicant.contact, country: applicant.country });
      onSent(applicant, sentTo);
    },
  });
  return (
    <>
      <Stack gap="none">
        <Heading text={t('account.signIn.title')} />
        <Text color="muted">{t('account.signIn.intro')}</Text>
      </Stack>
      <ContactField
        form={form}
        name="contact"
        label={onlyChannel && t(`account.signIn.${onlyChannel}`)}
        phoneOnly={onlyChannel === 'phone'}
        autoComplete="username"
        submits
      />
      <RoleField form={form} />
      <SubmitButton form={form} submitLabel={t('account.signIn.sendCode')} />
      <SampleAccounts />
      <Inline wrap>
        <Button grow kind="quiet" label={t('permissions.privacyPolicy')} onPress={openPrivacyPolicy} />
        <LanguagePicker>
          {({ title, name, open }) => (
            <Button
              grow
              kind="quiet"
              icon="language"
              label={name}
              spokenLabel={`${title}: ${name}`}
              onPress={open}
            />
          )}
        </LanguagePicker>
      </Inline>
    </>
  );
}

function CodeStep({
  applicant,
  sentTo,
  onBack,
}: {
  applicant: Applicant;
  sentTo: string;
  onBack: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm<{ code: string }>({
    defaults: { code: '' },
    onSubmit: ({ code }) => signIn({ ...applicant, code }),
  });
  const resend = (): Promise<void> =>
    requestCode({ contact: applicant.contact, country: applicant.country }).then(
      () => toast(t('account.signIn.resent')),
      toastError,
    );
  return (
    <>
      <Heading text={t('account.signIn.enterCode')} />
      <CodeField form={form} sentTo={sentTo} />
      <SubmitButton form={form} submitLabel={t('account.signIn.title')} />
      <Stack gap="none">
        <Button kind="quiet" label={t('account.signIn.resend')} onPress={resend} />
        <Button kind="quiet" label={t('account.signIn.changeContact')} onPress={onBack} />
      </Stack>
    </>
  );
}

function Welcome({ isWide }: { isWide: boolean }): ReactNode {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  return (
    <View style={[styles.welcome, isWide && styles.welcomeWide, { backgroundColor: gradients.summary[0] }]}>
      <Gradient kind="summary" radius={corner.card} />
      <Inline gap="md">
        <BrandMark size={44} />
        <Text variant="heading" color="onFill">
          {t('common.appName')}
        </Text>
      </Inline>
      <Text variant={isWide ? 'figure' : 'title'} color="onFill" style={styles.tagline}>
        {t('account.signIn.tagline')}
      </Text>
    </View>
  );
}

export function SignInScreen(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [{ applicant, sentTo }, setStep] = useState<{ applicant?: Applicant; sentTo?: string }>({});
  return (
    <View
      role="main"
      style={[
        styles.screen,
        { backgroundColor: colors.page, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {isWide && <Welcome isWide />}
      <FieldScroller
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.form, isWide && styles.formWide]}
      >
        {!isWide && <Welcome isWide={false} />}
        <WayAround />
        {applicant && sentTo ? (
          <CodeStep applicant={applicant} sentTo={sentTo} onBack={() => setStep({ applicant })} />
        ) : (
          <ContactStep before={applicant} onSent={(who, to) => setStep({ applicant: who, sentTo: to })} />
        )}
      </FieldScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  form: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: space.lg, gap: space.lg },
  formWide: { flexGrow: 1, justifyContent: 'center' },
  welcome: { borderRadius: corner.card, padding: space.xl, gap: space.xl },
  welcomeWide: { width: '44%', margin: space.lg, padding: 40, justifyContent: 'space-between' },
  tagline: { maxWidth: 420 },
});
