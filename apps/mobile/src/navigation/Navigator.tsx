import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  CommonActions,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  getPathFromState,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerProps,
  type NavigationHelpers,
  type ParamListBase,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../locales';
import { SignInScreen } from '../screens/Account/SignInScreen';
import { useViewer } from '../session';
import { useIsWide, useTheme } from '../theme';
import { rememberAddress } from './address';
import { ALL_SCREENS, GUEST_LINKING, isOpenToGuest, linkingFor, stackedScreensFor } from './linking';
import { HiddenWhenCovered, ScreenHost } from './ScreenHost';
import { FloatingTabs, SideRail } from './TabBar';
import { tabsFor } from './tabs';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

// Without `flex` a card grows to its content on the web, and pinned footers scroll away.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

function Container(
  props: NavigationContainerProps &
    Pick<ComponentProps<typeof NavigationContainer<ParamListBase>>, 'linking'>,
): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const root = useNavigationContainerRef<ParamListBase>();
  // On arrival too: a link is handed over only once, and must outlast a sign-in.
  function remember(): void {
    const state = root.getRootState();
    if (state && props.linking) rememberAddress(getPathFromState(state, props.linking.config));
  }
  return (
    <NavigationContainer
      {...props}
      ref={root}
      onReady={remember}
      onStateChange={remember}
      documentTitle={{ formatter: (options) => joinFacts([options?.title, t('common.appName')]) }}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
      }}
    />
  );
}

function TabScreens(): ReactNode {
  const tabs = tabsFor(useViewer());
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        !isWide && (
          <FloatingTabs
            tabs={tabs}
            active={state.routes[state.index]?.name}
            onOpen={(tab) => navigation.navigate(tab, undefined, { merge: true })}
          />
        )
      }
    >
      {tabs.map((name) => (
        <Tabs.Screen key={name} name={name}>
          {({ route }) => <ScreenHost route={route} place="tab" />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

interface RailLayoutProps {
  state: { routes: Parameters<typeof getFocusedRouteNameFromRoute>[0][] };
  navigation: Pick<NavigationHelpers<ParamListBase>, 'dispatch'>;
  above: ReactNode;
  children: ReactNode;
}

/** The rail stands beside the whole stack, so that it stays while a detail screen is open. */
function RailLayout({ state, navigation, above, children }: RailLayoutProps): ReactNode {
  const tabs = tabsFor(useViewer());
  return (
    <View style={styles.beside}>
      {useIsWide() && (
        <SideRail
          tabs={tabs}
          active={getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? tabs[0]}
          onOpen={(screen) =>
            navigation.dispatch(CommonActions.navigate('Tabs', { screen, merge: true }, { pop: true }))
          }
        />
      )}
      <View style={styles.fill}>
        {above}
        {children}
      </View>
    </View>
  );
}

/** Mounted anew for each role and facility. `children` stand above every screen, and can navigate. */
export function Navigator({ children }: { children?: ReactNode }): ReactNode {
  const viewer = useViewer();
  const [linking] = useState(() => linkingFor(viewer));
  return (
    <Container linking={linking}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        layout={(layout) => <RailLayout {...layout} above={children} />}
      >
        <Stack.Screen name="Tabs" component={TabScreens} />
        {stackedScreensFor(viewer).map((name) => (
          <Stack.Screen key={name} name={name}>
            {({ route }) => <ScreenHost route={route} place="stack" />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </Container>
  );
}

/** A screen that needs an account shows sign-in at its own address, and so opens once that is done. */
export function GuestNavigator(): ReactNode {
  return (
    <Container linking={GUEST_LINKING}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {['SignIn', ...ALL_SCREENS].map((name) => (
          <Stack.Screen key={name} name={name}>
            {({ route }) =>
              isOpenToGuest(route) ? (
                <ScreenHost route={route} place={name === 'Discover' ? 'alone' : 'stack'} />
              ) : (
                <HiddenWhenCovered>
                  <SignInScreen />
                </HiddenWhenCovered>
              )
            }
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </Container>
  );
}

/** One screen and no addresses, so that there is nowhere else to go. */
export function KioskNavigator(): ReactNode {
  return (
    <Container>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Kiosk">{({ route }) => <ScreenHost route={route} place="alone" />}</Stack.Screen>
      </Stack.Navigator>
    </Container>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
});
