import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import { createLetteringSvg, type Lettering, splitLines } from './lettering';
import type { StickerDefinition } from './packs';

const SIZE = 320;
const PLAIN_ARTWORK = { size: 272, top: 21 };
const ONE_LINE_ARTWORK = { size: 232, top: 14 };
const TWO_LINE_ARTWORK = { size: 192, top: 14 };
const BLUR_SIGMA = 4;
/** After the blur, these levels lie about 7.5 px outside and 5 px inside a straight edge. */
const DILATION_LEVEL = 8;
const EROSION_LEVEL = 228;
/** Contrast that leaves about one antialiased pixel at the eroded edge. */
const EDGE_CONTRAST = 20;
const SHADOW = { offset: 3, opacity: 0.34 };

/** SIZE × SIZE pixels, one byte each. */
type Mask = Buffer;
const MASK_FORMAT = { raw: { width: SIZE, height: SIZE, channels: 1 } } as const;

function createCanvas(): Sharp {
  return sharp({ create: { width: SIZE, height: SIZE, channels: 4, background: 'transparent' } });
}

function exportMask(image: Sharp): Promise<Mask> {
  return image.toColourspace('b-w').raw().toBuffer();
}

function blurMask(mask: Mask): Promise<Mask> {
  return exportMask(
    sharp(mask, MASK_FORMAT).blur({ sigma: BLUR_SIGMA, minAmplitude: 0.01, precision: 'float' }),
  );
}

async function dilateMask(mask: Mask): Promise<Mask> {
  return exportMask(sharp(await blurMask(mask), MASK_FORMAT).threshold(DILATION_LEVEL));
}

async function erodeMask(mask: Mask): Promise<Mask> {
  const offset = 128 - EDGE_CONTRAST * EROSION_LEVEL;
  return exportMask(sharp(await blurMask(mask), MASK_FORMAT).linear(EDGE_CONTRAST, offset));
}

/** Flood-fills the background from the corners; every pixel that it misses becomes opaque. */
function fillHoles(mask: Mask): Mask {
  const filledMask = Buffer.alloc(mask.length, 255);
  const pendingIndexes = [0, SIZE - 1, mask.length - SIZE, mask.length - 1];
  for (const index of pendingIndexes) {
    if (mask[index] !== 0 || filledMask[index] === 0) continue;
    filledMask[index] = 0;
    pendingIndexes.push(index - 1, index + 1, index - SIZE, index + SIZE);
  }
  return filledMask;
}

/** Dilating further than the outline's width and eroding the excess rounds concave corners. */
async function createOutlineMask(content: Buffer): Promise<Mask> {
  const contentMask = await sharp(content).extractChannel('alpha').raw().toBuffer();
  return erodeMask(fillHoles(await dilateMask(await dilateMask(contentMask))));
}

function createShadowMask(blurredMask: Mask): Mask {
  const shiftedMask = Buffer.concat([Buffer.alloc(SHADOW.offset * SIZE), blurredMask], SIZE * SIZE);
  return Buffer.from(shiftedMask.map((alpha) => alpha * SHADOW.opacity));
}

function fillMask(mask: Mask, color: string): Promise<Buffer> {
  return sharp({ create: { width: SIZE, height: SIZE, channels: 3, background: color } })
    .joinChannel(mask, MASK_FORMAT)
    .png()
    .toBuffer();
}

function getArtworkPath(emoji: string): string {
  const codePoints = [...emoji].map((character) => character.codePointAt(0)?.toString(16));
  return require.resolve(`@lobehub/fluent-emoji-3d/assets/${codePoints.join('-')}.webp`);
}

function getArtworkLayout(lettering?: Lettering): { size: number; top: number } {
  if (!lettering) return PLAIN_ARTWORK;
  return splitLines(lettering.text).length === 1 ? ONE_LINE_ARTWORK : TWO_LINE_ARTWORK;
}

async function renderContent({ emoji, lettering }: StickerDefinition): Promise<Buffer> {
  const { size, top } = getArtworkLayout(lettering);
  const artwork = await sharp(getArtworkPath(emoji)).resize(size).png().toBuffer();
  const layers: OverlayOptions[] = [{ input: artwork, top, left: (SIZE - size) / 2 }];
  if (lettering) layers.push({ input: createLetteringSvg(lettering, SIZE) });
  return createCanvas().composite(layers).png().toBuffer();
}

/** Returns a WebP image of the artwork and lettering on a white die-cut shape with a shadow. */
export async function renderSticker(sticker: StickerDefinition): Promise<Buffer> {
  const content = await renderContent(sticker);
  const outlineMask = await createOutlineMask(content);
  const shadowMask = createShadowMask(await blurMask(outlineMask));

  return createCanvas()
    .composite([
      { input: await fillMask(shadowMask, 'black') },
      { input: await fillMask(outlineMask, 'white') },
      { input: content },
    ])
    .webp({ quality: 88, smartSubsample: true })
    .toBuffer();
}
