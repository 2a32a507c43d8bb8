import {
  MAX_IMAGE_PIXEL_COUNT,
  MAX_UPLOAD_BYTES,
  MAX_VIDEO_SECONDS,
} from '@/constants/limits.generated';
import { i18n } from '@/locales';
import type { LocalMedia } from '@/services/media';

/** Returns the user's wording for the limit that `media` exceeds, or null. */
export function findExceededLimit(
  { kind, bytes, width = 0, height = 0, durationSec = 0 }: LocalMedia,
  maxVideoSeconds: number = MAX_VIDEO_SECONDS,
): string | null {
  if (kind === 'video' && Math.round(durationSec) > maxVideoSeconds) {
    return maxVideoSeconds === MAX_VIDEO_SECONDS
      ? i18n.t('errors.video_too_long')
      : i18n.t('media.videoOverSeconds', { seconds: maxVideoSeconds });
  }
  if (width * height > MAX_IMAGE_PIXEL_COUNT) return i18n.t('errors.image_too_large');
  if (bytes > MAX_UPLOAD_BYTES) return i18n.t('errors.file_too_large');
  return null;
}
