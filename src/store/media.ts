import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';

import type { TransferOptions } from '@/adapters/files';
import {
  buildMediaRequest,
  uploadMedia,
  type LocalMedia,
  type Media,
  type MediaTransport,
} from '@/services/media';
import { AttachmentFiles } from '@/sync/attachmentFiles';
import { getMediaFile, MediaCache } from '@/sync/mediaCache';

import type { AccountCore } from './accountCore';
import { restoreDeviceSettings, type DeviceSettingsStore } from './dataSaving';

export interface MediaDomain {
  deviceSettings: DeviceSettingsStore;
  mediaCache: MediaCache;
  attachments: AttachmentFiles;
  /** Rejects with an ApiError. The uploaded file enters the cache. */
  uploadMedia: (media: LocalMedia, options?: TransferOptions) => Promise<Media>;
}

/** Retries downloads when the connection returns, and limits background data in low-data mode. */
function followConnection(
  { connection, realtime }: AccountCore,
  deviceSettings: DeviceSettingsStore,
  mediaCache: MediaCache,
): () => void {
  return connection.subscribe((state, previous) => {
    if (state.realtimeStatus === 'connected' && previous.realtimeStatus !== 'connected') {
      mediaCache.resetFailures();
    }
    if (state.isForeground === previous.isForeground) return;
    const isPaused = !state.isForeground && deviceSettings.getState().lowData;
    mediaCache.setPaused(isPaused);
    if (isPaused) realtime.close();
  });
}

export async function openMediaDomain(core: AccountCore): Promise<MediaDomain> {
  const { files } = core.adapters;
  const transport: MediaTransport = { ...core, files };
  const cacheDirectory = files.openDirectory('cache', `media-${core.userId}`);
  const outboxDirectory = files.openDirectory('document', `outbox-${core.userId}`);

  const mediaCache = new MediaCache({
    directory: cacheDirectory,
    buildRequest: ({ mediaId, variant }) => buildMediaRequest(transport, mediaId, variant),
  });

  async function uploadAndCacheMedia(localMedia: LocalMedia, options?: TransferOptions) {
    const media = await uploadMedia(transport, localMedia, options);
    // If the copy fails, the file is downloaded like any other.
    await mediaCache.addFile(getMediaFile(media, 'content').name, localMedia.uri).catch(() => {});
    return media;
  }

  const attachments = new AttachmentFiles({
    directory: outboxDirectory,
    createFileKey: randomUUID,
    uploadMedia: uploadAndCacheMedia,
  });
  const [deviceSettings] = await Promise.all([
    restoreDeviceSettings(),
    mediaCache.restoreFiles(),
    attachments.restoreFiles(),
  ]);

  core.addCleanup(followConnection(core, deviceSettings, mediaCache));
  core.addCleanup(async (reason) => {
    mediaCache.close();
    if (reason === 'unmount') return;
    await Promise.all([
      cacheDirectory.deleteAllFiles(),
      files.deleteTemporaryFiles(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      reason === 'signOut' && outboxDirectory.deleteAllFiles(),
    ]);
  });
  return { deviceSettings, mediaCache, attachments, uploadMedia: uploadAndCacheMedia };
}
