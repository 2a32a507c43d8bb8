import type { Page, Schemas } from '@/types/api';

import { ApiError, fetchAllPages, type HttpClient } from './http';
import type { RealtimeClient } from './realtime';

export const HISTORY_PAGE_SIZE = 50;

export type Message = Schemas['MessageResponse'];
export type HistoryPage = Schemas['HistoryPage'];
type ChangesPage = Schemas['ChangesPage'];
export type DeletionScope = 'me' | 'everyone';
export type SendRequest = Schemas['SendMessageRequest'] | Schemas['ForwardMessageRequest'];

export type HistoryPosition =
  { beforeSequence: number } | { afterSequence: number } | { aroundMessageId: string };

/** A failure that a retry cannot correct, such as an acknowledgement with `retryable: false`. */
export class RefusalError extends ApiError {}

/** Fetches the page at `position`, or the newest page. */
export async function fetchHistory(
  http: HttpClient,
  conversationId: string,
  position?: HistoryPosition,
): Promise<HistoryPage> {
  const params = { ...position, limit: HISTORY_PAGE_SIZE };
  return (await http.get(`/conversations/${conversationId}/messages`, { params })).data;
}

export async function fetchChanges(
  http: HttpClient,
  conversationId: string,
  afterChangeSequence: number,
): Promise<ChangesPage> {
  const params = { afterChangeSequence };
  return (await http.get(`/conversations/${conversationId}/changes`, { params })).data;
}

export function fetchPinnedMessages(http: HttpClient, conversationId: string): Promise<Message[]> {
  return fetchAllPages(http, `/conversations/${conversationId}/pinned-messages`);
}

export async function fetchMessage(http: HttpClient, id: string): Promise<Message> {
  return (await http.get(`/messages/${id}`)).data;
}

/** Searches every conversation, or only `conversationId`. */
export async function searchMessages(
  http: HttpClient,
  params: { query: string; conversationId?: string; cursor: string | null },
): Promise<Page<Message>> {
  return (await http.get('/messages/search', { params })).data;
}

export async function deleteMessage(
  http: HttpClient,
  id: string,
  scope: DeletionScope,
): Promise<Message> {
  return (await http.delete(`/messages/${id}`, { params: { scope } })).data;
}

export async function editMessage(
  http: HttpClient,
  id: string,
  edit: Schemas['MessageEdit'],
): Promise<Message> {
  return (await http.patch(`/messages/${id}`, edit)).data;
}

/** A null `emoji` removes the caller's reaction. */
export async function setReaction(
  http: HttpClient,
  id: string,
  emoji: string | null,
): Promise<Message> {
  const path = `/messages/${id}/reaction`;
  return (await (emoji === null ? http.delete(path) : http.put(path, { emoji }))).data;
}

export async function setMessagePinned(
  http: HttpClient,
  id: string,
  isPinned: boolean,
): Promise<Message> {
  const path = `/messages/${id}/pin`;
  return (await (isPinned ? http.put(path) : http.delete(path))).data;
}

/** Resolves with the stored message. Rejects with a RefusalError, or a retryable ApiError. */
export async function sendMessage(
  realtime: RealtimeClient,
  request: SendRequest,
): Promise<Message> {
  const acknowledgement = await realtime.emitWithAck<
    Schemas['ClientEventAcknowledgements']['message:send']
  >('sourceMessageId' in request ? 'message:forward' : 'message:send', request);
  if ('message' in acknowledgement) return acknowledgement.message;
  const { code, retryable } = acknowledgement.error;
  throw retryable ? new ApiError(code) : new RefusalError(code);
}

export async function reportSeen(
  realtime: RealtimeClient,
  request: Schemas['SeenRequest'],
): Promise<void> {
  await realtime.emitWithAck('message:seen', request);
}
