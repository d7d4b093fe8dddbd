export const lightColors = {
  primary: '#07519C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8F1FB',
  background: '#F5FAFE',
  surface: '#FFFFFF',
  outline: '#DFE8F3',
  /** Borders that identify a control and need a 3:1 contrast. */
  outlineStrong: '#7C8CA1',
  text: '#0B2B45',
  textBody: '#41546E',
  textMuted: '#5B6B80',
  neutralContainer: '#EEF2F7',
  danger: '#B42318',
  dangerContainer: '#FEECEA',
  warning: '#8A4B00',
  warningContainer: '#FFF1D6',
  success: '#0B6B4F',
  successContainer: '#E3F5EE',
  /** The fill of emergency and deletion buttons, under `onBrand` text. */
  emergency: '#B42318',
  /** Text on the brand and emergency gradients. */
  onBrand: '#FFFFFF',
  onBrandMuted: '#DCE9F8',
  primaryDark: '#021C36',
  backdrop: 'rgba(2, 28, 54, 0.55)',
  ripple: 'rgba(110, 150, 195, 0.24)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#8FC2F7',
  onPrimary: '#021C36',
  primaryContainer: '#15365A',
  background: '#06172A',
  surface: '#0E243C',
  outline: '#213D5C',
  outlineStrong: '#6F87A3',
  text: '#EEF5FC',
  textBody: '#C5D4E6',
  textMuted: '#A3B5CA',
  neutralContainer: '#1A3049',
  danger: '#FFA69E',
  dangerContainer: '#4A1A18',
  warning: '#F8CD88',
  warningContainer: '#3F2C0D',
  success: '#84DDBD',
  successContainer: '#0E3A2E',
  emergency: '#C62D21',
  backdrop: 'rgba(0, 6, 14, 0.72)',
};

export const gradients = {
  brand: ['#021C36', '#07519C'],
  brandReversed: ['#07519C', '#021C36'],
  tile: ['#0A5CB0', '#04305E'],
  emergency: ['#C8302A', '#961B12'],
} as const;

/** For illustrations only. */
export const artworkColors = {
  sun: '#F6B24A',
  farHill: '#8FB9E6',
  hill: '#2B76C2',
  nearHill: '#07519C',
  ground: '#04305E',
};

export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; container: ColorName }> = {
  primary: { foreground: 'primary', container: 'primaryContainer' },
  neutral: { foreground: 'textBody', container: 'neutralContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  danger: { foreground: 'danger', container: 'dangerContainer' },
};
