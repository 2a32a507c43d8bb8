import { clsx } from 'clsx';
import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
} as const;

const VARIANTS = {
  micro: { className: 'text-micro', weight: 'regular' },
  caption: { className: 'text-caption', weight: 'regular' },
  footnote: { className: 'text-footnote', weight: 'regular' },
  label: { className: 'text-label', weight: 'medium' },
  subhead: { className: 'text-subhead', weight: 'regular' },
  body: { className: 'text-body', weight: 'regular' },
  headline: { className: 'text-headline', weight: 'semibold' },
  title: { className: 'text-title tracking-[-0.3px]', weight: 'bold' },
  heading: { className: 'text-heading tracking-[-0.4px]', weight: 'bold' },
  largeTitle: { className: 'text-large-title tracking-[-0.6px]', weight: 'bold' },
  display: { className: 'text-display tracking-[-0.8px]', weight: 'bold' },
} as const;

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  accent: 'text-accent',
  accentFill: 'text-accent-fill',
  danger: 'text-danger',
  warning: 'text-warning',
  online: 'text-online',
  onFill: 'text-on-fill',
  onFillMuted: 'text-on-fill-muted',
  onMedia: 'text-on-media',
  onMediaMuted: 'text-on-media-muted',
} as const;

export type TextVariant = keyof typeof VARIANTS;
export type TextWeight = keyof typeof WEIGHT_CLASSES;
export type TextTone = keyof typeof TONE_CLASSES;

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
export function Text({ variant, weight, tone, className, ...textProps }: TextProps) {
  const parent = useContext(TextDefaultsContext);
  const resolvedVariant = variant ?? parent.variant ?? 'body';
  const resolvedWeight = weight ?? parent.weight ?? VARIANTS[resolvedVariant].weight;
  const resolvedTone = tone ?? parent.tone ?? 'primary';

  return (
    <TextDefaultsContext
      value={{ variant: resolvedVariant, weight: resolvedWeight, tone: resolvedTone }}
    >
      <NativeText
        testID={getScaleLimitTestId(textProps)}
        className={clsx(
          VARIANTS[resolvedVariant].className,
          WEIGHT_CLASSES[resolvedWeight],
          TONE_CLASSES[resolvedTone],
          className,
        )}
        {...textProps}
      />
    </TextDefaultsContext>
  );
}
