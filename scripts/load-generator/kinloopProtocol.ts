/** Kinloop, through the Socket.IO client that the app uses. */
import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';

import {
  type ChatProtocol,
  createTimedPromise,
  exitWithError,
  getItem,
  HOST,
  type SendBody,
} from './protocol';

export interface KinloopAccounts {
  tokens: string[];
  /** By the index of the pair's sender. */
  directConversationIds: string[];
  groupId: string;
}

export function createKinloopProtocol(ports: number[], accounts: KinloopAccounts): ChatProtocol {
  const sockets: Socket[] = [];

  function createSender(senderIndex: number, conversationId: string): SendBody {
    const socket = getItem(sockets, senderIndex);
    return (body) =>
      socket.emit(
        'message:send',
        { id: randomUUID(), conversationId, kind: 'text', body },
        (acknowledgement: { error?: object }) => {
          if (acknowledgement.error) exitWithError(acknowledgement.error);
        },
      );
  }

  return {
    async connectClient(clientIndex, onMessage) {
      // The two clients of a pair connect to different processes, which is the costlier case.
      const pairCount = accounts.directConversationIds.length;
      const processIndex = (clientIndex % pairCount) + Math.floor(clientIndex / pairCount);
      const port = getItem(ports, processIndex % ports.length);
      const socket = io(`http://${HOST}:${port}`, {
        auth: { token: getItem(accounts.tokens, clientIndex) },
        transports: ['websocket'],
        forceNew: true,
        reconnection: false,
      });
      sockets[clientIndex] = socket;
      socket.on('connect_error', exitWithError);
      socket.on('disconnect', exitWithError);
      socket.on('message:new', (message: { body: string }) =>
        onMessage(parseInt(message.body, 10)),
      );
      await createTimedPromise(`presence of client ${clientIndex}`, (resolve) =>
        socket.emit('presence:set', { online: true }, resolve),
      );
    },
    openDirectChat: (senderIndex) =>
      createSender(senderIndex, getItem(accounts.directConversationIds, senderIndex)),
    openGroup: async () => createSender(0, accounts.groupId),
  };
}
