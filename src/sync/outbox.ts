import { randomUUID } from 'expo-crypto';

import { ApiError, hasErrorCode } from '@/services/http';
import { type Message, RefusalError, sendMessage } from '@/services/messages';
import type { RealtimeClient } from '@/services/realtime';
import { calculateRetryDelayMs } from '@/utils/backoff';

import type { ChatStore } from './chatState';
import { OutboxEntries } from './outboxEntries';
import {
  type AttachmentUploader,
  createOutboxEntry,
  createSendRequest,
  markAsFailed,
  type OutboxEntry,
  type OutgoingContent,
} from './outboxEntry';
import { withEntry } from './stateStore';
import type { KeyValueStorage } from './storage';

const MAX_PENDING_DURATION_MS = 24 * 60 * 60 * 1000;

function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError) || error instanceof RefusalError) return false;
  const { code, status } = error;
  if (status === undefined || code === 'upload_incomplete') return true;
  return status === 401 || status === 429 || status >= 500;
}

/** The work on the first pending entry of one conversation. */
interface Delivery {
  messageId: string;
  abortController: AbortController;
  failureCount: number;
  hasRepeatedUpload?: boolean;
  /** Set between two attempts. */
  retryTimer?: ReturnType<typeof setTimeout>;
}

interface OutboxDependencies {
  userId: string;
  store: ChatStore;
  storage: KeyValueStorage;
  realtime: RealtimeClient;
  uploader: AttachmentUploader;
  onAcknowledged: (message: Message) => void;
}

