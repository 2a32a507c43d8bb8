import palette from './palette.json';

export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';
export type ThemeColors = typeof palette.light & typeof palette.shared;
export type ColorName = keyof ThemeColors;

/** Each name is also a NativeWind colour in kebab case: `accentTint` is `bg-accent-tint`. */
export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: { ...palette.light, ...palette.shared },
  dark: { ...palette.dark, ...palette.shared },
};

export const BRAND_GRADIENT_COLORS = ['#0066CC', '#7B4DFF', '#FF5C8A'] as const;

/** The brand gradient without its lightest part, so that `onFill` text stays readable. */
export const BANNER_GRADIENT_COLORS = ['#0066CC', '#7B4DFF', '#B745B8'] as const;

/** Backgrounds for `onFill` initials, in both schemes. */
export const AVATAR_COLORS = [
  '#C2410C',
  '#0F766E',
  '#7E22CE',
  '#B45309',
  '#1D4ED8',
  '#BE185D',
  '#15803D',
  '#4F46E5',
] as const;

/** Text colours on `bubbleIncoming`, in the hue order of `AVATAR_COLORS`. */
export const SENDER_NAME_COLORS = {
  light: AVATAR_COLORS,
  dark: ['#FDA47A', '#5EEAD4', '#E9A8FD', '#FDBA74', '#93C5FD', '#F9A8D4', '#86EFAC', '#A5B4FC'],
} as const;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  bubble: `0 1px 1px ${palette.shared.shadow}`,
  floating: `0 6px 20px ${palette.shared.shadow}`,
} as const;

export const AVATAR_RADIUS_RATIO = 0.38;
export const MIN_TOUCH_TARGET_SIZE = 44;

/** Font scale limit for text in bars and badges, whose container cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
