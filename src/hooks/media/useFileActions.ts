import { useTranslation } from 'react-i18next';

import type { NamedFile } from '@/adapters/files';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { MediaReference } from '@/services/media';
import { showToast } from '@/store/toast';

function createNamedFile({ id, mime = 'image/jpeg', fileName }: MediaReference, uri: string) {
  const defaultName = `Kinloop-${id.slice(0, 8)}.${mime.split('/')[1]}`;
  return { uri, mime, fileName: fileName ?? defaultName } satisfies NamedFile;
}

/** Hands a downloaded file to other apps. */
export function useFileActions() {
  const { t } = useTranslation();
  const { files } = useAccountScope().adapters;

  return {
    shareFile(media: MediaReference, uri: string): void {
      files.shareFile(createNamedFile(media, uri)).catch(() => showToast(t('media.shareFailed')));
    },
    openFile(media: MediaReference, uri: string): void {
      files.openFile(createNamedFile(media, uri)).catch(() => showToast(t('media.openFailed')));
    },
  };
}
