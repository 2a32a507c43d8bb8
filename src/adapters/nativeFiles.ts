import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { EXPORT_DIRECTORY_NAME } from '@/services/dataExport';
import { createDownloadError } from '@/services/media';
import { createSafeFileName } from '@/utils/fileNames';

import type { FileDirectory, FileSystem, NamedFile, StoredFile } from './files';

const PARTIAL_DIRECTORY_NAME = 'partial';
const SHARED_DIRECTORY_NAME = 'shared';
const TEMPORARY_DIRECTORY_NAMES = [
  PARTIAL_DIRECTORY_NAME,
  SHARED_DIRECTORY_NAME,
  EXPORT_DIRECTORY_NAME,
  // Created by the Expo modules of these names.
  'Audio',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
];
const FLAG_GRANT_READ_URI_PERMISSION = 1;

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function createDirectory(directory: Directory): Directory {
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function describeFile(file: File): StoredFile {
  return { name: file.name, uri: file.uri, bytes: file.size, modifiedAt: file.lastModified ?? 0 };
}

/** Writes to a temporary file and then moves it, so that a killed app leaves no partial file. */
async function writeFile(
  directory: Directory,
  name: string,
  write: (file: File) => Promise<unknown>,
): Promise<StoredFile> {
  const partialDirectory = createDirectory(new Directory(Paths.cache, PARTIAL_DIRECTORY_NAME));
  const file = new File(partialDirectory, randomUUID());
  try {
    await write(file);
    await file.move(new File(createDirectory(directory), name), { overwrite: true });
  } catch (error) {
    deleteEntry(file);
    throw error;
  }
  return describeFile(new File(directory, name));
}

function openDirectory(area: 'cache' | 'document', directoryName: string): FileDirectory {
  const directory = new Directory(Paths[area], directoryName);
  return {
    async listFiles() {
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map(describeFile);
    },
    hasFile: async (name) => new File(directory, name).exists,
    copyFile: (sourceUri, name) =>
      writeFile(directory, name, (file) => new File(sourceUri).copy(file)),
    downloadFile: ({ url, headers, signal, onProgress }, name) =>
      writeFile(directory, name, (file) =>
        File.downloadFileAsync(url, file, {
          headers,
          signal,
          onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten / totalBytes),
        }).catch((error: unknown) => {
          // The library reports the HTTP status only in the message.
          const status = /status:? (\d{3})/.exec(String(error))?.[1];
          throw status ? createDownloadError(Number(status)) : error;
        }),
      ),
    deleteFile: async (name) => deleteEntry(new File(directory, name)),
    deleteAllFiles: async () => deleteEntry(directory),
  };
}

/** Other apps show a file's name and choose a viewer by its extension. */
async function createNamedCopy({ uri, fileName }: NamedFile): Promise<File> {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  deleteEntry(directory);
  const copy = new File(createDirectory(directory), createSafeFileName(fileName));
  await new File(uri).copy(copy);
  return copy;
}

async function shareFile(file: NamedFile): Promise<void> {
  await shareAsync((await createNamedCopy(file)).uri, { mimeType: file.mime });
}

/** The iOS share sheet offers the system viewer. On Android it serves types without a viewer. */
async function openFile(file: NamedFile): Promise<void> {
  if (Platform.OS !== 'android') return shareFile(file);
  const copy = await createNamedCopy(file);
  await startActivityAsync('android.intent.action.VIEW', {
    data: copy.contentUri,
    type: file.mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => shareAsync(copy.uri, { mimeType: file.mime }));
}

async function deleteTemporaryFiles(): Promise<void> {
  TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteEntry(new Directory(Paths.cache, name)));
}

export function createNativeFiles(): FileSystem {
  // Nothing refers to the previous launch's copies. After a failure, the next launch tries again.
  deleteTemporaryFiles().catch(() => undefined);
  return {
    openDirectory,
    shareFile,
    openFile,
    deleteTemporaryFiles,
    getFileSize: async (uri) => new File(uri).size,
    uploadFile: ({ url, headers, signal, onProgress }, uri) =>
      new File(uri).upload(url, {
        httpMethod: 'PUT',
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        // A background session waits for a network without ever failing, so no error would show.
        sessionType: 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
      }),
  };
}
