import type { Schemas } from '@/types/api';

import { fetchAllPages, requireUuid, type HttpClient } from './http';

export type Conversation = Schemas['ConversationResponse'];
export type ConversationDetail = Schemas['ConversationDetail'];
export type ConversationSyncState = Schemas['ConversationSyncState'];
export type Participant = Schemas['Participant'];
export type ChatSettingsUpdate = Schemas['ChatSettingsUpdate'];

/** What a conversation's screen shows around the messages. A new message changes none of it. */
export function getConversationProfile(conversation: Conversation) {
  const { id, type, peer, name, photoMediaId, rules, memberCount } = conversation;
  const { membershipState, role, relation, sendRestriction, hasSeenRules } = conversation;
  return {
    id,
    type,
    peer,
    name,
    photoMediaId,
    rules,
    memberCount,
    membershipState,
    role,
    relation,
    sendRestriction,
    hasSeenRules,
  };
}

export type ConversationProfile = ReturnType<typeof getConversationProfile>;

export function fetchConversations(http: HttpClient): Promise<Conversation[]> {
  return fetchAllPages(http, '/conversations');
}

export async function fetchSyncState(http: HttpClient): Promise<Schemas['SyncState']> {
  return (await http.get('/conversations/sync-state')).data;
}

export async function fetchConversation(http: HttpClient, id: string): Promise<ConversationDetail> {
  return (await http.get(`/conversations/${requireUuid(id)}`)).data;
}

/** For `type: 'direct'`, returns the pair's existing conversation if it has one. */
export async function createConversation(
  http: HttpClient,
  request: Schemas['ConversationRequest'],
): Promise<ConversationDetail> {
  return (await http.post('/conversations', request)).data;
}

export async function updateChatSettings(
  http: HttpClient,
  id: string,
  update: ChatSettingsUpdate,
): Promise<ConversationDetail> {
  return (await http.patch(`/conversations/${id}/settings`, update)).data;
}
