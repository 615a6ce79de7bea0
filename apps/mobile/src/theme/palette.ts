import type { ClassColour } from '@facility/domain/vocabulary';

export const ACCENTS = ['violet', 'teal', 'rose', 'blue'] as const;
export type Accent = (typeof ACCENTS)[number];
export type Scheme = 'light' | 'dark';
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export interface Theme {
  scheme: Scheme;
  colors: {
    page: string;
    card: string;
    /** Tracks, pressed rows and other quiet fills. */
    sunken: string;
    border: string;
    /** The edge of a field or switch: 3:1 against the page. */
    outline: string;
    text: string;
    muted: string;
    /** The accent as text or an icon. */
    accent: string;
    /** The accent as a ground for `onFill`. */
    fill: string;
    onFill: string;
    success: string;
    warning: string;
    danger: string;
    star: string;
    /** The dot on something that needs attention. */
    attention: string;
    scrim: string;
    glass: string;
  };
  tones: Record<Tone, { text: string; ground: string }>;
  gradients: Record<'action' | 'summary' | 'tab', readonly [string, string]>;
  classColours: Record<ClassColour, string>;
  shadow: string;
}

const NEUTRALS = {
  light: {
    page: '#F6F5FA',
    card: '#FFFFFF',
    sunken: '#EDEBF3',
    border: '#E0DCEA',
    outline: '#8E879F',
    text: '#1D1928',
    muted: '#615A73',
    success: '#1B6E3A',
    warning: '#964800',
    danger: '#B92323',
    star: '#C77700',
    attention: '#E25E00',
    scrim: '#1D192866',
    glass: '#FFFFFFD9',
  },
  dark: {
    page: '#111018',
    card: '#1A1724',
    sunken: '#262233',
    border: '#332D42',
    outline: '#6E6787',
    text: '#F6F4FC',
    muted: '#A9A3C0',
    success: '#6BD68A',
    warning: '#FFAB57',
    danger: '#FF8585',
    star: '#FFC24D',
    attention: '#FF9433',
    scrim: '#05040A99',
    glass: '#1F1B2BD9',
  },
};

const ACCENT_SHADES = {
  violet: { fill: '#7C3AED', partner: '#BE2A78', deep: '#2E1470', light: '#6528D0', dark: '#B9A0FF' },
  teal: { fill: '#0B7A85', partner: '#2A5BD0', deep: '#0A3446', light: '#08666F', dark: '#6FDCD6' },
  rose: { fill: '#C81E63', partner: '#BC4B0B', deep: '#54103C', light: '#AE1554', dark: '#FF9CC0' },
  blue: { fill: '#2460E6', partner: '#7434DB', deep: '#14226B', light: '#1B4CC4', dark: '#94BDFF' },
};

const CLASS_SHADES: Record<Scheme, Record<ClassColour, string>> = {
  light: {
    violet: '#7C3AED',
    teal: '#0D8C88',
    pink: '#D62C80',
    blue: '#2468E8',
    amber: '#BD7200',
    green: '#2B8F3F',
    red: '#D63333',
    slate: '#64708A',
  },
  dark: {
    violet: '#A784FF',
    teal: '#3CCFC4',
    pink: '#FF74B4',
    blue: '#66A5FF',
    amber: '#FFBB45',
    green: '#66D17F',
    red: '#FF7070',
    slate: '#9AA6BF',
  },
};

export const channelsOf = (hex: string): number[] =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

/** An opaque mix, so that the contrast of text on it does not depend on what lies beneath. */
export function blend(colour: string, ground: string, share: number): string {
  const base = channelsOf(ground);
  const mixed = channelsOf(colour).map((value, index) =>
    Math.round(value * share + (base[index] ?? 0) * (1 - share)),
  );
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export function buildTheme(scheme: Scheme, accent: Accent): Theme {
  const neutrals = NEUTRALS[scheme];
  const shades = ACCENT_SHADES[accent];
  // Grounds are tinted by the bright shade in both schemes: a dark shade thinned with white turns muddy.
  const tone = (name: 'success' | 'warning' | 'danger') => ({
    text: neutrals[name],
    ground: blend(NEUTRALS.dark[name], neutrals.card, scheme === 'dark' ? 0.16 : 0.2),
  });
  const wash = (colour: string) => blend(colour, neutrals.card, scheme === 'dark' ? 0.3 : 0.18);
  return {
    scheme,
    colors: { ...neutrals, accent: shades[scheme], fill: shades.fill, onFill: '#FFFFFF' },
    tones: {
      neutral: { text: neutrals.muted, ground: neutrals.sunken },
      accent: {
        text: shades[scheme],
        ground: blend(shades.fill, neutrals.card, scheme === 'dark' ? 0.24 : 0.1),
      },
      success: tone('success'),
      warning: tone('warning'),
      danger: tone('danger'),
    },
    gradients: {
      action: [shades.fill, shades.partner],
      summary: [blend(shades.fill, shades.deep, scheme === 'dark' ? 0.7 : 1), shades.deep],
      tab: [wash(shades.fill), wash(shades.partner)],
    },
    classColours: CLASS_SHADES[scheme],
    shadow: scheme === 'dark' ? '0 8px 24px rgba(0, 0, 0, 0.45)' : '0 8px 24px rgba(20, 18, 28, 0.12)',
  };
}
