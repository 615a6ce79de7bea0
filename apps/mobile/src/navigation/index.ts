export type { ScreenProps } from './types';
export { useNav, type Nav } from './useNav';
export { useOpenParams } from './useOpenParams';
export { useBackWhenSaved } from './useBackWhenSaved';
export { useAskToSignIn } from './askToSignIn';
