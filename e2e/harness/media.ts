import { readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../../scripts/paths';
import { sendMessage, type TestUser } from './users';

const TYPES_BY_EXTENSION: Record<string, { kind: string; mime: string }> = {
  '.jpg': { kind: 'image', mime: 'image/jpeg' },
  '.mp4': { kind: 'video', mime: 'video/mp4' },
  '.m4a': { kind: 'voice', mime: 'audio/mp4' },
  '.pdf': { kind: 'file', mime: 'application/pdf' },
};

export function getDemoFilePath(fileName: string): string {
  return path.join(REPOSITORY_ROOT, 'dev', 'media', fileName);
}

/** The body is built here because Jest's phone presets replace FormData with one without bytes. */
export function buildMultipartBody(content: Buffer) {
  const body = Buffer.concat([
    Buffer.from('--frame\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'),
    content,
    Buffer.from('\r\n--frame--\r\n'),
  ]);
  return { body, headers: { 'Content-Type': 'multipart/form-data; boundary=frame' } };
}

/** Uploads a file of dev/media, or `content` under that name, and returns the ready Media. */
export async function uploadDemoFile(
  user: TestUser,
  fileName: string,
  content: Buffer = readFileSync(getDemoFilePath(fileName)),
) {
  const type = TYPES_BY_EXTENSION[path.extname(fileName)];
  const target = await user.api.post('/media', { ...type, fileName, bytes: content.length });
  const { body, headers } = buildMultipartBody(content);
  return (await user.api.put(`/media/${target.data.id}/content`, body, { headers })).data;
}

/** Sends a file of dev/media and returns the stored message. */
export async function sendDemoFile(
  sender: TestUser,
  conversationId: string,
  fileName: string,
  body?: string,
) {
  const media = await uploadDemoFile(sender, fileName);
  return sendMessage(sender, conversationId, { kind: media.kind, mediaId: media.id, body });
}
