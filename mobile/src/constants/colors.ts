export const lightColors = {
  canvas: '#F0F2EC',
  panel: '#FFFFFF',
  field: '#F3F5F0',
  raised: '#FFFFFF',
  border: '#E3E7DE',
  controlBorder: '#8A9486',
  text: '#182017',
  textSecondary: '#5B6658',
  primary: '#22772E',
  onPrimary: '#FFFFFF',
  successBackground: '#E5F3E2',
  successText: '#1C6526',
  accent: '#FF6B00',
  onAccent: '#182017',
  accentBackground: '#FFF0E4',
  accentText: '#A84200',
  warningBackground: '#FFF3D1',
  warningText: '#755000',
  dangerBackground: '#FDEBE9',
  dangerText: '#B8231F',
  brand: '#17532A',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#D3EBCB',
  backdrop: '#000000',
  // A scanner needs dark modules on a light ground in both themes.
  qrBackground: '#FFFFFF',
  qrForeground: '#182017',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  canvas: '#0D110D',
  panel: '#1A201A',
  field: '#252D24',
  raised: '#3A4538',
  border: '#2E372D',
  controlBorder: '#75816F',
  text: '#F0F4ED',
  textSecondary: '#A5B1A1',
  primary: '#6CCB72',
  onPrimary: '#0B220D',
  successBackground: '#1E3820',
  successText: '#93DE97',
  accent: '#FF8A33',
  accentBackground: '#3C2512',
  accentText: '#FFB27A',
  warningBackground: '#3A2F0E',
  warningText: '#F5CF6B',
  dangerBackground: '#401C1A',
  dangerText: '#FF9C96',
};

/** Background and text pairs for badges, banners and icon circles. */
export const tones = {
  neutral: { background: 'field', text: 'textSecondary' },
  success: { background: 'successBackground', text: 'successText' },
  accent: { background: 'accentBackground', text: 'accentText' },
  warning: { background: 'warningBackground', text: 'warningText' },
  danger: { background: 'dangerBackground', text: 'dangerText' },
  primary: { background: 'primary', text: 'onPrimary' },
} as const satisfies Record<string, { background: ColorName; text: ColorName }>;

export type Tone = keyof typeof tones;
