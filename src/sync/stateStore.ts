/** The part of a zustand store that this layer uses. */
export interface StateStore<State> {
  getState(): State;
  setState(update: Partial<State>): void;
  subscribe(listener: (state: State, previous: State) => void): () => void;
}

export type ById<Value> = Readonly<Record<string, Value>>;

/** Returns `record` with `value` at `id`, or without `id` if `value` is undefined. */
export function withEntry<Value>(
  record: ById<Value>,
  id: string,
  value: Value | undefined,
): ById<Value> {
  if (record[id] === value) return record;
  if (value !== undefined) return { ...record, [id]: value };
  const { [id]: _removedValue, ...otherEntries } = record;
  return otherEntries;
}

/** Returns `cached` if `fetched` has the same content, so that nothing is rendered or written. */
export function reuseIfEqual<Value>(cached: Value | undefined, fetched: Value): Value {
  return JSON.stringify(cached) === JSON.stringify(fetched) ? (cached as Value) : fetched;
}
