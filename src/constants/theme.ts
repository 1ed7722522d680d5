import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  page: '#F4F6FB',
  surface: '#FFFFFF',
  inset: '#EBEEF6',
  divider: '#E0E4F0',
  outline: '#C3CADD',
  text: '#101631',
  textSecondary: '#49536E',
  textTertiary: '#626C87',
  /** Filled controls, under an `onFill` label. */
  fill: '#3445D4',
  errorFill: '#CE2433',
  onFill: '#FFFFFF',
  accent: '#3445D4',
  accentTint: '#E7EAFD',
  success: '#12733F',
  successTint: '#DDF5E6',
  warning: '#96540A',
  warningTint: '#FDF0D5',
  error: '#BE1F2D',
  errorTint: '#FDE5E6',
  neutral: '#49536E',
  neutralTint: '#EBEEF6',
  /** Secondary text and translucent tiles on the header gradient. */
  onGradientSecondary: '#E3E7FF',
  onGradientTint: 'rgba(255, 255, 255, 0.14)',
  /** Text on a white control that sits on the header gradient. */
  brand: '#3445D4',
  inverseSurface: '#101631',
  inverseAccent: '#B4BDFF',
  scrim: 'rgba(10, 14, 30, 0.55)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;
export type ColorScheme = 'light' | 'dark';
export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'neutral';

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#0A0E1E',
  surface: '#151B30',
  inset: '#202842',
  divider: '#28314F',
  outline: '#414C73',
  text: '#F0F3FB',
  textSecondary: '#BCC4DB',
  textTertiary: '#8E98B6',
  fill: '#4B5BE8',
  accent: '#9AA6FF',
  accentTint: '#232A5C',
  success: '#5FD896',
  successTint: '#12321F',
  warning: '#F5BC55',
  warningTint: '#392A0B',
  error: '#FF8F96',
  errorTint: '#3D171C',
  neutral: '#BCC4DB',
  neutralTint: '#202842',
  inverseSurface: '#303A5E',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const GRADIENTS = {
  header: ['#4152E0', '#1A2078'],
  button: ['#4B5BE8', '#2F3FC9'],
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { control: 12, card: 16, header: 24, pill: 999 } as const;
export const SHADOWS = {
  control: '0 1px 3px rgba(16, 22, 49, 0.14)',
  floating: '0 8px 20px rgba(26, 32, 120, 0.22)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTENT_MAX_WIDTH = 640;
/** Text size limit of labels in bars that cannot wrap. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 23, lineHeight: 29, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
