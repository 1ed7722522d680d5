import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import type { Session } from '@/api/generated';
import type { KeyValueStore } from '@/lib/services/security';
import { readStoredValue } from '@/lib/stored-value';

const SESSION_KEY = 'session';
const UNREVOKED_TOKEN_KEY = 'unrevoked-token';
/** In AsyncStorage, which an uninstall erases. The iOS keychain keeps its items. */
const HAS_SIGNED_IN_KEY = 'has-signed-in';

// Give a new field a default, or the update that adds it signs every user out.
const sessionSchema = v.object({
  token: v.string(),
  user: v.object({
    id: v.string(),
    email: v.string(),
    role: v.picklist(['user', 'agent']),
    theme: v.picklist(['system', 'light', 'dark']),
    biometric_lock: v.boolean(),
    alert_prefs: v.object({ status: v.boolean(), filings: v.boolean(), officers: v.boolean() }),
    created_at: v.string(),
  }),
}) satisfies v.GenericSchema<Session>;

export interface SessionStore {
  /** Signs out a session that an earlier installation left behind, and returns null for it. */
  readSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  removeSession(): Promise<void>;
  /** A signed-out token is kept until the server has revoked it, which needs a connection. */
  readUnrevokedToken(): Promise<string | null>;
  saveUnrevokedToken(token: string): Promise<void>;
  removeUnrevokedToken(): Promise<void>;
}

export function createSessionStore(store: KeyValueStore): SessionStore {
  const removeSession = (): Promise<void> => store.removeItem(SESSION_KEY);
  const saveUnrevokedToken = (token: string): Promise<void> =>
    store.setItem(UNREVOKED_TOKEN_KEY, JSON.stringify(token));

  async function readSession(): Promise<Session | null> {
    const session = await readStoredValue(store, SESSION_KEY, sessionSchema);
    const hasSignedIn = await readStoredValue(AsyncStorage, HAS_SIGNED_IN_KEY, v.boolean());
    if (!session || hasSignedIn) return session;
    await saveUnrevokedToken(session.token);
    await removeSession();
    return null;
  }

  async function saveSession(session: Session): Promise<void> {
    await AsyncStorage.setItem(HAS_SIGNED_IN_KEY, 'true');
    await store.setItem(SESSION_KEY, JSON.stringify(session));
  }

  return {
    readSession,
    saveSession,
    removeSession,
    readUnrevokedToken: () => readStoredValue(store, UNREVOKED_TOKEN_KEY, v.string()),
    saveUnrevokedToken,
    removeUnrevokedToken: () => store.removeItem(UNREVOKED_TOKEN_KEY),
  };
}
