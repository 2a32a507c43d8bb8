// Deletes the files on this device that the account may no longer see, or that nothing uses.
import { fetchUnavailableMediaIds } from '@/services/media';
import type { Message } from '@/services/messages';
import { TaskQueue } from '@/sync/taskQueue';
import { isTombstone } from '@/sync/thread';

import type { AccountScope } from './accountScope';

// An event starts a check at once. A connection starts one only after this interval.
const CONNECTION_CHECK_INTERVAL_MS = 60 * 60 * 1000;
const ATTACHMENT_KINDS: Message['kind'][] = ['image', 'video', 'file', 'voice'];

/**
 * A tombstone has no media id, and a block or an erasure names no content. Where the device cannot
 * tell which files are affected, it asks the server about every cached one.
 */
export function keepMediaCacheCurrent(scope: AccountScope): void {
  const { http, realtime, chats, mediaCache, addCleanup } = scope;
  const queue = new TaskQueue();
  const handledTombstoneIds = new Set<string>();
  let lastCheckTime = 0;

  function requestCheck(): void {
    void queue.runCoalescedTask('media', 'check', async () => {
      try {
        const unavailableIds = await fetchUnavailableMediaIds(http, mediaCache.listMediaIds());
        await mediaCache.removeMedia(unavailableIds);
        lastCheckTime = Date.now();
      } catch {
        // The next connection repeats the check.
        lastCheckTime = 0;
      }
    });
  }

  function handleMessage(message: Message, previous: Message | undefined): void {
    if (previous?.mediaId && !message.mediaId) void mediaCache.removeMedia([previous.mediaId]);

    const isDeletedAttachment = isTombstone(message) && ATTACHMENT_KINDS.includes(message.kind);
    if (previous || !isDeletedAttachment || handledTombstoneIds.has(message.id)) return;
    handledTombstoneIds.add(message.id);
    requestCheck();
  }

  addCleanup(chats.cache.subscribeToMessages(handleMessage));
  addCleanup(realtime.subscribe('user:updated', requestCheck));
  addCleanup(
    realtime.subscribeToStatus((status) => {
      const isDue = Date.now() - lastCheckTime > CONNECTION_CHECK_INTERVAL_MS;
      if (status === 'connected' && isDue) requestCheck();
    }),
  );
}

/** An app that is killed between storing a file and queuing its message leaves the file behind. */
export function deleteOrphanedAttachments({
  chats,
  voice,
  attachments,
}: AccountScope): Promise<void> {
  const entries = Object.values(chats.store.getState().outbox).flat();
  const usedAttachments = [
    ...entries.map(({ attachment }) => attachment),
    ...Object.values(voice.drafts.getState()),
  ];
  return attachments.deleteFilesExcept(
    usedAttachments.flatMap((attachment) => attachment?.fileKey ?? []),
  );
}
