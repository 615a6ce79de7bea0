export { blend, type Theme, type Tone } from './palette';
export { useTheme } from './Themed';
export { corner, font, size, space, textStyles, type Gap, type TextVariant } from './tokens';
export { useIsWide } from './useIsWide';
export type { IconName } from './icons';
