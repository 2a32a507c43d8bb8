// Writes the README's picture from the output of `npm run screenshots`.
// Usage: npm run generate:overview
import path from 'node:path';

import sharp from 'sharp';

import { REPOSITORY_ROOT } from './paths';

const SCREENSHOT_NAMES = [
  'chats-list-light',
  'conversation-direct-light',
  'feed-dark',
  'story-viewer-dark',
];
const OUTPUT_FILE = path.join(REPOSITORY_ROOT, 'docs/images/overview.webp');
const SCREEN_WIDTH = 520;
const SCREEN_HEIGHT = 1125;
const CORNER_RADIUS = 56;
const MARGIN = 40;
const BACKGROUND_COLOR = '#D9DBE1';

const CORNER_MASK = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS}"/>
  </svg>`,
);

async function createLayer(name: string, index: number) {
  const input = await sharp(path.join(REPOSITORY_ROOT, 'screenshots', `${name}.png`))
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .png()
    .toBuffer();
  return { input, left: MARGIN + index * (SCREEN_WIDTH + MARGIN), top: MARGIN };
}

async function writeOverview(): Promise<void> {
  const width = MARGIN + SCREENSHOT_NAMES.length * (SCREEN_WIDTH + MARGIN);
  const height = SCREEN_HEIGHT + 2 * MARGIN;
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(await Promise.all(SCREENSHOT_NAMES.map(createLayer)))
    .webp({ quality: 80, smartSubsample: true })
    .toFile(OUTPUT_FILE);
}

void writeOverview();
