import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Gap = keyof typeof space;

export const corner = { control: 12, panel: 16, row: 20, card: 24, round: 999 } as const;

export const size = {
  touch: 44,
  field: 48,
  tabBar: 72,
  rail: 104,
  /** From this window width the tabs move to the side and panes sit side by side. */
  wide: 900,
  column: 720,
  wideColumn: 1200,
} as const;

// Phones fall back to the system font for scripts that a family lacks; a browser has to be told.
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const font = {
  display: family('Poppins_700Bold'),
  heading: family('Montserrat_600SemiBold'),
  body: family('Outfit_400Regular'),
} as const;

export const textStyles = {
  figure: { fontFamily: font.display, fontSize: 34, lineHeight: 44 },
  title: { fontFamily: font.display, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: font.heading, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: font.heading, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: font.heading, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: font.heading, fontSize: 11, lineHeight: 16 },
  body: { fontFamily: font.body, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: font.body, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: font.body, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;
