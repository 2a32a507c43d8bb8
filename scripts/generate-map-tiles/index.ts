/** Renders Web Mercator tiles into assets/map-tiles/{scheme}/{z}/{x}/{y}.png, on one core. */
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { MAP_MAX_TILE_ZOOM, MAP_TILE_PIXELS } from '../../src/constants/mapTiles';
import type { ColorScheme } from '../../src/constants/theme';
import { drawGeography } from './geography';
import { drawLabels, layOutLabels } from './labels';
import { encodeIndexedPng } from './palette';
import { getTileBounds } from './projection';

const OUTPUT_DIRECTORY = 'assets/map-tiles';
const MAX_TOTAL_BYTES = 14_000_000;

/** Open ocean and featureless land repeat the same markup thousands of times. */
const pngCache = new Map<string, Buffer>();

async function renderTile(markup: string, scheme: ColorScheme): Promise<Buffer> {
  const cacheKey = `${scheme}:${markup}`;
  const cachedPng = pngCache.get(cacheKey);
  if (cachedPng) return cachedPng;

  const size = `width="${MAP_TILE_PIXELS}" height="${MAP_TILE_PIXELS}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${markup}</svg>`;
  const pixels = await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer();
  const png = await encodeIndexedPng(pixels, scheme);
  pngCache.set(cacheKey, png);
  return png;
}

/** Returns the number of bytes written. */
async function writeZoomLevel(zoom: number, scheme: ColorScheme): Promise<number> {
  const zoomDirectory = path.join(OUTPUT_DIRECTORY, scheme, String(zoom));
  await rm(zoomDirectory, { recursive: true, force: true });
  const labels = layOutLabels(zoom);
  let byteCount = 0;

  for (let x = 0; x < 2 ** zoom; x++) {
    const columnDirectory = path.join(zoomDirectory, String(x));
    await mkdir(columnDirectory, { recursive: true });
    for (let y = 0; y < 2 ** zoom; y++) {
      const tileBounds = getTileBounds(x, y);
      const png = await renderTile(
        drawGeography(zoom, tileBounds) + drawLabels(labels, tileBounds),
        scheme,
      );
      await writeFile(path.join(columnDirectory, `${y}.png`), png);
      byteCount += png.length;
    }
  }
  console.log(`Zoom ${zoom}, ${scheme}: ${labels.length} labels, ${byteCount} bytes`);
  return byteCount;
}

async function generateMapTiles(): Promise<void> {
  sharp.concurrency(1);
  let totalBytes = 0;
  for (let zoom = 0; zoom <= MAP_MAX_TILE_ZOOM; zoom++) {
    totalBytes += await writeZoomLevel(zoom, 'dark');
    totalBytes += await writeZoomLevel(zoom, 'light');
  }

  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(`Tiles must total at most ${MAX_TOTAL_BYTES} bytes, got ${totalBytes}`);
  }
}

void generateMapTiles();
