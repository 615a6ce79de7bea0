// Our colours and type as a Material 3 theme, which the parts that are built on Paper read.
import { Platform } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './palette';

const DISPLAY = 'Poppins_700Bold';
const HEADING = 'Montserrat_600SemiBold';
const BODY = 'Outfit_400Regular';

/** On the web, once Korean is chosen. None of the three above has Hangul. */
export const HANGUL = { regular: 'Pretendard_400Regular', bold: 'Pretendard_600SemiBold' };

const type = (family: string, fontSize: number, lineHeight: number) =>
  ({
    // Phones fall back to the system font for scripts that a family lacks; a browser has to be told.
    fontFamily:
      Platform.OS === 'web'
        ? `${family}, ${family === BODY ? HANGUL.regular : HANGUL.bold}, system-ui, sans-serif`
        : family,
    fontSize,
    lineHeight,
    // Each family is one weight already.
    fontWeight: '400',
    letterSpacing: 0,
  }) as const;

export const fonts = configureFonts({
  config: {
    displaySmall: type(DISPLAY, 34, 44),
    headlineSmall: type(DISPLAY, 24, 32),
    titleLarge: type(HEADING, 18, 24),
    titleMedium: type(HEADING, 15, 21),
    labelLarge: type(HEADING, 13, 18),
    labelMedium: type(BODY, 12, 16),
    labelSmall: type(HEADING, 11, 16),
    // Fields. Safari zooms in on one that is set smaller than 16.
    bodyLarge: type(BODY, 16, 22),
    bodyMedium: type(BODY, 15, 22),
    bodySmall: type(BODY, 13, 19),
  },
});

export const PAPER_VARIANTS = {
  figure: 'displaySmall',
  title: 'headlineSmall',
  heading: 'titleLarge',
  subheading: 'titleMedium',
  label: 'labelLarge',
  tag: 'labelSmall',
  body: 'bodyMedium',
  small: 'bodySmall',
  caption: 'labelMedium',
} as const;
export type TextVariant = keyof typeof PAPER_VARIANTS;

export function paperThemeOf({ scheme, colors }: Theme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.sunken,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger,
    },
  };
}
