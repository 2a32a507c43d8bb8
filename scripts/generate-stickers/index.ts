/** Writes the starter sticker catalogue: one directory per pack, with pack.json and WebP files. */
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type PackDefinition, PACKS } from './packs';
import { renderSticker } from './renderSticker';

const OUTPUT_DIRECTORY = 'server/catalogue';
const PRODUCT_ID_PREFIX = 'app.kinloop.stickers.';

function createSlug(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z0-9 ]/g, '')
    .replaceAll(' ', '-');
}

async function writePack(pack: PackDefinition): Promise<void> {
  const slug = createSlug(pack.title);
  const packDirectory = path.join(OUTPUT_DIRECTORY, slug);
  await rm(packDirectory, { recursive: true, force: true });
  await mkdir(packDirectory, { recursive: true });

  const stickers = [];
  for (const sticker of pack.stickers) {
    const file = `${createSlug(sticker.name)}.webp`;
    await writeFile(path.join(packDirectory, file), await renderSticker(sticker));
    const label = sticker.lettering ? `${sticker.name}: ${sticker.lettering.text}` : sticker.name;
    stickers.push({ file, label });
  }

  const isPremium = pack.priceLabel !== undefined;
  const manifest = {
    title: pack.title,
    description: pack.description,
    premium: isPremium,
    productId: isPremium ? PRODUCT_ID_PREFIX + slug.replaceAll('-', '_') : null,
    priceLabel: pack.priceLabel ?? 'Free',
    featured: pack.isFeatured ?? false,
    stickers,
  };
  await writeFile(path.join(packDirectory, 'pack.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

async function generateStickers(): Promise<void> {
  for (const pack of PACKS) await writePack(pack);
}

void generateStickers();
