export const typography = {
  display: { fontSize: 36, lineHeight: 44, fontWeight: 800 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: 800 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: 800 },
  price: { fontSize: 17, lineHeight: 22, fontWeight: 800 },
  large: { fontSize: 16, lineHeight: 22, fontWeight: 500 },
  largeBold: { fontSize: 16, lineHeight: 22, fontWeight: 700 },
  body: { fontSize: 14, lineHeight: 20, fontWeight: 500 },
  bodyBold: { fontSize: 14, lineHeight: 20, fontWeight: 700 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: 700 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: 500 },
  captionBold: { fontSize: 12, lineHeight: 16, fontWeight: 700 },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: 700 },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.6;
