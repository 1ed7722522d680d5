import { z } from 'zod';

import type { Session } from '@/api/generated';
import type { KeyValueStore } from '@/lib/services/security';
import { readStoredValue } from '@/lib/stored-value';

const SESSION_KEY = 'session';
const UNREVOKED_TOKEN_KEY = 'unrevoked-token';

// Give a new field a default, or the update that adds it signs every user out.
const sessionSchema = z.object({
  token: z.string(),
  user: z.object({
    id: z.string(),
    email: z.string(),
    role: z.enum(['user', 'agent']),
    theme: z.enum(['system', 'light', 'dark']),
    biometric_lock: z.boolean(),
    alert_prefs: z.object({ status: z.boolean(), filings: z.boolean(), officers: z.boolean() }),
    created_at: z.string(),
  }),
}) satisfies z.ZodType<Session>;

export interface SessionStore {
  readSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  removeSession(): Promise<void>;
  /** A signed-out token is kept until the server has revoked it, which needs a connection. */
  readUnrevokedToken(): Promise<string | null>;
  saveUnrevokedToken(token: string): Promise<void>;
  removeUnrevokedToken(): Promise<void>;
}

export function createSessionStore(store: KeyValueStore): SessionStore {
  return {
    readSession: () => readStoredValue(store, SESSION_KEY, sessionSchema),
    saveSession: (session) => store.setItem(SESSION_KEY, JSON.stringify(session)),
    removeSession: () => store.removeItem(SESSION_KEY),
    readUnrevokedToken: () => readStoredValue(store, UNREVOKED_TOKEN_KEY, z.string()),
    saveUnrevokedToken: (token) => store.setItem(UNREVOKED_TOKEN_KEY, JSON.stringify(token)),
    removeUnrevokedToken: () => store.removeItem(UNREVOKED_TOKEN_KEY),
  };
}
