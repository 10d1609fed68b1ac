import type { ApiClient } from '@salon/api/client';
import type { Session } from '@salon/api/routes/auth';
import type { User } from '@salon/api/routes/users';
import type { KeyValueStorage } from '../dependencies';

const STORAGE_KEY = 'session';
const PENDING_REVOCATION_KEY = 'pending-revocation';

/** Holds the current session in memory and in secure storage. */
export class SessionStore {
  private session: Session | null = null;
  private deletedUserId: string | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly secureStorage: KeyValueStorage) {}

  readonly getSession = (): Session | null => this.session;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  isSignedIn(userId: string): boolean {
    return this.session?.user.id === userId;
  }

  isAccountDeleted(userId: string | undefined): boolean {
    return this.deletedUserId === userId;
  }

  async restoreSession(): Promise<void> {
    const storedJson = await this.secureStorage.getItem(STORAGE_KEY);
    this.publishSession(storedJson ? (JSON.parse(storedJson) as Session) : null);
  }

  async saveSession(session: Session): Promise<void> {
    this.publishSession(session);
    await this.secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  }

  /** Ignores a response that arrives after its user has signed out. */
  async saveUser(user: User): Promise<void> {
    if (this.session?.user.id === user.id) await this.saveSession({ ...this.session, user });
  }

  async clearSession(): Promise<void> {
    this.publishSession(null);
    await this.secureStorage.removeItem(STORAGE_KEY);
  }

  async clearDeletedAccount(): Promise<void> {
    if (!this.session) return;
    this.deletedUserId = this.session.user.id;
    await this.clearSession();
  }

  /** Signs out at once, also offline. The refresh token is kept only for `revokeEndedSession`. */
  async endSession(): Promise<void> {
    if (this.session) await this.secureStorage.setItem(PENDING_REVOCATION_KEY, this.session.refreshToken);
    await this.clearSession();
  }

  /** Revokes the session of the last `endSession` on the server, which also stops its push notifications. */
  async revokeEndedSession(api: ApiClient): Promise<void> {
    const refreshToken = await this.secureStorage.getItem(PENDING_REVOCATION_KEY);
    if (!refreshToken) return;
    await api.request('POST /api/auth/sign-out', { body: { refreshToken } });
    await this.secureStorage.removeItem(PENDING_REVOCATION_KEY);
  }

  private publishSession(session: Session | null): void {
    this.session = session;
    for (const listener of this.listeners) listener();
  }
}
