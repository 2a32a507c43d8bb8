import type { KeyValueStorage } from '@/sync/storage';

/** One device's storage. It records the size of each write, and fails on request. */
export class MemoryStorage implements KeyValueStorage {
  isFailing = false;
  writtenLengths: number[] = [];

  constructor(private readonly values = new Map<string, string>()) {}

  async readValue(key: string) {
    return JSON.parse(this.values.get(key) ?? 'null');
  }

  async writeValue(key: string, value: unknown) {
    if (this.isFailing) throw new Error('database or disk is full');
    const json = JSON.stringify(value);
    this.writtenLengths.push(json.length);
    this.values.set(key, json);
  }

  async removeValues(keys: string[]) {
    if (this.isFailing) throw new Error('database or disk is full');
    keys.forEach((key) => this.values.delete(key));
  }

  async listKeys() {
    return [...this.values.keys()];
  }

  /** Returns what a process that is killed now would leave behind. */
  createSnapshot() {
    return new MemoryStorage(new Map(this.values));
  }

  getContents() {
    return [...this.values.values()].join('');
  }
}
