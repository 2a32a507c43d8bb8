import type { ById } from './stateStore';
import type { KeyValueStorage } from './storage';
import { TaskQueue } from './taskQueue';

/** Reads the values whose keys start with `keyPrefix`. Rejects if one cannot be read. */
export async function readRecord<Value>(
  storage: Pick<KeyValueStorage, 'listKeys' | 'readValue'>,
  keyPrefix: string,
): Promise<ById<Value>> {
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = await Promise.all(
    keys.map(async (key) => {
      const value = await storage.readValue<Value>(key);
      return value === null ? [] : [[key.slice(keyPrefix.length), value] as const];
    }),
  );
  return Object.fromEntries(entries.flat());
}

/** Mirrors a record in storage, one key per entry, and writes only the entries that changed. */
export class PersistedRecord<Value> {
  private readonly queue = new TaskQueue();
  private readonly storedValues = new Map<string, Value>();
  private record: ById<Value> = {};

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly toStoredValue: (value: Value) => Value = (value) => value,
  ) {}

  /** Skips an entry that cannot be read, such as a cached value over Android's size limit. */
  async restoreRecord(): Promise<ById<Value>> {
    this.record = await readRecord<Value>(
      {
        listKeys: () => this.storage.listKeys(),
        readValue: <Entry>(key: string) => this.storage.readValue<Entry>(key).catch(() => null),
      },
      this.keyPrefix,
    );
    Object.entries(this.record).forEach(([id, value]) => this.storedValues.set(id, value));
    return this.record;
  }

  setRecord(record: ById<Value>): void {
    if (record === this.record) return;
    this.record = record;
    void this.flush();
  }

  /** Resolves once the current record has been written. A failed entry is tried at the next flush. */
  flush(): Promise<void> {
    return this.queue.runCoalescedTask(this.keyPrefix, 'flush', async () => {
      const { record } = this;
      const ids = new Set([...this.storedValues.keys(), ...Object.keys(record)]);
      const changedIds = [...ids].filter((id) => record[id] !== this.storedValues.get(id));
      await Promise.allSettled(changedIds.map((id) => this.writeEntry(id, record[id])));
    });
  }

  private async writeEntry(id: string, value: Value | undefined): Promise<void> {
    if (value === undefined) {
      await this.storage.removeValues([this.keyPrefix + id]);
      this.storedValues.delete(id);
    } else {
      await this.storage.writeValue(this.keyPrefix + id, this.toStoredValue(value));
      this.storedValues.set(id, value);
    }
  }
}
