import { AVATAR_COLORS, BANNER_GRADIENT_COLORS, SENDER_NAME_COLORS, THEME_COLORS } from './theme';

const MIN_CONTRAST_RATIO = 4.5;
const NEUTRAL_BACKGROUNDS = ['page', 'surface', 'input', 'bubbleIncoming'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  primary: [...NEUTRAL_BACKGROUNDS, 'pressed', 'chip', 'accentTint', 'accentTintOnPage'],
  secondary: [...NEUTRAL_BACKGROUNDS, 'pressed', 'chip', 'accentTint', 'accentTintOnPage'],
  accent: [...NEUTRAL_BACKGROUNDS, 'pressed', 'chip', 'accentTint', 'accentTintOnPage'],
  danger: [...NEUTRAL_BACKGROUNDS, 'dangerTint'],
  online: NEUTRAL_BACKGROUNDS,
  warning: ['warningTint'],
  onFill: ['accentFill', 'accentFillDeep', 'dangerFill', 'mutedFill', 'toast'],
  onFillMuted: ['accentFill', 'accentFillDeep'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  const colors = THEME_COLORS[scheme];

  test.each(COLOR_PAIRS)('%s text on %s meets the minimum contrast', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  test.each(SENDER_NAME_COLORS[scheme])('sender name %s meets the minimum contrast', (color) => {
    expect(calculateContrastRatio(color, colors.bubbleIncoming)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});

test.each([...AVATAR_COLORS, ...BANNER_GRADIENT_COLORS])(
  'onFill text on %s meets the minimum contrast',
  (color) => {
    expect(calculateContrastRatio(THEME_COLORS.light.onFill, color)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  },
);
