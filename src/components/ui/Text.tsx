import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { FONT_FAMILIES } from '@/constants/fonts';
import { useThemeColors } from '@/hooks/useTheme';

// Styles instead of classes: on a phone, resolving classes doubles the cost of mounting a text.
const VARIANT_STYLES = StyleSheet.create({
  micro: { fontSize: 11, lineHeight: 14 },
  caption: { fontSize: 12, lineHeight: 16 },
  footnote: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 14, lineHeight: 20 },
  subhead: { fontSize: 15, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  headline: { fontSize: 17, lineHeight: 22 },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  largeTitle: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  display: { fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
});

const WEIGHT_STYLES = StyleSheet.create({
  regular: { fontFamily: FONT_FAMILIES.regular },
  medium: { fontFamily: FONT_FAMILIES.medium },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  bold: { fontFamily: FONT_FAMILIES.bold },
});

export type TextVariant = keyof typeof VARIANT_STYLES;
export type TextWeight = keyof typeof WEIGHT_STYLES;
export type TextTone =
  | 'primary'
  | 'secondary'
  | 'accent'
  | 'accentFill'
  | 'danger'
  | 'warning'
  | 'online'
  | 'onFill'
  | 'onFillMuted'
  | 'onMedia'
  | 'onMediaMuted';

const DEFAULT_WEIGHTS: Partial<Record<TextVariant, TextWeight>> = {
  label: 'medium',
  headline: 'semibold',
  title: 'bold',
  heading: 'bold',
  largeTitle: 'bold',
  display: 'bold',
};

// As on iOS, enlarged system text scales a title less than body text.
const DEFAULT_FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  title: 1.75,
  heading: 1.5,
  largeTitle: 1.5,
  display: 1.5,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: TextWeight;
  tone?: TextTone;
  /** Layout only. A size, font or colour class would conflict with the props above. */
  className?: string;
}

const TextDefaultsContext = createContext<Pick<TextProps, 'variant' | 'weight' | 'tone'>>({});

/** Marks text whose font scale is limited, so that a test can enlarge text as a phone does. */
function getScaleLimitTestId({ allowFontScaling, maxFontSizeMultiplier }: NativeTextProps) {
  const limit = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
  return limit ? `font-scale-limit-${limit}` : undefined;
}

/** Defaults to `body` in `primary`. A nested `Text` inherits the props that it omits. */
export function Text({ variant, weight, tone, style, ...otherProps }: TextProps) {
  const colors = useThemeColors();
  const parent = useContext(TextDefaultsContext);
  const resolvedVariant = variant ?? parent.variant ?? 'body';
  const resolvedWeight = weight ?? parent.weight ?? DEFAULT_WEIGHTS[resolvedVariant] ?? 'regular';
  const resolvedTone = tone ?? parent.tone ?? 'primary';
  const textProps = {
    ...otherProps,
    maxFontSizeMultiplier:
      otherProps.maxFontSizeMultiplier ?? (variant && DEFAULT_FONT_SCALE_LIMITS[variant]),
  };

  return (
    <TextDefaultsContext
      value={{ variant: resolvedVariant, weight: resolvedWeight, tone: resolvedTone }}
    >
      <NativeText
        testID={getScaleLimitTestId(textProps)}
        cssInterop={textProps.className !== undefined}
        style={[
          VARIANT_STYLES[resolvedVariant],
          WEIGHT_STYLES[resolvedWeight],
          { color: colors[resolvedTone] },
          style,
        ]}
        {...textProps}
      />
    </TextDefaultsContext>
  );
}
