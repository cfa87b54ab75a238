const sharedColors = {
  primary: '#007AFF',
  primaryFill: '#0066DD',
  indigoFill: '#3A5FEE',
  orangeFill: '#FF9500',
  dangerFill: '#CF2318',
  successFill: '#00B85C',
  onFill: '#FFFFFF',
  onFillTint: 'rgba(0, 20, 80, 0.24)',
  onOrangeFill: '#331C00',
  banner: '#363D4E',
  transparent: 'transparent',
};

// A tone (blue, success, warning, danger, indigo, muted) is a text colour with a `…Tint` behind it.
const lightColors = {
  ...sharedColors,
  background: '#F9F9FF',
  card: '#FFFFFF',
  input: '#F6F7F9',
  text: '#363D4E',
  divider: '#E9EBF3',
  border: '#D5D9E6',
  track: '#E9EBF3',
  thumb: '#FFFFFF',
  backdrop: 'rgba(20, 23, 31, 0.5)',
  muted: '#626673',
  mutedTint: '#EEF0F6',
  blue: '#0066DD',
  blueTint: '#E8F5FF',
  success: '#0B7A43',
  successTint: '#E3F8EC',
  warning: '#A85400',
  warningTint: '#FFF3E0',
  danger: '#CF2318',
  dangerTint: '#FFF0F0',
  indigo: '#3A5FEE',
  indigoTint: '#ECEFFF',
};

const darkColors = {
  ...sharedColors,
  background: '#14171F',
  card: '#222734',
  input: '#2B3140',
  text: '#F2F4FA',
  divider: '#363D4E',
  border: '#5C657B',
  track: '#2B3140',
  thumb: '#454D61',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  muted: '#A3AABC',
  mutedTint: '#2B3140',
  blue: '#66AFFF',
  blueTint: '#16304F',
  success: '#4CD98F',
  successTint: '#143526',
  warning: '#FFB457',
  warningTint: '#3D2B10',
  danger: '#FF8079',
  dangerTint: '#441C1A',
  indigo: '#9DB0FF',
  indigoTint: '#232B57',
};

export const lightTheme = { isDark: false, colors: lightColors };
export const darkTheme = { isDark: true, colors: darkColors };

export const gradients = {
  blue: ['#0070F5', '#0055FF'],
  green: ['#0B8749', '#0B7040'],
  indigo: ['#4668F5', '#3553DD'],
  red: ['#E5002F', '#C70029'],
};

export const shadows = {
  card: '0 2px 10px rgba(54, 61, 78, 0.06)',
  primary: '0 6px 14px rgba(0, 102, 255, 0.24)',
  raised: '0 1px 3px rgba(20, 23, 31, 0.16)',
  floating: '0 6px 20px rgba(20, 23, 31, 0.2)',
};

export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  hero: {
    fontFamily: fonts.bold,
    fontSize: 42,
    lineHeight: 50,
    letterSpacing: -1,
  },
  display: {
    fontFamily: fonts.bold,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -0.8,
  },
  figure: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  title: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 };
export const sizes = { touchTarget: 44, field: 50, button: 52 };

export const MAX_FONT_SCALE = 1.6;
