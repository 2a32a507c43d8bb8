import type { ConversationSyncState } from '@/services/conversations';
import { reportSeen } from '@/services/messages';
import type { RealtimeClient } from '@/services/realtime';

import type { ChatCache } from './chatCache';
import { advanceReadPosition } from './summary';
import { TaskQueue } from './taskQueue';

/** Advances the user's read positions, on this device first and then on the server. */
export class ReadReporter {
  private readonly queue = new TaskQueue();

  constructor(
    private readonly cache: ChatCache,
    private readonly realtime: RealtimeClient,
    private readonly userId: string,
  ) {}

  /** Marks the conversation as read, if its screen shows the newest messages without a gap. */
  markAsSeen(conversationId: string): void {
    const conversation = this.cache.getConversation(conversationId);
    const thread = this.cache.getThread(conversationId);
    if (!conversation || !thread || thread.detachedRange) return;
    const lastMessage = conversation.lastMessage;
    if (!lastMessage || lastMessage.sequenceNumber <= conversation.lastReadSequence) return;
    if (thread.cursor < Math.max(conversation.changeSequence, lastMessage.sequenceNumber)) return;
    if (lastMessage.senderId === this.userId && conversation.unreadCount === 0) return;

    this.cache.updateConversation(conversationId, (summary) =>
      advanceReadPosition(summary, lastMessage.sequenceNumber, lastMessage.id),
    );
    void this.reportPosition(conversationId);
  }

  /** Reports a position that was reached offline, or whose report was lost. */
  async reportIfAhead({ id, lastReadSequence }: ConversationSyncState): Promise<void> {
    const cachedSequence = this.cache.getConversation(id)?.lastReadSequence ?? 0;
    if (cachedSequence > lastReadSequence) await this.reportPosition(id);
  }

  private reportPosition(conversationId: string): Promise<void> {
    return this.queue.runCoalescedTask(conversationId, 'report', async () => {
      const messageId = this.cache.getConversation(conversationId)?.lastReadMessageId;
      if (!messageId) return;
      // After a failure the position stays ahead of the server's, so the next sync reports it.
      await reportSeen(this.realtime, { conversationId, messageId }).catch(() => undefined);
    });
  }
}
