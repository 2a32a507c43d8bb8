import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { MAX_VIDEO_SECONDS } from '@/constants/limits.generated';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { LocalMedia } from '@/services/media';
import { showToast } from '@/store/toast';
import { compressImage } from '@/utils/imageCompression';
import { findExceededLimit } from '@/utils/mediaLimits';

import { useDataSaving } from './useDataSaving';
import { usePermission } from './usePermission';

const UNKNOWN_MIME = 'application/octet-stream';
// iOS delivers the result while its picker still slides away, and ignores a modal until it is gone.
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 600 : 0;
const PICKER_MEDIA_TYPES = { image: 'images', video: 'videos' } as const;

type VisualKind = keyof typeof PICKER_MEDIA_TYPES;

interface PickOptions {
  /** Defaults to images. The Android camera takes one kind at a time. */
  kinds?: VisualKind[];
  selectionLimit?: number;
  maxVideoSeconds?: number;
}

/** A file whose size in bytes has not been read yet. */
export type UnpreparedMedia = Omit<LocalMedia, 'bytes'>;

function convertPickerAsset(asset: ImagePicker.ImagePickerAsset): UnpreparedMedia {
  const { uri, width, height, duration, type, mimeType } = asset;
  const kind = type === 'video' ? 'video' : 'image';
  const durationSec = duration ? duration / 1000 : undefined;
  return { kind, uri, width, height, durationSec, mime: mimeType ?? UNKNOWN_MIME };
}

function convertDocument({ uri, name, mimeType }: DocumentPickerAsset): UnpreparedMedia {
  return { kind: 'file', uri, fileName: name, mime: mimeType || UNKNOWN_MIME };
}

/**
 * Opens the system's pickers. Each function resolves to the files that are ready to upload, which
 * can be none, and shows a toast that names the limit of any file that it leaves out.
 */
export function useMediaPicker() {
  const { t } = useTranslation();
  const { files } = useAccountScope().adapters;
  const { maxImageSidePixels } = useDataSaving();
  const cameraPermission = usePermission('camera');
  const photosPermission = usePermission('photos');
  const [isPreparing, setIsPreparing] = useState(false);

  async function compressMedia(source: LocalMedia): Promise<LocalMedia> {
    // Compression would keep only the first frame of a GIF.
    if (source.kind !== 'image' || source.mime === 'image/gif') return source;
    try {
      const { uri, mime, width, height } = await compressImage(
        source.uri,
        source.mime,
        maxImageSidePixels,
      );
      return { kind: 'image', uri, mime, width, height, bytes: await files.getFileSize(uri) };
    } catch (error) {
      // Android 8 and older cannot decode HEIC, which the server converts.
      if (/^image\/hei[cf]$/.test(source.mime)) return source;
      throw error;
    }
  }

  /** Checks the limits and compresses photos. Use it directly for a camera screen's output. */
  async function prepareMedia(
    sources: UnpreparedMedia[],
    maxVideoSeconds?: number,
  ): Promise<LocalMedia[]> {
    const preparedMedia: LocalMedia[] = [];
    setIsPreparing(true);
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const source of sources) {
      try {
        const media = { ...source, bytes: await files.getFileSize(source.uri) };
        const limitText = findExceededLimit(media, maxVideoSeconds);
        if (limitText) showToast(limitText);
        else preparedMedia.push(await compressMedia(media));
      } catch {
        showToast(t('errors.invalid_media'));
      }
    }
    setIsPreparing(false);
    return preparedMedia;
  }

  function reportPickerFailure(): undefined {
    showToast(t('media.pickerFailed'));
  }

  async function launchPicker(
    launch: typeof ImagePicker.launchImageLibraryAsync,
    { kinds = ['image'], selectionLimit = 1, maxVideoSeconds = MAX_VIDEO_SECONDS }: PickOptions,
  ): Promise<LocalMedia[]> {
    // The picker closes before it has copied or downloaded the selection.
    setIsPreparing(true);
    const result = await launch({
      mediaTypes: kinds.map((kind) => PICKER_MEDIA_TYPES[kind]),
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      orderedSelection: true,
      videoMaxDuration: maxVideoSeconds,
      quality: 1,
      // Without it, iOS fails for a video whose original is only in iCloud.
      shouldDownloadFromNetwork: true,
    }).catch(reportPickerFailure);
    const assets = result?.assets ?? [];
    // Some Android galleries ignore `selectionLimit`.
    if (assets.length > selectionLimit) showToast(t('media.selectionLimit', { selectionLimit }));
    const [media] = await Promise.all([
      prepareMedia(assets.slice(0, selectionLimit).map(convertPickerAsset), maxVideoSeconds),
      new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS)),
    ]);
    return media;
  }

  return {
    isPreparing,
    isCameraDenied: cameraPermission.isDenied,
    isGalleryDenied: photosPermission.isDenied,
    prepareMedia,

    async pickFromGallery(options: PickOptions = {}): Promise<LocalMedia[]> {
      if (!(await photosPermission.requestPermission())) return [];
      return launchPicker(ImagePicker.launchImageLibraryAsync, options);
    },

    async captureWithCamera(options: PickOptions = {}): Promise<LocalMedia[]> {
      if (!(await cameraPermission.requestPermission())) return [];
      return launchPicker(ImagePicker.launchCameraAsync, options);
    },

    async pickDocuments(): Promise<LocalMedia[]> {
      const result = await getDocumentAsync({ multiple: true }).catch(reportPickerFailure);
      return prepareMedia(result?.assets?.map(convertDocument) ?? []);
    },
  };
}

export type MediaPicker = ReturnType<typeof useMediaPicker>;
