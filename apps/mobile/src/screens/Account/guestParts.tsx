import { CommonActions, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Inline, Text } from '../../components';
import { useNav } from '../../navigation';

/** On the sign-in screen: back to what the guest was looking at, or on to Discover. */
export function WayAround(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { key } = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0]?.key === key);
  if (isFirst)
    return <Button icon="discover" label={t('guest.lookAround')} onPress={() => nav.go('Discover')} />;
  return (
    <Inline gap="xs">
      <IconButton icon="back" color="text" label={t('common.back')} onPress={nav.back} />
      <Text color="muted" style={{ flexShrink: 1 }}>
        {t('guest.signInToContinue')}
      </Text>
    </Inline>
  );
}

/** Leads to the home of whichever role is chosen. */
export function SignInButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      kind="quiet"
      label={t('account.signIn.title')}
      onPress={() => navigation.dispatch(CommonActions.navigate('SignIn', undefined, { pop: true }))}
    />
  );
}
