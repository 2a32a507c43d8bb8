import { ApiError } from '@/services/http';

import type { ChatStore } from './chatState';
import type { OutboxEntry } from './outboxEntry';
import { readRecord } from './persistedRecord';
import { withEntry } from './stateStore';
import type { KeyValueStorage } from './storage';
import { TaskQueue } from './taskQueue';

const KEY_PREFIX = 'outbox.';

/** The outbox's entries, in the store and on the device. Each entry has its own storage key. */
export class OutboxEntries {
  private readonly storageQueue = new TaskQueue();

  constructor(
    private readonly store: ChatStore,
    private readonly storage: KeyValueStorage,
  ) {}

  async restoreEntries(): Promise<void> {
    const entries = Object.values(await readRecord<OutboxEntry>(this.storage, KEY_PREFIX));
    const outbox: Record<string, OutboxEntry[]> = {};
    for (const entry of entries.sort((first, second) => first.position - second.position)) {
      (outbox[entry.message.conversationId] ??= []).push(entry);
    }
    this.store.setState({ outbox });
  }

  listEntries(conversationId?: string): OutboxEntry[] {
    const { outbox } = this.store.getState();
    return conversationId ? (outbox[conversationId] ?? []) : Object.values(outbox).flat();
  }

  findEntry(messageId: string, conversationId?: string): OutboxEntry | undefined {
    return this.listEntries(conversationId).find(({ message }) => message.id === messageId);
  }

  /** Shows `entry` only once it is on the device. Rejects with code `storage_failed`. */
  async addEntry(entry: OutboxEntry): Promise<void> {
    await this.writeEntry(entry);
    const { conversationId } = entry.message;
    this.setEntries(conversationId, [...this.listEntries(conversationId), entry]);
  }

  async updateEntry(messageId: string, update: (entry: OutboxEntry) => OutboxEntry) {
    const entry = this.findEntry(messageId);
    if (!entry) return;
    const updatedEntry = update(entry);
    const { conversationId } = entry.message;
    this.setEntries(
      conversationId,
      this.listEntries(conversationId).map((other) => (other === entry ? updatedEntry : other)),
    );
    // If this write fails, a restart finds the earlier version and repeats one step.
    await this.writeEntry(updatedEntry).catch(() => undefined);
  }

  removeFromStore({ message: { id, conversationId } }: OutboxEntry): void {
    const entries = this.listEntries(conversationId).filter(({ message }) => message.id !== id);
    this.setEntries(conversationId, entries);
  }

  /** Rejects with code `storage_failed`. */
  removeFromStorage({ message }: OutboxEntry): Promise<void> {
    return this.runStorageTask(() => this.storage.removeValues([KEY_PREFIX + message.id]));
  }

  private writeEntry(entry: OutboxEntry): Promise<void> {
    return this.runStorageTask(() => this.storage.writeValue(KEY_PREFIX + entry.message.id, entry));
  }

  private async runStorageTask(task: () => Promise<void>): Promise<void> {
    try {
      await this.storageQueue.runTask(KEY_PREFIX, task);
    } catch {
      throw new ApiError('storage_failed');
    }
  }

  private setEntries(conversationId: string, entries: OutboxEntry[]): void {
    const value = entries.length > 0 ? entries : undefined;
    this.store.setState({ outbox: withEntry(this.store.getState().outbox, conversationId, value) });
  }
}
