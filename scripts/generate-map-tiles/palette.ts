import sharp from 'sharp';

import { MAP_TILE_PIXELS } from '../../src/constants/mapTiles';

/**
 * Every pixel becomes one of these colours, which keeps the files small and adjacent tiles
 * seamless. `shore`, `textEdge` and the border colours also serve as antialiasing steps.
 */
export const COLORS = {
  water: '#BBDAF4',
  shore: '#D8E7F2',
  land: '#F5F4EF',
  stateBorder: '#D9D8DC',
  countryBorder: '#B4B2C0',
  textEdge: '#88888E',
  text: '#55555A',
} as const;

const CHANNEL_COUNT = 3;
const PALETTE = Object.values(COLORS).map((color) => parseInt(color.slice(1), 16));

/** Returns the squared distance between two 0xRRGGBB values. */
function calculateDistance(first: number, second: number): number {
  const red = (first >> 16) - (second >> 16);
  const green = ((first >> 8) & 0xff) - ((second >> 8) & 0xff);
  const blue = (first & 0xff) - (second & 0xff);
  return red ** 2 + green ** 2 + blue ** 2;
}

function findNearestColor(color: number): number {
  return PALETTE.reduce((nearest, candidate) =>
    calculateDistance(color, candidate) < calculateDistance(color, nearest) ? candidate : nearest,
  );
}

/** Quantizes a tile's RGB pixels in place and encodes them as an indexed PNG. */
export function encodeIndexedPng(pixels: Buffer): Promise<Buffer> {
  const nearestByColor = new Map<number, number>();
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const color = pixels.readUIntBE(offset, CHANNEL_COUNT);
    let nearestColor = nearestByColor.get(color);
    if (nearestColor === undefined) {
      nearestColor = findNearestColor(color);
      nearestByColor.set(color, nearestColor);
    }
    pixels.writeUIntBE(nearestColor, offset, CHANNEL_COUNT);
  }

  // sharp derives the bit depth from `colours`, whose minimum is 2.
  const colours = Math.max(2, new Set(nearestByColor.values()).size);
  const size = { width: MAP_TILE_PIXELS, height: MAP_TILE_PIXELS };
  return sharp(pixels, { raw: { ...size, channels: CHANNEL_COUNT } })
    .png({ colours, dither: 0, effort: 1, compressionLevel: 9 })
    .toBuffer();
}
