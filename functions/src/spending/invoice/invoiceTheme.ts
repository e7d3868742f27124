import type { TextStyle } from './textLayout';

// Lengths are in points, on A4.
export const PAGE = { width: 595.28, height: 841.89, top: 44, bottom: 776, footerTop: 796 };
export const LEFT = 44;
export const RIGHT = PAGE.width - LEFT;
export const CONTENT_WIDTH = RIGHT - LEFT;
export const INSET = 12;
export const CORNER_RADIUS = 10;
export const SECTION_GAP = 18;

export const COLORS = {
  text: '#182017',
  textSecondary: '#5B6658',
  field: '#F3F5F0',
  border: '#E3E7DE',
  brand: '#17532A',
  onBrand: '#FFFFFF',
  accent: '#FF8A33',
  accentText: '#A84200',
  successBackground: '#E5F3E2',
  successText: '#1C6526',
};

export const STYLES = {
  title: { size: 24, lineHeight: 30, weight: 'bold', color: COLORS.text },
  heading: { size: 13, lineHeight: 18, weight: 'bold', color: COLORS.text },
  body: { size: 9.5, lineHeight: 14, weight: 'regular', color: COLORS.text },
  bodyBold: { size: 9.5, lineHeight: 14, weight: 'bold', color: COLORS.text },
  secondary: { size: 9.5, lineHeight: 14, weight: 'regular', color: COLORS.textSecondary },
  caption: { size: 8, lineHeight: 14, weight: 'regular', color: COLORS.textSecondary },
  notice: { size: 8, lineHeight: 12, weight: 'regular', color: COLORS.accentText },
  tableHeader: { size: 8.5, lineHeight: 14, weight: 'bold', color: COLORS.onBrand },
} satisfies Record<string, TextStyle>;
