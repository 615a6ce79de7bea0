import {
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { use, type Context, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { ViewerContext } from '../../session';
import { PlacementContext } from '../page/frame';

const HANDED_OVER = [
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
  ViewerContext,
  PlacementContext,
] as Context<unknown>[];

/** Paper's portal draws its content beside the navigator, so each context that is provided inside that is handed over. */
export function AppPortal({ children }: { children: ReactNode }): ReactNode {
  let content = children;
  for (const Provider of HANDED_OVER) content = <Provider value={use(Provider)}>{content}</Provider>;
  return <Portal>{content}</Portal>;
}
