import type { CallName } from '../../domain/contract';
import type { ChangeCounts } from '../../domain/core/changes';
import type { Preferences } from '../../domain/people/preferences';
import type { Unsubscribe } from './device';
import type { MediaStore } from './media';

/** The bank as the app reaches it. Each method fails with a `Refusal` or with `NoAnswer`. */
export interface Backend {
  /** Signs in anonymously first if there is no token yet. */
  call(name: CallName, input: unknown): Promise<unknown>;
  signInWithPassword(email: string, password: string): Promise<void>;
  /** Gives a token that shows the bank that the password is right. The session stays as it is. */
  provePassword(email: string, password: string): Promise<string>;
  signInWithToken(token: string): Promise<void>;
  /** Drops any token but an anonymous one. It needs no connection. */
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  watchChanges(
    userId: string,
    onChange: (counts: ChangeCounts) => void,
    onDenied: () => void,
  ): Unsubscribe;
  watchPreferences(userId: string, onChange: (preferences: Preferences) => void): Unsubscribe;
  /** Has the watchers drop their connection, which may be dead, and make another at once. */
  reconnect(): Promise<void>;
  savePreferences(userId: string, changed: Partial<Preferences>): Promise<void>;
  media: MediaStore | null;
}
