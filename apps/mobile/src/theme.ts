import type { TextStyle, ViewStyle } from 'react-native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { styleScale, textScale } from './device/textScale';

export const colors = {
  ground: '#f9fafb',
  surface: '#ffffff',
  border: '#e5e7eb',
  fieldBorder: '#858d9b',
  header: '#6164f0',
  scrim: 'rgba(17, 24, 39, 0.5)',
};

/** `fill` is for shapes, `text` passes AA on both grounds and on `tint`. */
export const tones = {
  neutral: { fill: '#64748b', text: '#111827', tint: '#f1f2f4' },
  muted: { fill: '#9ca3af', text: '#626a79', tint: '#f1f2f4' },
  primary: { fill: '#6366f1', text: '#4f53ef', tint: '#eff0fe' },
  good: { fill: '#10b981', text: '#0a7854', tint: '#e7f8f2' },
  bad: { fill: '#ef4444', text: '#ce1212', tint: '#fdecec' },
  warning: { fill: '#f59e0b', text: '#925e06', tint: '#fef5e7' },
  info: { fill: '#3b82f6', text: '#0b5fe8', tint: '#ebf3fe' },
  inverse: { fill: '#ffffff', text: '#ffffff', tint: '#111827' },
};
export type Tone = keyof typeof tones;

/** For categories, which carry no meaning of good or bad. */
export const categoryColors = ['#6366f1', '#06b6d4', '#f59e0b', '#ec4899', '#10b981', '#8b5cf6'];

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { sm: 4, md: 8, lg: 12, round: 999 };
export const TOUCH_TARGET = 44;

/** With text this large, things that sit side by side are stacked instead. */
export const hasLargeText = textScale >= 1.4;

export const WIDEST_PAGE = 560;
export const column: ViewStyle = { width: '100%', maxWidth: WIDEST_PAGE, alignSelf: 'center' };

export const cardSurface: ViewStyle = {
  backgroundColor: colors.surface,
  borderRadius: radius.lg,
  boxShadow: '0 1px 3px rgba(17, 24, 39, 0.08)',
};

const REGULAR = 'Inter-Regular';
const SEMIBOLD = 'Inter-SemiBold';
const BOLD = 'Inter-Bold';

function typeface(fontFamily: string, size: number, maxScale = 2, extra?: TextStyle) {
  const fontSize = size * Math.min(styleScale, maxScale);
  const lineHeight = Math.round(fontSize * (size > 18 ? 1.25 : 1.4));
  const shownSize = size * Math.min(textScale, maxScale);
  return { maxScale, shownSize, style: { fontFamily, fontSize, lineHeight, ...extra } };
}

/** Text that is already large, or that lives in a bar of fixed size, grows less than the rest. */
export const typefaces = {
  figure: typeface(BOLD, 28, 1.4, { letterSpacing: -0.5 }),
  header: typeface(BOLD, 24, 1.1, { letterSpacing: -0.3 }),
  innerHeader: typeface(BOLD, 20, 1.1, { letterSpacing: -0.3 }),
  heading: typeface(BOLD, 22, 1.4, { letterSpacing: -0.3 }),
  title: typeface(SEMIBOLD, 18, 1.7),
  strong: typeface(SEMIBOLD, 16, 1.8),
  body: typeface(REGULAR, 16, 1.8),
  smallStrong: typeface(SEMIBOLD, 14),
  small: typeface(REGULAR, 14),
  label: typeface(SEMIBOLD, 12, 2, { letterSpacing: 0.8, textTransform: 'uppercase' }),
  captionStrong: typeface(SEMIBOLD, 12),
  caption: typeface(REGULAR, 12),
  axis: typeface(REGULAR, 12, 1.2),
  tab: typeface(SEMIBOLD, 12, 1),
};
export type TextVariant = keyof typeof typefaces;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: REGULAR, fontWeight: '400' } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: tones.primary.text,
    primaryContainer: tones.primary.tint,
    secondaryContainer: tones.primary.tint,
    background: colors.ground,
    surface: colors.surface,
    surfaceVariant: colors.border,
    onSurface: tones.neutral.text,
    onSurfaceVariant: tones.muted.text,
    outline: colors.fieldBorder,
    outlineVariant: colors.border,
    error: tones.bad.text,
    inverseSurface: tones.inverse.tint,
    inverseOnSurface: tones.inverse.text,
    inversePrimary: '#c7d2fe',
  },
};
