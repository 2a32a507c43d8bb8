import type { Page } from '@playwright/test';

/**
 * Scales text as the phone's font size setting does, and returns a function that restores it.
 * react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React.
 */
export async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const originalStyles = await page.evaluateHandle((requestedScale) => {
    function getScale(element: HTMLElement): number {
      const [, elementFiber] =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (let fiber = elementFiber; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(requestedScale, maxFontSizeMultiplier);
      }
      return requestedScale;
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
