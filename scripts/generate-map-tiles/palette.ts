import sharp from 'sharp';

import { MAP_TILE_PIXELS } from '../../src/constants/mapTiles';
import type { ColorScheme } from '../../src/constants/theme';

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

type ColorName = keyof typeof COLORS;

/** Tiles are drawn in `COLORS`, and encoded in the colours of each scheme. */
const COLORS_BY_SCHEME: Record<ColorScheme, Record<ColorName, string>> = {
  light: COLORS,
  dark: {
    water: '#132B47',
    shore: '#1F2D3E',
    land: '#2B2E35',
    stateBorder: '#41444D',
    countryBorder: '#666A78',
    textEdge: '#9A9DA7',
    text: '#DADCE2',
  },
};

const CHANNEL_COUNT = 3;
const COLOR_NAMES = Object.keys(COLORS) as ColorName[];

function parseColor(hexColor: string): number {
  return parseInt(hexColor.slice(1), 16);
}

/** Returns the squared distance between two 0xRRGGBB values. */
function calculateDistance(first: number, second: number): number {
  const red = (first >> 16) - (second >> 16);
  const green = ((first >> 8) & 0xff) - ((second >> 8) & 0xff);
  const blue = (first & 0xff) - (second & 0xff);
  return red ** 2 + green ** 2 + blue ** 2;
}

function findNearestColorName(color: number): ColorName {
  const getDistance = (name: ColorName) => calculateDistance(color, parseColor(COLORS[name]));
  return COLOR_NAMES.reduce((nearest, candidate) =>
    getDistance(candidate) < getDistance(nearest) ? candidate : nearest,
  );
}

/** Quantizes RGB `pixels` in place to the colours of `scheme`, and encodes an indexed PNG. */
export function encodeIndexedPng(pixels: Buffer, scheme: ColorScheme): Promise<Buffer> {
  const nearestByColor = new Map<number, number>();
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const color = pixels.readUIntBE(offset, CHANNEL_COUNT);
    let nearestColor = nearestByColor.get(color);
    if (nearestColor === undefined) {
      nearestColor = parseColor(COLORS_BY_SCHEME[scheme][findNearestColorName(color)]);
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
