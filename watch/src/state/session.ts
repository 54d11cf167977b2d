import type { SecureStorage } from '@/services/secure-storage';

/** What the watch remembers for one pairing. Unpairing removes all of it. */
export interface Session {
  token: string;
  /** The model for new chats. Undefined follows the account's default. */
  modelId?: string;
  hasSeenVoiceNotice?: boolean;
}

export interface SessionStore {
  getSession(): Session | undefined;
  /** Undefined unpairs the watch. */
  setSession(session: Session | undefined): void;
  updateSession(changes: Partial<Session>): void;
  restoreSession(): Promise<void>;
  subscribe(listener: () => void): () => void;
}

export function createSessionStore(storage: SecureStorage): SessionStore {
  const listeners = new Set<() => void>();
  let session: Session | undefined;

  function setSession(nextSession: Session | undefined) {
    session = nextSession;
    void (session ? storage.setItem('session', JSON.stringify(session)) : storage.removeItem('session'));
    for (const listener of listeners) listener();
  }

  return {
    getSession: () => session,
    setSession,
    updateSession: (changes) => session && setSession({ ...session, ...changes }),
    async restoreSession() {
      const storedSession = await storage.getItem('session');
      if (storedSession) session = JSON.parse(storedSession);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
