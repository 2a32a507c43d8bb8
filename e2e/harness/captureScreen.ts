import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { REPOSITORY_ROOT } from '../../scripts/paths';
import { scaleText } from './scaleText';

const SMALL_VIEWPORT = { width: 320, height: 640 };
const LARGE_VIEWPORT = { width: 430, height: 932 };
const MAX_SCREENSHOT_ATTEMPTS = 4;
const RENDER_DELAY_MS = 500;
const DOWNLOAD_TIMEOUT_MS = 3000;

interface CaptureOptions {
  /** Also writes `<name>-320.png`, `<name>-430.png` and `<name>-large-text.png`. */
  allSizes?: boolean;
}

/** Media is downloaded before it becomes an image. A loading state keeps its downloads pending. */
async function waitForDownloads(page: Page): Promise<void> {
  const downloads = (await page.requests()).filter((request) => request.url().includes('/media/'));
  const responses = downloads.map((request) => request.response());
  await Promise.race([Promise.allSettled(responses), sleep(DOWNLOAD_TIMEOUT_MS)]);
}

async function waitForFontsAndImages(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const timeout = new Promise((resolve) => setTimeout(resolve, 3000));
    // A loading state keeps its images pending, and a lazy image outside the viewport never loads.
    const images = [...document.images].filter((image) => !image.complete);
    await Promise.race([Promise.allSettled(images.map((image) => image.decode())), timeout]);
  });
}

/** Repeats the screenshot until two are equal, because JavaScript animations cannot be disabled. */
async function writeScreenshot(page: Page, fileName: string): Promise<void> {
  await waitForDownloads(page);
  await waitForFontsAndImages(page);
  const filePath = path.join(REPOSITORY_ROOT, 'screenshots', `${fileName}.png`);
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode runs inside the page instead of opening a second one; the app has no frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // These rules are about the browser's document and keyboard, which a phone does not have.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Sets the `fontScale` of `useWindowDimensions`, and waits for the render that follows. */
async function setFontScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((fontScale) => {
    document.documentElement.dataset.fontScale = fontScale;
    visualViewport!.dispatchEvent(new Event('resize'));
  }, String(scale));
  await page.waitForTimeout(RENDER_DELAY_MS);
}

async function captureOtherSizes(page: Page, name: string): Promise<void> {
  const originalViewport = page.viewportSize()!;
  for (const viewport of [SMALL_VIEWPORT, LARGE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await writeScreenshot(page, `${name}-${viewport.width}`);
  }
  await page.setViewportSize(originalViewport);

  await setFontScale(page, 2);
  const restoreText = await scaleText(page, 2);
  await writeScreenshot(page, `${name}-large-text`);
  await restoreText();
  await setFontScale(page, 1);
}

/** Writes `screenshots/<name>-{light,dark}.png` and fails the test on a serious axe violation. */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `${name}-${colorScheme}`);
    expect.soft(await findSeriousViolations(page), `axe on ${name}-${colorScheme}`).toEqual([]);
  }
  if (options.allSizes) await captureOtherSizes(page, name);
}
