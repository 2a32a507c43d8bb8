import { useEffect, useRef, useState } from 'react';

import { useAccountScope } from '@/hooks/useAccountScope';
import type { LocalMedia, Media } from '@/services/media';

/** A form's photo: the id of the stored one, a file that is not uploaded yet, or null for none. */
export type EditablePhoto = string | LocalMedia | null;

/** Uploads for a form. Leaving the screen cancels them. Messages use the outbox instead. */
export function useUploadMedia() {
  const scope = useAccountScope();
  const [progress, setProgress] = useState<number | null>(null);
  const [uploadsByUri] = useState(() => new Map<string, Media>());
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Rejects with an ApiError. A second call skips the files that are already uploaded. */
  async function uploadFiles(files: LocalMedia[]): Promise<Media[]> {
    const controller = new AbortController();
    controllerRef.current = controller;
    const uploads: Media[] = [];
    setProgress(0);
    try {
      for (const [index, file] of files.entries()) {
        const media =
          uploadsByUri.get(file.uri) ??
          (await scope.uploadMedia(file, {
            signal: controller.signal,
            onProgress: (fileProgress) => setProgress((index + fileProgress) / files.length),
          }));
        uploadsByUri.set(file.uri, media);
        uploads.push(media);
      }
      return uploads;
    } finally {
      setProgress(null);
    }
  }

  /** Returns the media id of `photo`, which it uploads if it is a new file. */
  async function uploadPhoto(photo: EditablePhoto): Promise<string | null> {
    if (photo === null || typeof photo === 'string') return photo;
    const [media] = await uploadFiles([photo]);
    return media!.id;
  }

  return {
    /** From 0 to 1 over all files, or null while nothing uploads. */
    progress,
    uploadFiles,
    uploadPhoto,
  };
}
