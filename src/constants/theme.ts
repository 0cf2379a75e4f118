import type { Category } from '../domain/rules/ruleKeys';

const lightCategoryColors: Record<Category, string> = {
  corporate: '#1F3A89',
  consumption: '#7A3EB1',
  withholding: '#0B7285',
  resident: '#8A5A2B',
  social: '#17794D',
  labour: '#B4480B',
  annual: '#B0306B',
};

export const lightColors = {
  header: '#1F3A89',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C4D4FF',
  headerTrack: '#4A60A2',
  primary: '#1F3A89',
  onPrimary: '#FFFFFF',
  accent: '#F1C74B',
  accentLight: '#F9E5A6',
  onAccent: '#0E172B',
  background: '#F6F7FB',
  surface: '#FFFFFF',
  tint: '#E6ECFD',
  tintBorder: '#C4D4FF',
  border: '#E3EAF2',
  text: '#0E172B',
  textSecondary: '#5B6475',
  danger: '#C81E1E',
  dangerBackground: '#FDECEC',
  warning: '#7A5600',
  warningBackground: '#FCF3D6',
  success: '#17794D',
  successBackground: '#E3F5EC',
  saturday: '#1559C4',
  switchTrack: '#868FA3',
  toast: '#0E172B',
  onToast: '#FFFFFF',
  toastSuccess: '#5FD39B',
  toastDanger: '#FF8F8F',
  backdrop: 'rgba(11, 16, 32, 0.55)',
  ...lightCategoryColors,
};

export type Colors = typeof lightColors;

export type ColorName = keyof Colors;

export const darkColors: Colors = {
  header: '#172A63',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C4D4FF',
  headerTrack: '#435384',
  primary: '#A9BDFF',
  onPrimary: '#0B1020',
  accent: '#F1C74B',
  accentLight: '#F9E5A6',
  onAccent: '#0E172B',
  background: '#0B1020',
  surface: '#151C30',
  tint: '#1C2747',
  tintBorder: '#2E3D6B',
  border: '#27304A',
  text: '#EEF1F8',
  textSecondary: '#A3ACC0',
  danger: '#FF8F8F',
  dangerBackground: '#3D1C22',
  warning: '#F1C74B',
  warningBackground: '#382F12',
  success: '#5FD39B',
  successBackground: '#12321F',
  saturday: '#8DB8FF',
  switchTrack: '#66708A',
  toast: '#2E3D6B',
  onToast: '#FFFFFF',
  toastSuccess: '#5FD39B',
  toastDanger: '#FF8F8F',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  corporate: '#A9BDFF',
  consumption: '#CFA6F5',
  withholding: '#6BD0E2',
  resident: '#DDB48A',
  social: '#5FD39B',
  labour: '#FFA973',
  annual: '#F79AC4',
};

/** Each name is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const fontFamilies = {
  regular: 'NotoSansJP-Regular',
  bold: 'NotoSansJP-Bold',
};

export const textSizes = {
  figure: { fontSize: 28, lineHeight: 38 },
  title: { fontSize: 20, lineHeight: 28 },
  bar: { fontSize: 17, lineHeight: 24 },
  row: { fontSize: 15, lineHeight: 22 },
  body: { fontSize: 14, lineHeight: 21 },
  secondary: { fontSize: 12, lineHeight: 18 },
  tab: { fontSize: 11, lineHeight: 16 },
};

/** Compact text stops growing here, so that the content keeps its room at 200%. */
export const MAX_COMPACT_FONT_SCALE = 1.4;

export const GUTTER = 16;
export const RADIUS = 8;
export const SHEET_RADIUS = 16;
export const MIN_TARGET_SIZE = 44;
