import type { components } from './api.generated';

/** The server's request, response and event bodies, by their names in openapi.json. */
export type Schemas = components['schemas'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
