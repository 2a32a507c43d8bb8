import type { Page } from '@playwright/test';

/**
 * Scales text as the phone's font size setting does, and returns a function that restores it.
 * react-native-web drops `maxFontSizeMultiplier`, so the limit is read from the test id of `Text`.
 */
export async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const originalStyles = await page.evaluateHandle((requestedScale) => {
    function getScale(element: HTMLElement): number {
      // An icon is a glyph of a fixed size.
      if (getComputedStyle(element).fontFamily.includes('ionicons')) return 1;
      const limitedText = element.closest<HTMLElement>('[data-testid^="font-scale-limit-"]');
      const limit = Number(limitedText?.dataset.testid?.split('-').at(-1) ?? Infinity);
      return Math.min(requestedScale, limit);
    }

    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
    ];
    const measurements = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, cssText: element.style.cssText };
    });

    for (const { element, fontSize, lineHeight } of measurements) {
      const factor = getScale(element);
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
    return measurements;
  }, scale);

  return () =>
    originalStyles.evaluate((measurements) => {
      for (const { element, cssText } of measurements) element.style.cssText = cssText;
    });
}
