import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { isAtFrontDesk, type Viewer } from '../session';
import { LINK_PREFIX, startingAddress } from './address';
import { ancestorsOf } from './ancestors';
import { ROUTES } from './routes';
import { tabsFor } from './tabs';
import type { ScreenName } from './types';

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
  return (Object.keys(ROUTES) as ScreenName[]).filter(
    (name) => offered[ROUTES[name].audience] && !tabs.includes(name),
  );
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
    getStateFromPath: (path, config) => withAncestors(getStateFromPath(path, config), viewer),
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: { Tabs: tabs, ...pathsOf(stackedScreensFor(viewer)) },
    },
  };
}
