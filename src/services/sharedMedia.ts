import type { Page, Schemas } from '@/types/api';

import { requireUuid, type HttpClient } from './http';
import type { Message } from './messages';

const PAGE_SIZE = 60;

export type SharedMediaCategory = Schemas['SharedMediaCategory'];

/** Fetches the messages with an attachment of `category`, newest first. */
export async function fetchSharedMedia(
  http: HttpClient,
  conversationId: string,
  category: SharedMediaCategory,
  cursor: string | null,
): Promise<Page<Message>> {
  const params = { category, cursor, limit: PAGE_SIZE };
  const path = `/conversations/${requireUuid(conversationId)}/media`;
  return (await http.get<Page<Message>>(path, { params })).data;
}
