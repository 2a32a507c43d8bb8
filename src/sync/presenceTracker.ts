import { TYPING_TIMEOUT_SECONDS } from '@/constants/limits.generated';
import type { HttpClient } from '@/services/http';
import { fetchOnlineFriends, type Presence, type TypingEvent } from '@/services/presence';
import type { RealtimeClient } from '@/services/realtime';

import { type ById, type StateStore, withEntry } from './stateStore';
import { TaskQueue } from './taskQueue';

const TYPING_SIGNAL_INTERVAL_MS = 1500;

export type TypingUser = Pick<TypingEvent, 'userId' | 'displayName'>;

export interface PresenceState {
  presenceByUserId: ById<Presence>;
  typingUsersByConversationId: ById<TypingUser[]>;
}

export const INITIAL_PRESENCE_STATE: PresenceState = {
  presenceByUserId: {},
  typingUsersByConversationId: {},
};

interface PresenceDependencies {
  store: StateStore<PresenceState>;
  http: HttpClient;
  realtime: RealtimeClient;
  connection: Omit<StateStore<{ isForeground: boolean }>, 'setState'>;
}

/** Tracks who is online and typing, and reports the same of this user. Nothing is stored. */
export class PresenceTracker {
  private readonly queue = new TaskQueue();
  private readonly typingTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly lastSignalTimes = new Map<string, number>();
  private eventsDuringFetch: Presence[] | null = null;

  constructor(private readonly dependencies: PresenceDependencies) {}

  /** Subscribes to the events, until the returned function is called. */
  start(): () => void {
    const { realtime, connection } = this.dependencies;
    const unsubscribeCallbacks = [
      realtime.subscribe('presence', (presence) => this.receivePresence(presence)),
      realtime.subscribe('typing', (event) => this.receiveTyping(event)),
      realtime.subscribe('message:new', ({ conversationId, senderId }) =>
        this.removeTypingUser(conversationId, senderId),
      ),
      realtime.subscribe('friendship:updated', () => this.refreshPresence()),
      realtime.subscribe('user:updated', () => this.refreshPresence()),
      realtime.subscribeToStatus((status) =>
        status === 'connected' ? this.reportPresence() : this.clearState(),
      ),
      connection.subscribe((state, previous) => {
        if (state.isForeground !== previous.isForeground) this.reportPresence();
      }),
    ];
    return () => {
      unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
      this.clearState();
    };
  }

  /** Call on each keystroke, with `isTyping` false once the composer is empty. */
  reportTyping(conversationId: string, isTyping: boolean): void {
    const { realtime } = this.dependencies;
    if (!isTyping) {
      const wasTyping = this.lastSignalTimes.delete(conversationId);
      if (wasTyping) realtime.emitEvent('typing', { conversationId, isTyping });
      return;
    }
    const elapsedMs = Date.now() - (this.lastSignalTimes.get(conversationId) ?? 0);
    if (Math.abs(elapsedMs) < TYPING_SIGNAL_INTERVAL_MS) return;
    this.lastSignalTimes.set(conversationId, Date.now());
    realtime.emitEvent('typing', { conversationId });
  }

  private reportPresence(): void {
    const { realtime, connection } = this.dependencies;
    const { isForeground } = connection.getState();
    realtime.emitEvent('presence:set', { online: isForeground });
    if (isForeground) this.refreshPresence();
  }

  private refreshPresence(): void {
    const { store, http, realtime } = this.dependencies;
    void this.queue.runCoalescedTask('presence', 'refresh', async () => {
      if (realtime.status !== 'connected') return;
      this.eventsDuringFetch = [];
      // Without the list, nobody shows as online until their next event.
      const onlineFriends = await fetchOnlineFriends(http).catch(() => []);
      const presences = [...onlineFriends, ...this.eventsDuringFetch];
      this.eventsDuringFetch = null;
      if (realtime.status !== 'connected') return;
      const entries = presences.map((presence) => [presence.userId, presence]);
      store.setState({ presenceByUserId: Object.fromEntries(entries) });
    });
  }

  private receivePresence(presence: Presence): void {
    const { store } = this.dependencies;
    this.eventsDuringFetch?.push(presence);
    const { presenceByUserId } = store.getState();
    store.setState({ presenceByUserId: withEntry(presenceByUserId, presence.userId, presence) });
  }

  private receiveTyping({ conversationId, userId, displayName, isTyping }: TypingEvent): void {
    if (!isTyping) return this.removeTypingUser(conversationId, userId);
    const timerKey = `${conversationId}/${userId}`;
    const previousTimer = this.typingTimers.get(timerKey);
    clearTimeout(previousTimer);
    this.typingTimers.set(
      timerKey,
      setTimeout(
        () => this.removeTypingUser(conversationId, userId),
        TYPING_TIMEOUT_SECONDS * 1000,
      ),
    );
    if (previousTimer) return;
    this.updateTypingUsers(conversationId, (users) => [...users, { userId, displayName }]);
  }

  private removeTypingUser(conversationId: string, userId: string): void {
    const timerKey = `${conversationId}/${userId}`;
    clearTimeout(this.typingTimers.get(timerKey));
    if (!this.typingTimers.delete(timerKey)) return;
    this.updateTypingUsers(conversationId, (users) =>
      users.filter((user) => user.userId !== userId),
    );
  }

  private updateTypingUsers(conversationId: string, update: (users: TypingUser[]) => TypingUser[]) {
    const { store } = this.dependencies;
    const record = store.getState().typingUsersByConversationId;
    const users = update(record[conversationId] ?? []);
    const value = users.length > 0 ? users : undefined;
    store.setState({ typingUsersByConversationId: withEntry(record, conversationId, value) });
  }

  private clearState(): void {
    this.typingTimers.forEach((timer) => clearTimeout(timer));
    this.typingTimers.clear();
    this.dependencies.store.setState(INITIAL_PRESENCE_STATE);
  }
}
