import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.82;
const TRANSPARENT_MIMES = ['image/png', 'image/webp'];

/** Encodes the image again, upright and with no side over `maxSidePixels`. It is never enlarged. */
export async function compressImage(
  uri: string,
  sourceMime: string,
  maxSidePixels: number,
): Promise<ImageResult & { mime: string }> {
  const context = ImageManipulator.manipulate(uri);
  // A picker reports the size before the EXIF rotation on some phones; the decoded size is exact.
  const source = await context.renderAsync();
  const scale = Math.min(1, maxSidePixels / Math.max(source.width, source.height));
  context.resize({
    width: Math.max(1, Math.round(source.width * scale)),
    height: Math.max(1, Math.round(source.height * scale)),
  });
  const image = await context.renderAsync();
  try {
    const format = TRANSPARENT_MIMES.includes(sourceMime) ? SaveFormat.PNG : SaveFormat.JPEG;
    return {
      ...(await image.saveAsync({ format, compress: JPEG_QUALITY })),
      mime: `image/${format}`,
    };
  } finally {
    // A decoded photo takes tens of megabytes until it is released.
    [context, source, image].forEach((sharedObject) => sharedObject.release());
  }
}
