export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 10, button: 12, card: 14, sheet: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 48, contentMaxWidth: 680 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  floating: '0 4px 14px rgba(2, 6, 23, 0.28)',
  raised: '0 1px 3px rgba(2, 6, 23, 0.18)',
} as const;
