import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useAccountScope, useConnection } from '@/hooks/useAccountScope';
import type { MediaReference, MediaVariant } from '@/services/media';
import { getMediaFile, type MediaFileState } from '@/sync/mediaCache';

import { useDataSaving } from './useDataSaving';

/** `auto` follows the data-saving settings, `always` ignores them, `manual` waits for a call. */
export type DownloadMode = 'auto' | 'always' | 'manual';

interface MediaFileOptions {
  variant?: MediaVariant;
  downloadMode?: DownloadMode;
}

export interface MediaFileDownload {
  status: MediaFileState['status'];
  /** The local file, once `status` is `ready`. */
  uri: string | undefined;
  /** From 0 to 1, while `status` is `downloading`. */
  progress: number;
  /** The server no longer serves the file to this user. */
  isUnavailable: boolean;
  startDownload: () => void;
  cancelDownload: () => void;
}

/** Follows one file of `media` in the cache. Components that show the same file share its state. */
export function useMediaFile(
  media: MediaReference,
  { variant = 'content', downloadMode = 'auto' }: MediaFileOptions = {},
): MediaFileDownload {
  const { mediaCache } = useAccountScope();
  const { canAutoDownload, canLoadThumbnails } = useDataSaving();
  const isOffline = useConnection((connection) => connection.networkType === 'none');
  const { name, mediaId } = getMediaFile(media, variant);

  const subscribe = useCallback(
    (listener: () => void) => mediaCache.subscribe(name, listener),
    [mediaCache, name],
  );
  const state = useSyncExternalStore(subscribe, () => mediaCache.getState(name));
  const startDownload = useCallback(
    () => mediaCache.startDownload({ name, mediaId, variant }),
    [mediaCache, name, mediaId, variant],
  );

  const isAllowed = variant === 'content' ? canAutoDownload : canLoadThumbnails;
  const isRequested = downloadMode === 'always' || (downloadMode === 'auto' && isAllowed);
  const shouldStart = isRequested && state.status === 'absent' && !isOffline;
  useEffect(() => {
    if (shouldStart) startDownload();
  }, [shouldStart, startDownload]);

  return {
    status: state.status,
    uri: state.status === 'ready' ? state.uri : undefined,
    progress: state.status === 'downloading' ? state.progress : 0,
    isUnavailable: state.status === 'failed' && state.errorCode === 'not_found',
    startDownload,
    cancelDownload: () => mediaCache.cancelDownload(name),
  };
}
