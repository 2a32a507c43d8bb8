import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON values on the device. Android cannot read a value over about 2 MB. */
export interface KeyValueStorage {
  /** Resolves to null if the value is absent or corrupt. Rejects if the device cannot read it. */
  readValue<Value>(key: string): Promise<Value | null>;
  writeValue(key: string, value: unknown): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
  listKeys(): Promise<string[]>;
}

/** `multiGet` combines the reads of one tick, such as every cached chat, into one native call. */
async function readItem(key: string): Promise<string | null> {
  try {
    const [entry] = await AsyncStorage.multiGet([key]);
    return entry?.[1] ?? null;
  } catch {
    // One unreadable value fails every read that was combined with it.
    return AsyncStorage.getItem(key);
  }
}

/** The keys that start with `prefix`. */
export class PrefixedStorage implements KeyValueStorage {
  private isErased = false;

  constructor(private readonly prefix: string) {}

  async readValue<Value>(key: string): Promise<Value | null> {
    const json = await readItem(this.prefix + key);
    try {
      return JSON.parse(json ?? 'null');
    } catch {
      return null;
    }
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    if (!this.isErased) await AsyncStorage.setItem(this.prefix + key, JSON.stringify(value));
  }

  async removeValues(keys: string[]): Promise<void> {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => this.prefix + key));
  }

  async listKeys(): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Removes every value and ignores later writes, which a request in flight could still make. */
  async eraseValues(): Promise<void> {
    this.isErased = true;
    await this.removeValues(await this.listKeys());
  }
}

/** Values that belong to the installation and to no account. */
export const deviceStorage: KeyValueStorage = new PrefixedStorage('kinloop.');
