import { createContext } from 'react';

/** Where the navigator has put a screen. */
export interface Placement {
  onBack?: () => void;
  /** The height that the floating tab bar covers. */
  tabBarRoom?: number;
  /** Inside a pane of a `TwoPane`, which has already dealt with the screen's edges. */
  inPane?: boolean;
}

export const PlacementContext = createContext<Placement>({});
