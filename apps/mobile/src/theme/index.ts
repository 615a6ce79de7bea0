export { blend, type Theme, type Tone } from './palette';
export { fonts, PAPER_VARIANTS, type TextVariant } from './paper';
export { useTheme } from './Themed';
export { corner, size, space, type Gap } from './tokens';
export { useIsWide } from './useIsWide';
export type { IconName } from './icons';
