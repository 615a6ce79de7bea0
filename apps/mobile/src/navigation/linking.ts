import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import type { Viewer } from '../session';
import { LINK_PREFIX, startingAddress } from './address';
import { ROUTES } from './routes';
import { tabsFor } from './tabs';
import type { ScreenName } from './types';

type Standing = Pick<Viewer, 'role' | 'facility'>;

/** The screens that open above this viewer's tabs. */
export function stackedScreensFor(viewer: Standing): ScreenName[] {
  const tabs: string[] = tabsFor(viewer);
  const isStaff = viewer.facility !== undefined;
  const offered = { anyone: true, staff: isStaff, operator: isStaff && viewer.role === 'operator' };
  return (Object.keys(ROUTES) as ScreenName[]).filter(
    (name) => offered[ROUTES[name].audience] && !tabs.includes(name),
  );
}

const pathsOf = (names: ScreenName[]): Record<string, string> =>
  Object.fromEntries(names.map((name) => [name, ROUTES[name].path]));

/** An address that this viewer has no screen for opens their home. */
export function linkingFor(viewer: Standing): LinkingOptions<ParamListBase> {
  const tabs: object = { screens: pathsOf(tabsFor(viewer)) };
  return {
    prefixes: [LINK_PREFIX],
    getInitialURL: startingAddress,
    // A screen opened from its address gets the tab that the address starts with beneath it, for Back.
    getStateFromPath: (path, config) => {
      const state = getStateFromPath(path, config);
      const [, area] = path.split(/[/?]/).filter(Boolean);
      const tab = tabsFor(viewer).find((name) => ROUTES[name].path === area);
      if (!state || !tab || state.routes.length < 2) return state;
      return {
        ...state,
        routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, ...state.routes.slice(1)],
      };
    },
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: { Tabs: tabs, ...pathsOf(stackedScreensFor(viewer)) },
    },
  };
}
