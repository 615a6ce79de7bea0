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
