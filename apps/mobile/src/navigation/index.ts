export type { ScreenProps } from './types';
export { useNav, type Nav } from './useNav';
