export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { panel: 28, picture: 20, option: 18, field: 16, thumbnail: 14, pill: 999 } as const;

export const sizes = { button: 54, field: 46, touchTarget: 44, control: 40 } as const;

export const iconSizes = { sm: 14, md: 18, lg: 22, xl: 26 } as const;

export const shadows = {
  floating: '0 2px 8px rgba(0, 0, 0, 0.14)',
  segment: '0 1px 3px rgba(0, 0, 0, 0.16)',
  footer: '0 -2px 12px rgba(0, 0, 0, 0.07)',
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const durationsMs = { transition: 200, highlight: 1200 } as const;
