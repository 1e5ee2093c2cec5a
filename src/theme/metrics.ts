export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 7, control: 14, card: 18, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 50,
  maxContentWidth: 640,
  /** How far the scan button rises above the tab bar. */
  tabBarOverhang: 22,
} as const;
