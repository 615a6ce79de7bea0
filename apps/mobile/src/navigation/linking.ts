import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { isAtFrontDesk, type Viewer } from '../session';
import { LINK_PREFIX, startingAddress } from './address';
import { ancestorsOf, type StackEntry } from './ancestors';
import { isSigningIn, withoutSigningIn } from './askToSignIn';
import { ROUTES } from './routes';
import { tabsFor } from './tabs';
import type { ScreenName } from './types';

export const ALL_SCREENS = Object.keys(ROUTES) as ScreenName[];

type Standing = Pick<Viewer, 'role' | 'facility'> & Partial<Pick<Viewer, 'profile'>>;

/** The screens that open above this viewer's tabs. */
export function stackedScreensFor(viewer: Standing): ScreenName[] {
  const tabs: string[] = tabsFor(viewer);
  const isStaff = viewer.facility !== undefined;
  const offered = {
    anyone: true,
    staff: isStaff,
    operator: isStaff && viewer.role === 'operator',
    administrator: viewer.profile?.isAdministrator,
  };
  return ALL_SCREENS.filter((name) => offered[ROUTES[name].audience] && !tabs.includes(name));
}

export function isKeptFromDesk(name: ScreenName, viewer: Standing): boolean {
  const { audience, frontDesk } = ROUTES[name];
  return isAtFrontDesk(viewer) && ['staff', 'operator'].includes(audience) && !frontDesk;
}

const pathsOf = (names: ScreenName[]): Record<string, string> =>
  Object.fromEntries(names.map((name) => [name, ROUTES[name].path]));

type LinkedState = ReturnType<typeof getStateFromPath>;

/** Puts beneath a screen that was opened by its address the screens that Back should lead through. */
function withAncestors(state: LinkedState, viewer: Standing): LinkedState {
  const opened = state?.routes[1];
  if (!opened) return state;
  const tabs = tabsFor(viewer);
  const offered = [...tabs, ...stackedScreensFor(viewer)].filter((name) => !isKeptFromDesk(name, viewer));
  const ancestors = ancestorsOf(opened, offered);
  const tabAt = ancestors.findLastIndex(({ name }) => tabs.some((tab) => tab === name));
  const tab = ancestors[tabAt] ?? { name: tabs[0] };
  const routes = [{ name: 'Tabs', state: { routes: [tab] } }, ...ancestors.slice(tabAt + 1), opened];
  return { index: routes.length - 1, routes };
}

/** An address that this viewer has no screen for opens their home. */
export function linkingFor(viewer: Standing): LinkingOptions<ParamListBase> {
  const tabs: object = { screens: pathsOf(tabsFor(viewer)) };
  return {
    prefixes: [LINK_PREFIX],
    getInitialURL: startingAddress,
    getStateFromPath: (path, config) =>
      withAncestors(getStateFromPath(withoutSigningIn(path), config), viewer),
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: { Tabs: tabs, ...pathsOf(stackedScreensFor(viewer)) },
    },
  };
}

const GUEST_SCREENS = ALL_SCREENS.filter((name) => ROUTES[name].guest);

export const isOpenToGuest = ({ name, params }: StackEntry): boolean =>
  GUEST_SCREENS.some((open) => open === name) && !isSigningIn(params);

/** Beneath a public screen, or a sign-in that one leads to, are the public screens on the way from Discover. */
function withGuestAncestors(state: LinkedState): LinkedState {
  const opened = state?.routes[0];
  if (!opened || opened.name === 'SignIn' || opened.name === 'Discover') return state;
  const ancestors = ancestorsOf(opened, GUEST_SCREENS);
  if (ancestors.length === 0 && !ROUTES[opened.name as ScreenName].guest) return state;
  if (isSigningIn(opened.params))
    ancestors.push({ name: opened.name, params: { ...opened.params, signIn: undefined } });
  const routes = [{ name: 'Discover' }, ...ancestors, opened];
  return { index: routes.length - 1, routes };
}

/** A guest has every address, so that none is lost on the way through sign-in. */
export const GUEST_LINKING: LinkingOptions<ParamListBase> = {
  prefixes: [LINK_PREFIX],
  getInitialURL: startingAddress,
  getStateFromPath: (path, config) => withGuestAncestors(getStateFromPath(path, config)),
  config: { path: 'app', screens: { SignIn: '', ...pathsOf(ALL_SCREENS) } },
};
