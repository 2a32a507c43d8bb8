import type { SessionStorage } from '@/adapters/sessionStorage';
import { logOut } from '@/services/auth';
import type { HttpClient } from '@/services/http';

import { TaskQueue } from './taskQueue';

/** Keeps the token of a signed-out session until the server has revoked it and its push token. */
export class SignOutQueue {
  private readonly queue = new TaskQueue();

  constructor(
    private readonly storage: SessionStorage,
    private readonly publicHttp: HttpClient,
  ) {}

  /** Resolves once `accessToken` is stored. */
  async addToken(accessToken: string): Promise<void> {
    await this.updateTokens((tokens) => [...tokens, accessToken]);
    void this.revokeTokens();
  }

  /** Never rejects: a token whose revocation fails stays stored for the next call. */
  async revokeTokens(): Promise<void> {
    const tokens = await this.storage.readSignedOutTokens().catch(() => []);
    await Promise.allSettled(
      tokens.map(async (token) => {
        await logOut(this.publicHttp, token);
        await this.updateTokens((stored) => stored.filter((other) => other !== token));
      }),
    );
  }

  /** Updates run one at a time, so that none overwrites another. */
  private updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return this.queue.runTask('tokens', async () =>
      this.storage.writeSignedOutTokens(update(await this.storage.readSignedOutTokens())),
    );
  }
}
