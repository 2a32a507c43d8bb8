import type { FileSystem, TransferOptions } from '@/adapters/files';
import { MAX_MEDIA_CHECK_COUNT } from '@/constants/limits.generated';
import type { Schemas } from '@/types/api';

import { ApiError, type HttpClient } from './http';

export type Media = Schemas['Media'];
type MediaKind = Schemas['MediaKind'];
export type MediaVariant = 'content' | 'thumbnail';

/** Media of which only the id may be known, such as an avatar. Without `kind`, it is an image. */
export type MediaReference = Pick<Media, 'id'> & Partial<Media>;

interface LocalMediaProperties {
  kind: MediaKind;
  mime: string;
  bytes: number;
  fileName?: string;
  width?: number;
  height?: number;
  durationSec?: number;
  waveform?: number[];
}

/** A file on this device that is ready to upload. */
export interface LocalMedia extends LocalMediaProperties {
  uri: string;
}

/** A file of the outbox. It has no URI, because iOS moves the app's directory on each update. */
export interface Attachment extends LocalMediaProperties {
  fileKey: string;
}

export interface MediaTransport {
  apiUrl: string;
  http: HttpClient;
  files: FileSystem;
  getAccessToken: () => string;
}

export function createDownloadError(status: number): ApiError {
  return new ApiError(status === 404 ? 'not_found' : 'server_error', status);
}

export function buildMediaRequest(
  { apiUrl, getAccessToken }: MediaTransport,
  mediaId: string,
  variant: MediaVariant,
) {
  return {
    url: `${apiUrl}/media/${mediaId}/${variant}`,
    headers: { Authorization: `Bearer ${getAccessToken()}` },
  };
}

/** Returns those of `mediaIds` that the account may not download. */
export async function fetchUnavailableMediaIds(
  http: HttpClient,
  mediaIds: string[],
): Promise<string[]> {
  const unavailableIds: string[] = [];
  for (let start = 0; start < mediaIds.length; start += MAX_MEDIA_CHECK_COUNT) {
    const request = { mediaIds: mediaIds.slice(start, start + MAX_MEDIA_CHECK_COUNT) };
    const { data } = await http.post<Schemas['MediaAvailability']>('/media/availability', request);
    unavailableIds.push(...data.unavailableIds);
  }
  return unavailableIds;
}

function parseErrorCode(body: string): string {
  try {
    return JSON.parse(body).code ?? 'server_error';
  } catch {
    return 'server_error'; // A proxy answers with HTML.
  }
}

/** Rejects with an ApiError, whose code is `cancelled` once `signal` aborts. */
export async function uploadMedia(
  transport: MediaTransport,
  { uri, kind, mime, bytes, fileName }: LocalMedia,
  { signal, onProgress }: TransferOptions = {},
): Promise<Media> {
  const { data: target } = await transport.http.post<Schemas['UploadTarget']>(
    '/media',
    { kind, mime, bytes, fileName },
    { signal },
  );
  // The URL is built from the app's own server address, the only one that may receive the token.
  const request = { ...buildMediaRequest(transport, target.id, 'content'), signal, onProgress };
  const { status, body } = await transport.files.uploadFile(request, uri).catch(() => {
    throw new ApiError(signal?.aborted ? 'cancelled' : 'network');
  });
  if (status !== 200) throw new ApiError(parseErrorCode(body), status);
  return JSON.parse(body);
}
