import type { ApiClient, RequestOptions } from '@salon/api/client';
import type { RouteKey, RouteRequest, RouteResponse } from '@salon/api/contract';
import { ApiError, hasErrorCode } from '@salon/api/errors';
import type { Session } from '@salon/api/routes/auth';
import type { SessionStore } from './session-store';

/** Sends requests as one user, and never with the token of another user who signs in later. */
export class SessionApi implements ApiClient {
  private pendingRefresh: Promise<void> | undefined;

  constructor(
    private readonly anonymousApi: ApiClient,
    private readonly sessionStore: SessionStore,
    private readonly userId: string,
  ) {}

  /** A 401 triggers one refresh. If that is refused too, the session ends and the app returns to sign-in. */
  async request<Key extends RouteKey>(
    routeKey: Key,
    request: RouteRequest<Key> & RequestOptions,
  ): Promise<RouteResponse<Key>> {
    const { accessToken } = this.getOwnSession();
    try {
      return await this.anonymousApi.request<Key>(routeKey, { ...request, accessToken });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
    }

    // Concurrent requests share one refresh, and a late one finds it done.
    if (this.getOwnSession().accessToken === accessToken) {
      this.pendingRefresh ??= this.refreshSession().finally(() => (this.pendingRefresh = undefined));
      await this.pendingRefresh;
    }
    return this.anonymousApi.request<Key>(routeKey, { ...request, accessToken: this.getOwnSession().accessToken });
  }

  private async refreshSession(): Promise<void> {
    const { refreshToken } = this.getOwnSession();
    const isSessionUnchanged = (): boolean => this.sessionStore.getSession()?.refreshToken === refreshToken;
    try {
      const session = await this.anonymousApi.request('POST /api/auth/refresh', {
        body: { refreshToken, userId: this.userId },
      });
      if (isSessionUnchanged()) await this.sessionStore.saveSession(session);
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted') && isSessionUnchanged()) await this.sessionStore.clearDeletedAccount();
      if (hasErrorCode(error, 'unauthenticated') && isSessionUnchanged()) await this.sessionStore.clearSession();
      throw error;
    }
  }

  private getOwnSession(): Session {
    const session = this.sessionStore.getSession();
    if (session?.user.id !== this.userId) throw new ApiError('unauthenticated', `User ${this.userId} is signed out`);
    return session;
  }
}
