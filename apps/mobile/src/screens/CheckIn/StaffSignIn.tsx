import { MINUTE } from '@facility/domain/calendar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Button, Stack } from '../../components';
import { space } from '../../theme';
import { SignInScreen } from '../Account/SignInScreen';

const PATIENCE = 3 * MINUTE;

/** The kiosk stays a kiosk until a sign-in succeeds, so a curious tap cannot close the front desk. */
export function StaffSignIn({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timer = setTimeout(onBack, PATIENCE);
    return () => clearTimeout(timer);
  }, [onBack]);
  return (
    <Stack grow gap="none">
      <SignInScreen />
      <Stack style={{ padding: space.md, paddingBottom: insets.bottom + space.md }}>
        <Banner
          icon="kiosk"
          message={t('checkIn.kiosk.leaving')}
          action={<Button compact kind="quiet" label={t('checkIn.kiosk.back')} onPress={onBack} />}
        />
      </Stack>
    </Stack>
  );
}
