import type { Attachment } from '@/services/media';
import type { Message, SendRequest } from '@/services/messages';
import type { Schemas } from '@/types/api';

export interface AttachmentUploader {
  /** Resolves with the stored media. A network, timeout, 429 or 5xx ApiError is retried. */
  uploadAttachment(
    attachment: Attachment,
    options: { signal: AbortSignal; onProgress: (fraction: number) => void },
  ): Promise<{ id: string }>;
  /** Frees the local file. */
  releaseAttachment(attachment: Attachment): Promise<void>;
}

interface TextFields {
  body?: string | null;
  replyToId?: string | null;
  mentionedUserIds?: string[];
}

export type OutgoingContent =
  | (TextFields & { kind: 'text'; body: string; storyId?: string })
  | (TextFields & { kind: 'attachment'; attachment: Attachment })
  | { kind: 'location'; lat: number; lng: number; replyToId?: string | null }
  | { kind: 'sticker'; sticker: NonNullable<Message['sticker']>; replyToId?: string | null }
  | { kind: 'forward'; source: Message };

export interface OutboxEntry {
  /** The message as its bubble shows it. Its sequence numbers are 0, and `createdAt` is local. */
  message: Message;
  attachment: Attachment | null;
  /** Set once `attachment` is on the server. */
  uploadedMediaId: string | null;
  /** The message that this one forwards. */
  sourceMessageId: string | null;
  /** Orders the entries. */
  position: number;
  /** The device's time of the send, or of the latest Retry. */
  queuedAt: number;
  /** Null while the entry is pending. Otherwise it has failed, and waits for Retry or Delete. */
  errorCode: string | null;
}

const EMPTY_MESSAGE_FIELDS = {
  senderName: null,
  sequenceNumber: 0,
  changeSequence: 0,
  body: null,
  mediaId: null,
  media: null,
  lat: null,
  lng: null,
  stickerId: null,
  sticker: null,
  replyToId: null,
  storyId: null,
  mentionedUserIds: [],
  systemEvent: null,
  isForwarded: false,
  editedAt: null,
  pinnedAt: null,
  reactions: [],
  deletedForAll: false,
  isHidden: false,
  isCollapsed: false,
} satisfies Partial<Message>;

function getTextFields({ body, replyToId, mentionedUserIds }: TextFields): Partial<Message> {
  return {
    body: body?.trim() || null,
    replyToId: replyToId ?? null,
    mentionedUserIds: mentionedUserIds ?? [],
  };
}

function getContentFields(content: OutgoingContent): Pick<Message, 'kind'> & Partial<Message> {
  switch (content.kind) {
    case 'text':
      return { ...getTextFields(content), kind: 'text', storyId: content.storyId ?? null };
    case 'attachment':
      return { ...getTextFields(content), kind: content.attachment.kind };
    case 'location':
      return { ...getTextFields(content), kind: 'location', lat: content.lat, lng: content.lng };
    case 'sticker': {
      const { sticker } = content;
      return { ...getTextFields(content), kind: 'sticker', sticker, stickerId: sticker.id };
    }
    case 'forward': {
      const { kind, body, mediaId, media, lat, lng, stickerId, sticker } = content.source;
      return { kind, body, mediaId, media, lat, lng, stickerId, sticker, isForwarded: true };
    }
  }
}

export function createOutboxEntry(
  identity: Pick<Message, 'id' | 'conversationId' | 'senderId' | 'createdAt'>,
  content: OutgoingContent,
  position: number,
): OutboxEntry {
  return {
    message: { ...EMPTY_MESSAGE_FIELDS, ...identity, ...getContentFields(content) },
    attachment: content.kind === 'attachment' ? content.attachment : null,
    uploadedMediaId: null,
    sourceMessageId: content.kind === 'forward' ? content.source.id : null,
    position,
    queuedAt: Date.now(),
    errorCode: null,
  };
}

export function markAsFailed(entry: OutboxEntry, errorCode: string): OutboxEntry {
  const failedEntry = { ...entry, errorCode };
  if (errorCode !== 'source_unavailable') return failedEntry;
  // The forwarded message was deleted, and its content must not outlive it here.
  return { ...failedEntry, message: { ...entry.message, ...EMPTY_MESSAGE_FIELDS, kind: 'text' } };
}

export function createSendRequest(entry: OutboxEntry): SendRequest {
  const { message, sourceMessageId } = entry;
  const { id, conversationId, body, lat, lng, stickerId, replyToId, storyId } = message;
  if (sourceMessageId) return { id, conversationId, sourceMessageId };
  return {
    id,
    conversationId,
    kind: message.kind as Schemas['SendMessageRequest']['kind'],
    body,
    mediaId: entry.uploadedMediaId,
    lat,
    lng,
    stickerId,
    replyToId,
    storyId,
    mentionedUserIds: message.mentionedUserIds,
  };
}
