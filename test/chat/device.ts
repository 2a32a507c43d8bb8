import { setTimeout as sleep } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';

import { createHttpClient, type HttpClient } from '@/services/http';
import type { Message } from '@/services/messages';
import { type ChatEngine, startChatEngine } from '@/sync/chatEngine';
import { type ChatStore, INITIAL_CHAT_STATE } from '@/sync/chatState';
import type { AttachmentUploader } from '@/sync/outboxEntry';

import type { TestUser } from '../factories';
import { FaultyRealtimeClient } from './faultyRealtime';
import { MemoryStorage } from './memoryStorage';

const WAIT_TIMEOUT_MS = 110_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(isDone: () => unknown): Promise<void> {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting for ${isDone}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

interface DeviceOptions {
  apiUrl?: string;
  uploader?: AttachmentUploader;
  shouldPrefetch?: boolean;
}

const runningDevices = new Set<Device>();

/** The app's real chat engine for one user, without React, on storage that survives a restart. */
export class Device {
  storage = new MemoryStorage();
  cacheStorage = new MemoryStorage();
  readonly connection = createStore(() => ({ isForeground: true }));
  readonly realtime: FaultyRealtimeClient;
  readonly http: HttpClient;
  store!: ChatStore;
  engine!: ChatEngine;
  private isOffline = true;

  constructor(
    readonly user: TestUser,
    private readonly options: DeviceOptions,
  ) {
    const apiUrl = options.apiUrl ?? user.api.defaults.baseURL!;
    const credentials = { getAccessToken: () => user.token, onUnauthorized: jest.fn() };
    this.realtime = new FaultyRealtimeClient(apiUrl, credentials);
    this.http = createHttpClient(apiUrl, credentials);
    this.http.defaults.proxy = false;
    this.http.interceptors.request.use((config) =>
      this.isOffline ? { ...config, signal: AbortSignal.abort() } : config,
    );
  }

  async start() {
    this.store = createStore(() => INITIAL_CHAT_STATE);
    this.engine = await startChatEngine({
      userId: this.user.id,
      store: this.store,
      http: this.http,
      realtime: this.realtime,
      connection: this.connection,
      storage: this.storage,
      cacheStorage: this.cacheStorage,
      uploader: this.options.uploader ?? {
        uploadAttachment: jest.fn(),
        releaseAttachment: jest.fn(),
      },
      shouldPrefetch: () => this.options.shouldPrefetch ?? true,
    });
    runningDevices.add(this);
  }

  async stop() {
    runningDevices.delete(this);
    this.goOffline();
    await this.engine.stop();
  }

  /** Starts again, offline. With `isKilled`, the writes that have not happened yet are lost. */
  async restart({ isKilled = false } = {}) {
    if (!isKilled) await this.stop();
    this.storage = this.storage.createSnapshot();
    this.cacheStorage = this.cacheStorage.createSnapshot();
    if (isKilled) await this.stop();
    await this.start();
  }

  goOffline() {
    this.isOffline = true;
    this.realtime.close();
  }

  async connect() {
    this.isOffline = false;
    await this.realtime.verifyConnection();
    await waitUntil(() => this.realtime.status === 'connected');
  }

  /** Connects, and resolves once the cache has caught up. */
  async goOnline() {
    await this.connect();
    await this.engine.synchronizer.syncAll();
  }

  /** Does what the conversation screen does. Returns the function that closes it. */
  async openChat(conversationId: string) {
    const { engine, store } = this;
    const releaseThread = engine.cache.retainThread(conversationId);
    await engine.synchronizer.syncConversation(conversationId).catch(() => undefined);
    store.setState({ activeConversationId: conversationId });
    return () => {
      store.setState({ activeConversationId: null });
      releaseThread();
    };
  }

  async loadWholeHistory(conversationId: string) {
    while (this.getThread(conversationId).hasOlder) {
      await this.engine.history.loadOlderMessages(conversationId);
    }
  }

  sendText(conversationId: string, body: string) {
    return this.engine.outbox.enqueueMessage(conversationId, { kind: 'text', body });
  }

  getConversation(conversationId: string) {
    return this.store.getState().conversations[conversationId]!;
  }

  getThread(conversationId: string) {
    return this.store.getState().threads[conversationId]!;
  }

  listMessages(conversationId: string): Message[] {
    return this.getThread(conversationId)?.messages.filter(({ isHidden }) => !isHidden) ?? [];
  }

  listBodies(conversationId: string) {
    return this.listMessages(conversationId).map(({ body }) => body);
  }

  listOutboxEntries() {
    return Object.values(this.store.getState().outbox).flat();
  }

  waitForEmptyOutbox() {
    return waitUntil(() => this.listOutboxEntries().length === 0);
  }
}

/** Starts a device, and waits until it has connected and synchronized. */
export async function startDevice(user: TestUser, options: DeviceOptions = {}): Promise<Device> {
  const device = new Device(user, options);
  await device.start();
  await device.goOnline();
  return device;
}

export async function stopDevices(): Promise<void> {
  await Promise.all([...runningDevices].map((device) => device.stop()));
}
