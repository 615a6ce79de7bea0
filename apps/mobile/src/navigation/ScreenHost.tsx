import { useIsFocused } from '@react-navigation/native';
import { useContext, useMemo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Empty, Page } from '../components';
import { CrashGuard } from '../components/CrashGuard';
import { PlacementContext } from '../components/page/frame';
import { useShown } from '../locales/shown';
import { ViewerContext } from '../session';
import { size, useIsWide } from '../theme';
import { isKeptFromDesk } from './linking';
import { NotForDesk } from './NotForDesk';
import { ROUTES } from './routes';
import { useTabBarGap } from './TabBar';
import type { ScreenName } from './types';
import { useNav } from './useNav';

/** A screen that fails to draw leaves Back and the tabs working. */
function Crashed({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('common.appName')}>
      <Empty
        icon="warning"
        tone="warning"
        title={t('common.unexpected')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Page>
  );
}

/** On the web a covered screen would otherwise still take the keyboard's focus. */
export function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, isCovered && ({ visibility: 'hidden' } as object)]}>{children}</View>;
}

interface ScreenHostProps {
  route: { name: string; params?: object };
  place: 'tab' | 'stack' | 'alone';
}

/** Gives a screen its parameters as props, and tells its `Page` where it stands. */
export function ScreenHost({ route, place }: ScreenHostProps): ReactNode {
  const name = route.name as ScreenName;
  const viewer = useContext(ViewerContext);
  const Screen =
    viewer && isKeptFromDesk(name, viewer) ? NotForDesk : (ROUTES[name].component as ComponentType<object>);
  const { back } = useNav();
  // Draws the whole screen again in a new language, parts that use no hook for their words included.
  useShown();
  const isWide = useIsWide();
  const tabBarRoom = size.tabBar + useTabBarGap();
  const placement = useMemo(
    () =>
      place === 'stack'
        ? { onBack: back }
        : { tabBarRoom: place === 'tab' && !isWide ? tabBarRoom : undefined },
    [place, back, isWide, tabBarRoom],
  );
  return (
    <HiddenWhenCovered>
      <PlacementContext value={placement}>
        <CrashGuard fallback={(retry) => <Crashed onRetry={retry} />}>
          <Screen {...route.params} />
        </CrashGuard>
      </PlacementContext>
    </HiddenWhenCovered>
  );
}
