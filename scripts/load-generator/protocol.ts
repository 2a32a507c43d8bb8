/** What the workloads need from a chat server. Clients are numbered from 0. */

export const HOST = '127.0.0.1';
export const RESPONSE_TIMEOUT_MS = 30_000;

export type SendBody = (body: string) => void;

export interface ChatProtocol {
  /** Signs the client in and marks it online. `onMessage` receives each body's leading number. */
  connectClient(clientIndex: number, onMessage: (messageNumber: number) => void): Promise<void>;
  openDirectChat(senderIndex: number, recipientIndex: number): SendBody;
  /** Returns a function with which client 0 sends to the first `memberCount` clients. */
  openGroup(memberCount: number): Promise<SendBody>;
}

export function exitWithError(error: unknown): never {
  console.error(error);
  process.exit(1);
}

export function createTimedPromise<Value>(
  description: string,
  executor: (resolve: (value: Value) => void) => void,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${description}: timeout after ${RESPONSE_TIMEOUT_MS} ms`)),
      RESPONSE_TIMEOUT_MS,
    );
    executor((value) => {
      clearTimeout(timer);
      resolve(value);
    });
  });
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index must be below ${items.length}, got ${index}`);
  return item;
}