/** Sends one message at a time per conversation, always under the same id, until it is stored. */
export class Outbox {
  private readonly entries: OutboxEntries;
  private readonly deliveries = new Map<string, Delivery>();
  private lastPosition = 0;
  private expiryTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.entries = new OutboxEntries(dependencies.store, dependencies.storage);
  }

  async restore(): Promise<void> {
    await this.entries.restoreEntries();
    const positions = this.entries.listEntries().map(({ position }) => position);
    this.lastPosition = Math.max(0, ...positions);
    this.expireEntries();
  }

  /**
   * Resolves with the message id once the message is stored on this device. If it rejects (code
   * `storage_failed`), nothing was queued, and the caller keeps the user's input.
   */
  async enqueueMessage(conversationId: string, content: OutgoingContent): Promise<string> {
    const { userId, store } = this.dependencies;
    const id = randomUUID();
    const createdAt = new Date(Date.now() + store.getState().clockOffsetMs).toISOString();
    this.lastPosition += 1;
    const identity = { id, conversationId, senderId: userId, createdAt };
    await this.entries.addEntry(createOutboxEntry(identity, content, this.lastPosition));
    this.expireEntries();
    this.deliverNextEntry(conversationId);
    return id;
  }

  async retryMessage(messageId: string): Promise<void> {
    await this.entries.updateEntry(messageId, (entry) => ({
      ...entry,
      errorCode: null,
      // The server removes an upload that no message has used for 24 hours.
      uploadedMediaId: null,
      queuedAt: Date.now(),
    }));
    this.flush();
  }

  /** Cancels an upload, or deletes an unsent message. Rejects with code `storage_failed`. */
  async discardMessage(messageId: string): Promise<void> {
    const entry = this.entries.findEntry(messageId);
    if (!entry) return;
    await this.entries.removeFromStorage(entry);
    this.removeEntry(entry);
    await this.releaseAttachment(entry);
  }

  /** Clears the entry of a message that the server has stored, however the copy arrived. */
  confirmMessage(message: Message): void {
    const entry = this.entries.findEntry(message.id, message.conversationId);
    if (!entry) return;
    this.removeEntry(entry);
    this.entries
      .removeFromStorage(entry)
      .then(() => this.releaseAttachment(entry))
      // An entry that stays in storage is sent again after a restart, and the server ignores it.
      .catch(() => undefined);
  }

  /** Tries every conversation now, without waiting for its backoff. */
  flush(): void {
    this.expireEntries();
    for (const conversationId of Object.keys(this.dependencies.store.getState().outbox)) {
      if (this.deliveries.get(conversationId)?.retryTimer) this.cancelDelivery(conversationId);
      this.deliverNextEntry(conversationId);
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.expiryTimer);
    [...this.deliveries.keys()].forEach((conversationId) => this.cancelDelivery(conversationId));
  }

  private deliverNextEntry(conversationId: string): void {
    if (this.isStopped || this.deliveries.has(conversationId)) return;
    const entry = this.entries.listEntries(conversationId).find(({ errorCode }) => !errorCode);
    if (!entry) return;
    const abortController = new AbortController();
    const delivery = { messageId: entry.message.id, abortController, failureCount: 0 };
    this.deliveries.set(conversationId, delivery);
    void this.attemptDelivery(delivery);
  }

  private async attemptDelivery(delivery: Delivery): Promise<void> {
    const { realtime, onAcknowledged } = this.dependencies;
    const { messageId, abortController } = delivery;
    delivery.retryTimer = undefined;
    try {
      if (realtime.status !== 'connected') throw new ApiError('network');
      await this.uploadAttachment(delivery);
      const entry = this.entries.findEntry(messageId);
      if (!entry || abortController.signal.aborted) return;
      onAcknowledged(await sendMessage(realtime, createSendRequest(entry)));
    } catch (error) {
      if (abortController.signal.aborted) return;
      if (hasErrorCode(error, 'media_unavailable') && !delivery.hasRepeatedUpload) {
        // The server removed the upload while the message waited, so the next attempt repeats it.
        delivery.hasRepeatedUpload = true;
        void this.entries.updateEntry(messageId, (entry) => ({ ...entry, uploadedMediaId: null }));
      } else if (!isRetryable(error)) {
        return this.failEntry(messageId, error instanceof ApiError ? error.code : 'upload_failed');
      }
      delivery.failureCount += 1;
      const delayMs = calculateRetryDelayMs(delivery.failureCount);
      delivery.retryTimer = setTimeout(() => void this.attemptDelivery(delivery), delayMs);
      if (hasErrorCode(error, 'timeout')) void realtime.verifyConnection();
    }
  }

  private async uploadAttachment({ messageId, abortController }: Delivery): Promise<void> {
    const entry = this.entries.findEntry(messageId);
    if (!entry?.attachment || entry.uploadedMediaId) return;
    const { signal } = abortController;
    this.setUploadProgress(messageId, 0);
    try {
      const media = await this.dependencies.uploader.uploadAttachment(entry.attachment, {
        signal,
        onProgress: (fraction) => this.setUploadProgress(messageId, fraction),
      });
      if (signal.aborted) return;
      await this.entries.updateEntry(messageId, (current) => ({
        ...current,
        uploadedMediaId: media.id,
      }));
    } finally {
      this.setUploadProgress(messageId, undefined);
    }
  }

  private setUploadProgress(messageId: string, fraction: number | undefined): void {
    const { store } = this.dependencies;
    const uploadProgress = withEntry(store.getState().uploadProgress, messageId, fraction);
    store.setState({ uploadProgress });
  }

  private async releaseAttachment({ attachment }: OutboxEntry): Promise<void> {
    if (!attachment) return;
    // A file that cannot be deleted costs only space.
    await this.dependencies.uploader.releaseAttachment(attachment).catch(() => undefined);
  }

  private cancelDelivery(conversationId: string): void {
    const delivery = this.deliveries.get(conversationId);
    this.deliveries.delete(conversationId);
    delivery?.abortController.abort();
    clearTimeout(delivery?.retryTimer);
  }

  private continueAfterEntry({ message: { id, conversationId } }: OutboxEntry): void {
    if (this.deliveries.get(conversationId)?.messageId === id) this.cancelDelivery(conversationId);
    this.deliverNextEntry(conversationId);
  }

  private removeEntry(entry: OutboxEntry): void {
    this.entries.removeFromStore(entry);
    this.continueAfterEntry(entry);
  }

  private failEntry(messageId: string, errorCode: string): void {
    const entry = this.entries.findEntry(messageId);
    if (!entry) return;
    void this.entries.updateEntry(messageId, (current) => markAsFailed(current, errorCode));
    this.continueAfterEntry(entry);
  }

  /** Fails the entries that have been pending for 24 hours, and waits for the next of them. */
  private expireEntries(): void {
    clearTimeout(this.expiryTimer);
    const getRemainingMs = ({ queuedAt }: OutboxEntry) =>
      queuedAt + MAX_PENDING_DURATION_MS - Date.now();
    const listPendingEntries = () => this.entries.listEntries().filter((entry) => !entry.errorCode);
    // Newest first, so that failing one entry does not start the delivery of an expired one.
    for (const entry of listPendingEntries().reverse()) {
      if (getRemainingMs(entry) <= 0) this.failEntry(entry.message.id, 'send_expired');
    }
    const delaysMs = listPendingEntries().map(getRemainingMs);
    if (delaysMs.length === 0 || this.isStopped) return;
    const delayMs = Math.min(MAX_PENDING_DURATION_MS, ...delaysMs);
    this.expiryTimer = setTimeout(() => this.expireEntries(), delayMs);
  }
}
