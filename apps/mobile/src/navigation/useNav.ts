import {
  CommonActions,
  NavigationContainerRefContext,
  NavigationContext,
  StackActions,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { ViewerContext } from '../session';
import { tabsFor } from './tabs';
import type { ScreenName, ScreenParams } from './types';

type Target = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

export interface Nav {
  /** Opens a screen, whether or not it is one of this role's tabs. */
  go(...target: Target): void;
  /** Opens a screen in place of this one, so that Back skips it. */
  replace(...target: Target): void;
  /** Opens a screen with only the tabs beneath it: the end of a flow of several screens. */
  finishAt(...target: Target): void;
  back(): void;
  /** Changes this screen's parameters, and so its address. */
  setParams(params: Record<string, string | undefined>): void;
}

/** Works in a screen, and anywhere else inside the navigation container. */
export function useNav(): Nav {
  const screen = useContext(NavigationContext);
  const root = useContext(NavigationContainerRefContext);
  const viewer = useContext(ViewerContext);
  const tabNames = viewer ? tabsFor(viewer).join() : '';

  return useMemo(() => {
    const navigation = screen ?? root;
    const isTab = (name: string): boolean => tabNames.split(',').includes(name);
    const isCovered = (): boolean => (root?.getRootState()?.index ?? 0) > 0;
    const go: Nav['go'] = (...[name, params]) =>
      navigation?.dispatch(
        isTab(name)
          ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
          : CommonActions.navigate(name, params),
      );
    return {
      go,
      replace: (...target) =>
        isTab(target[0]) || !isCovered()
          ? go(...target)
          : navigation?.dispatch(StackActions.replace(target[0], target[1])),
      finishAt: (...target) => {
        if (isTab(target[0])) return go(...target);
        const tabs = root?.getRootState()?.routes[0];
        root?.dispatch(
          CommonActions.reset({ index: 1, routes: [tabs, { name: target[0], params: target[1] }] as never }),
        );
      },
      back: () => navigation?.canGoBack() && navigation.goBack(),
      setParams: (params) => navigation?.dispatch(CommonActions.setParams(params)),
    };
  }, [screen, root, tabNames]);
}
