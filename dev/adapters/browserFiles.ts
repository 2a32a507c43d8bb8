import axios, { isAxiosError } from 'axios';

import type { FileDirectory, FileSystem, NamedFile, StoredFile } from '@/adapters/files';
import { createDownloadError } from '@/services/media';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function describeBlob(name: string, blob: Blob): StoredFile {
  return { name, uri: URL.createObjectURL(blob), bytes: blob.size, modifiedAt: Date.now() };
}

/** Keeps a directory in the browser's Cache Storage, which survives a reload. */
function openDirectory(area: string, directoryName: string): FileDirectory {
  const cacheName = `${area}/${directoryName}`;

  async function writeBlob(name: string, blob: Blob): Promise<StoredFile> {
    await (await caches.open(cacheName)).put(`/${name}`, new Response(blob));
    return describeBlob(name, blob);
  }

  return {
    async listFiles() {
      const cache = await caches.open(cacheName);
      return Promise.all(
        (await cache.keys()).map(async (request) => {
          const response = await cache.match(request);
          return describeBlob(new URL(request.url).pathname.slice(1), await response!.blob());
        }),
      );
    },
    hasFile: async (name) => (await caches.match(`/${name}`, { cacheName })) !== undefined,
    copyFile: async (sourceUri, name) => writeBlob(name, await readBlob(sourceUri)),
    async downloadFile({ url, headers, signal, onProgress }, name) {
      try {
        const response = await axios.get<Blob>(url, {
          headers,
          signal,
          responseType: 'blob',
          onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
        });
        return await writeBlob(name, response.data);
      } catch (error) {
        const status = isAxiosError(error) && error.response?.status;
        throw status ? createDownloadError(status) : error;
      }
    },
    deleteFile: async (name) => void (await (await caches.open(cacheName)).delete(`/${name}`)),
    deleteAllFiles: async () => void (await caches.delete(cacheName)),
  };
}

async function saveFile({ uri, fileName }: NamedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const browserFiles: FileSystem = {
  openDirectory,
  shareFile: saveFile,
  openFile: saveFile,
  getFileSize: async (uri) => (await readBlob(uri)).size,
  async uploadFile({ url, headers, signal, onProgress }, uri) {
    const { status, data } = await axios.putForm<string>(
      url,
      { file: await readBlob(uri) },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      },
    );
    return { status, body: data };
  },
  // A browser's pickers make no copies.
  deleteTemporaryFiles: async () => {},
};
