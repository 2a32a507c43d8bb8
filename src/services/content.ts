import { MAX_CONTENT_CHECK_COUNT } from '@/constants/limits.generated';
import type { Schemas } from '@/types/api';

import type { HttpClient } from './http';

export type ContentKind = Schemas['ContentKind'];
export type ContentReference = Schemas['ContentReference'];

/** Returns those of `items` that the account may not see. */
export async function fetchUnavailableContent(
  http: HttpClient,
  items: ContentReference[],
): Promise<ContentReference[]> {
  const unavailableItems: ContentReference[] = [];
  for (let start = 0; start < items.length; start += MAX_CONTENT_CHECK_COUNT) {
    const { data } = await http.post<Schemas['ContentAvailability']>('/content/availability', {
      items: items.slice(start, start + MAX_CONTENT_CHECK_COUNT),
    });
    unavailableItems.push(...data.unavailableItems);
  }
  return unavailableItems;
}
