import type { ComponentType } from 'react';

/** Every screen's name and parameters. Each area adds its own, in `screens/<Area>/routes.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams;

/** Parameters come from the address, so they are all strings. */
export type ScreenProps<Name extends ScreenName> = ScreenParams[Name] extends undefined
  ? object
  : NonNullable<ScreenParams[Name]>;

export interface ScreenRoute<Name extends ScreenName> {
  /** Under `/app/`. A parameter that the path does not name goes in the query string. */
  path: string;
  /** Gets the parameters as its props. */
  component: ComponentType<ScreenProps<Name>>;
  /** Who is offered the screen. `staff` and `operator` screens can count on `useFacility()`. */
  audience: 'anyone' | 'staff' | 'operator' | 'administrator';
  /** Opens a `staff` or `operator` screen to the front desk, which is otherwise told that it is not theirs. */
  frontDesk?: true;
  /** Opens an `anyone` screen to a guest, who is otherwise asked to sign in there. */
  guest?: true;
  /**
   * What Back opens when the screen was reached by its address: the first of these that the viewer has.
   * By default, the screen with the longest path that this one's starts with.
   */
  parents?: ScreenName[];
  /** Query parameters that it takes from a screen which it is the parent of. */
  inherits?: string[];
  /** For a tab: whether it shows the attention dot. */
  useAttention?: () => boolean;
}

export type AreaRoutes = { [Name in ScreenName]?: ScreenRoute<Name> };
