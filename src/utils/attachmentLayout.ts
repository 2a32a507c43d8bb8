import { clampNumber } from './numbers';

const MAX_WIDTH = 244;
const WINDOW_WIDTH_RATIO = 0.64;
const DEFAULT_HEIGHT_RATIO = 0.75;
const MIN_HEIGHT_RATIO = 0.5;
const MAX_HEIGHT_RATIO = 1.3;

/** The width is the same for every attachment, so a tall screenshot keeps room for its caption. */
export function calculateAttachmentWidth(windowWidth: number): number {
  return Math.round(Math.min(MAX_WIDTH, windowWidth * WINDOW_WIDTH_RATIO));
}

/** Returns the size of a photo or video in a bubble. Extreme shapes are cropped. */
export function calculateAttachmentSize(
  pixels: { width?: number | null; height?: number | null },
  windowWidth: number,
): { width: number; height: number } {
  const width = calculateAttachmentWidth(windowWidth);
  const ratio = pixels.width && pixels.height ? pixels.height / pixels.width : DEFAULT_HEIGHT_RATIO;
  const boundedRatio = clampNumber(ratio, MIN_HEIGHT_RATIO, MAX_HEIGHT_RATIO);
  return { width, height: Math.round(width * boundedRatio) };
}
