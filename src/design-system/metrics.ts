export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = {
  screenPadding: 16,
  touchTarget: 44,
  input: 48,
  button: 52,
  header: 56,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  raised: '0 1px 3px rgba(14, 31, 26, 0.14)',
  floating: '0 4px 14px rgba(14, 31, 26, 0.18)',
  bar: '0 -4px 12px rgba(14, 31, 26, 0.05)',
} as const;

export const durationsMs = { short: 160, medium: 240 } as const;
