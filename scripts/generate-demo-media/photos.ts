import path from 'node:path';

import sharp from 'sharp';

/** Only CC-BY-4.0 and CC0 files belong here; docs/credits.md lists their authors. */
export const SOURCE_FILES = {
  autumn: 'aitzgorri_by_Aitzol_Berasategi.jpg',
  brushes: 'Picture_1A_by_freespace.jpg',
  dandelion: 'seeding_by_Clements_Engelhardt.jpg',
  dogs: 'friends_by_Aitzol_Berasategi.jpg',
  drum: 'Wine_by_Jakkub_Mede.jpg',
  fig: 'Picture_0B_by_freespace.jpg',
  mountain: 'picosdeeuropa_by_Aitzol_Berasategi.jpg',
  stream: 'life_by_Aitzol_Berasategi.jpg',
  sunset: 'sunset_by_Aitzol_Berasategi.jpg',
} as const;

interface PhotoCrop {
  name: string;
  source: keyof typeof SOURCE_FILES;
  size: [width: number, height: number];
  /** Position of the crop along the source's overflowing axis, from 0 (start) to 1 (end). */
  offset: number;
}

const JPEG_QUALITY = 78;

export const DEMO_PHOTOS: PhotoCrop[] = [
  { name: 'autumn-ridge', source: 'autumn', size: [1600, 1066], offset: 0.5 },
  { name: 'dandelion-meadow', source: 'dandelion', size: [1600, 900], offset: 0.5 },
  { name: 'dogs-at-door', source: 'dogs', size: [1600, 1600], offset: 0.25 },
  { name: 'drum-corner', source: 'drum', size: [1280, 1600], offset: 0.75 },
  { name: 'fig-bowl', source: 'fig', size: [1600, 1200], offset: 1 },
  { name: 'forest-stream', source: 'stream', size: [1600, 1066], offset: 0.5 },
  { name: 'mountain-trail', source: 'mountain', size: [1600, 1200], offset: 0.5 },
  { name: 'paint-brushes', source: 'brushes', size: [1600, 1200], offset: 0.5 },
  { name: 'summit-sunset', source: 'sunset', size: [1600, 1200], offset: 0.7 },
  { name: 'story-dandelion', source: 'dandelion', size: [900, 1600], offset: 0.2 },
  { name: 'story-dogs', source: 'dogs', size: [900, 1600], offset: 0.5 },
  { name: 'story-mountain', source: 'mountain', size: [900, 1600], offset: 0.25 },
  { name: 'story-sunset', source: 'sunset', size: [900, 1600], offset: 0.5 },
];

export const WELCOME_PHOTOS: PhotoCrop[] = [
  { name: 'mountain', source: 'mountain', size: [450, 630], offset: 0.5 },
  { name: 'dogs', source: 'dogs', size: [480, 672], offset: 0.2 },
  { name: 'meadow', source: 'dandelion', size: [450, 630], offset: 0.5 },
];

export async function writePhoto(
  { name, source, size: [width, height], offset }: PhotoCrop,
  sourceDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const image = sharp(path.join(sourceDirectory, SOURCE_FILES[source]));
  const sourceSize = await image.metadata();
  const scale = Math.min(sourceSize.width / width, sourceSize.height / height);
  const cropWidth = Math.floor(width * scale);
  const cropHeight = Math.floor(height * scale);

  await image
    .extract({
      left: Math.floor((sourceSize.width - cropWidth) * offset),
      top: Math.floor((sourceSize.height - cropHeight) * offset),
      width: cropWidth,
      height: cropHeight,
    })
    .resize(width, height)
    .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
    .toFile(path.join(outputDirectory, `${name}.jpg`));
}
