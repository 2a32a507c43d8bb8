import type { FileSystem } from '@/adapters/files';

import { ApiError } from './http';
import type { MediaTransport } from './media';

export const EXPORT_DIRECTORY_NAME = 'export';
const TOO_MANY_REQUESTS_STATUS = 429;

interface ExportOptions extends Pick<MediaTransport, 'apiUrl' | 'getAccessToken'> {
  files: FileSystem;
  fileName: string;
  signal: AbortSignal;
}

/** Downloads the account's archive to a file, and opens the share sheet to save it. */
export async function exportAccountData(options: ExportOptions): Promise<void> {
  const { apiUrl, getAccessToken, files, fileName, signal } = options;
  const directory = files.openDirectory('cache', EXPORT_DIRECTORY_NAME);
  const request = {
    url: `${apiUrl}/account/export`,
    headers: { Authorization: `Bearer ${getAccessToken()}` },
    signal,
  };
  const { uri } = await directory.downloadFile(request, 'export.zip').catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw new ApiError('network');
    throw error.status === TOO_MANY_REQUESTS_STATUS ? new ApiError('rate_limited') : error;
  });
  try {
    await files.shareFile({ uri, fileName, mime: 'application/zip' });
  } finally {
    await directory.deleteAllFiles();
  }
}
