import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

import type { Message } from '@/services/messages';

import { buildCredentials, signUp } from '../../e2e/harness/users';
import { API_URL, createDirectConversation, createFriendship, type TestUser } from '../factories';

/** Two new friends and the id of their direct conversation. */
export async function createChat(apiUrl = API_URL) {
  const user = await signUp(apiUrl, buildCredentials({ displayName: 'Alex Rivera' }));
  return { user, ...(await addPeer(user)) };
}

export async function addPeer(user: TestUser, displayName = 'Maya Lindqvist') {
  const peer = await signUp(user.api.defaults.baseURL!, buildCredentials({ displayName }));
  await createFriendship(user, peer);
  return { peer, conversationId: await createDirectConversation(user, peer) };
}

/** Returns `prefix 1`, `prefix 2` … */
export function createBodies(count: number, prefix = 'message'): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

export function connectSocket(user: TestUser) {
  const options = { transports: ['websocket'], auth: { token: user.token }, forceNew: true };
  return io(user.api.defaults.baseURL, options);
}

export async function markAsSeen(reader: TestUser, { id, conversationId }: Message) {
  const socket = connectSocket(reader);
  await socket.emitWithAck('message:seen', { conversationId, messageId: id });
  socket.disconnect();
}

/** Sends the texts in order on one temporary socket, and returns the stored messages. */
export async function sendTexts(sender: TestUser, conversationId: string, bodies: string[]) {
  const socket = connectSocket(sender);
  const acknowledgements = await Promise.all(
    bodies.map((body) =>
      socket.emitWithAck('message:send', { id: randomUUID(), conversationId, kind: 'text', body }),
    ),
  );
  socket.disconnect();
  return acknowledgements.map(({ message }) => message as Message);
}

/** The whole history as the server has it, oldest first. */
export async function fetchAllMessages(user: TestUser, conversationId: string) {
  const messages: Message[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { cursor, limit: 100 };
    const { data } = await user.api.get(`/conversations/${conversationId}/messages`, { params });
    messages.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return messages.reverse();
}

export async function fetchAllBodies(user: TestUser, conversationId: string) {
  return (await fetchAllMessages(user, conversationId)).map(({ body }) => body);
}

export async function deleteForEveryone(sender: TestUser, messageId: string) {
  await sender.api.delete(`/messages/${messageId}?scope=everyone`);
}
