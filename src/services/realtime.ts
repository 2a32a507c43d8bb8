import { io, type Socket } from 'socket.io-client';

import type { Schemas } from '@/types/api';
import { calculateRetryDelayMs } from '@/utils/backoff';

import { ApiError, type Credentials } from './http';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const PING_TIMEOUT_MS = 3000;

type ServerEvents = Schemas['ServerEvents'];
type ClientEvents = Schemas['ClientEvents'];

/** `connecting` lasts until the first attempt ends; `disconnected` means that an attempt failed. */
export type RealtimeStatus = 'closed' | 'connecting' | 'connected' | 'disconnected';

/** The Socket.IO connection. While open, it reconnects after everything but `unauthorized`. */
export class RealtimeClient {
  status: RealtimeStatus = 'closed';
  private readonly socket: Socket;
  private readonly statusListeners = new Set<(status: RealtimeStatus) => void>();
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(apiUrl: string, credentials: Credentials) {
    this.socket = io(apiUrl, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      // The library's own reconnection stops after a refusal or a server-side disconnect.
      reconnection: false,
      auth: (sendAuth) => sendAuth({ token: credentials.getAccessToken() }),
    });
    this.socket.on('connect', () => {
      this.failureCount = 0;
      this.setStatus('connected');
    });
    this.socket.on('disconnect', () => this.scheduleReconnect());
    this.socket.on('connect_error', (error) => {
      if (error.message !== 'unauthorized') return this.scheduleReconnect();
      this.close();
      credentials.onUnauthorized();
    });
  }

  /** Connects now, without waiting for the backoff. A silently dead connection is replaced. */
  async verifyConnection(): Promise<void> {
    if (this.status === 'closed') this.setStatus('connecting');
    if (!this.socket.connected) return this.reconnect();
    try {
      await this.socket.timeout(PING_TIMEOUT_MS).emitWithAck('ping');
    } catch {
      if (this.status !== 'closed') this.reconnect();
    }
  }

  close(): void {
    this.setStatus('closed');
    clearTimeout(this.retryTimer);
    this.socket.disconnect();
  }

  subscribe<Name extends keyof ServerEvents>(
    name: Name,
    listener: (body: ServerEvents[Name]) => void,
  ): () => void {
    this.socket.on<string>(name, listener);
    return () => void this.socket.off<string>(name, listener);
  }

  subscribeToStatus(listener: (status: RealtimeStatus) => void): () => void {
    this.statusListeners.add(listener);
    return () => void this.statusListeners.delete(listener);
  }

  /** Drops the event while disconnected, where the library would buffer it and send it late. */
  emitEvent<Name extends keyof ClientEvents>(name: Name, body: ClientEvents[Name]): void {
    if (this.socket.connected) this.socket.emit(name, body);
  }

  /** Rejects with an ApiError whose code is `network` or `timeout` if no acknowledgement comes. */
  async emitWithAck<Acknowledgement, Name extends keyof ClientEvents = keyof ClientEvents>(
    name: Name,
    body: ClientEvents[Name],
  ): Promise<Acknowledgement> {
    if (!this.socket.connected) throw new ApiError('network');
    try {
      return await this.socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(name, body);
    } catch {
      throw new ApiError(this.socket.connected ? 'timeout' : 'network');
    }
  }

  private reconnect(): void {
    this.socket.disconnect();
    clearTimeout(this.retryTimer);
    this.socket.connect();
  }

  private scheduleReconnect(): void {
    if (this.status === 'closed') return;
    this.setStatus('disconnected');
    this.failureCount += 1;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.reconnect(), calculateRetryDelayMs(this.failureCount));
  }

  private setStatus(status: RealtimeStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.statusListeners.forEach((listener) => listener(status));
  }
}
