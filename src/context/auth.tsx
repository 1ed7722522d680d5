import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { revokeToken, useAccount } from '@/api/account';
import { setApiSession } from '@/api/client';
import type { Account, Session } from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';
import { useDeviceServices } from '@/context/device-services';
import { useSnackbar } from '@/context/snackbar';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUpdateRecentCompanies } from '@/hooks/use-recent-companies';
import { useRequiredContext } from '@/hooks/use-required-context';
import { createAccountStorage, type AccountStorage } from '@/lib/account-storage';
import { createSessionStore, type SessionStore } from '@/lib/session-store';

interface Auth {
  user: Account | null;
  token: string | null;
  accountStorage: AccountStorage;
  /** Runs `action` now if signed in. Otherwise opens Sign In and runs it after a success. */
  requireSignIn: (action?: () => void) => void;
  /** Hands the action of the last `requireSignIn` to the Sign In screen, once. */
  takePendingAction: () => (() => void) | undefined;
  startSession: (session: Session) => Promise<void>;
  /** Forgets a session that the server has already ended. */
  endSession: () => Promise<void>;
  signOut: () => Promise<void>;
}

const AuthContext = createContext<Auth | null>(null);

async function revokeSignedOutToken(sessionStore: SessionStore): Promise<void> {
  const token = await sessionStore.readUnrevokedToken();
  if (token && (await revokeToken(token))) await sessionStore.removeUnrevokedToken();
}

/** Provides the session, and renders `children` once the stored one has been read. */
export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const { documents, security } = useDeviceServices();
  const { secureStore } = security;
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const updateRecentCompanies = useUpdateRecentCompanies();
  const [accountStorage] = useState(() => createAccountStorage(secureStore));
  const [sessionStore] = useState(() => createSessionStore(secureStore));
  const [session, setSession] = useState<Session | null>();
  const pendingAction = useRef<() => void>(undefined);
  const { data: account } = useAccount(session?.user.id);
  const token = session?.token ?? null;
  const isSignedOut = session === null;

  async function endSession(): Promise<void> {
    setApiSession(null);
    setSession(null);
    updateRecentCompanies(() => []);
    await sessionStore.removeSession();
  }

  function handleUnauthorized(): void {
    showSnackbar({ message: "You've been signed out. Sign in again to continue." });
    void endSession();
  }

  function applySession(nextSession: Session | null): void {
    setApiSession(nextSession && { token: nextSession.token, onUnauthorized: handleUnauthorized });
    setSession(nextSession);
  }

  async function startSession(newSession: Session): Promise<void> {
    // The last chance to send the previous token: from here on, requests carry the new one.
    await revokeSignedOutToken(sessionStore);
    await sessionStore.saveSession(newSession);
    applySession(newSession);
    void queryClient.resetQueries({ queryKey: [ACCOUNT_SCOPE] });
  }

  async function signOut(): Promise<void> {
    if (token) await sessionStore.saveUnrevokedToken(token);
    await endSession();
  }

  function requireSignIn(action?: () => void): void {
    if (session) return action?.();
    pendingAction.current = action;
    router.navigate('/sign-in');
  }

  function takePendingAction(): (() => void) | undefined {
    const action = pendingAction.current;
    pendingAction.current = undefined;
    return action;
  }

  const handleSessionRead = useEffectEvent(applySession);
  useEffect(() => {
    void sessionStore
      .readSession()
      .catch(() => null)
      .then((storedSession) => handleSessionRead(storedSession));
  }, [sessionStore]);

  useEffect(() => {
    if (token && account) void sessionStore.saveSession({ token, user: account });
  }, [token, account, sessionStore]);

  // As an effect, this runs after the user's screens have stopped reading and writing, and again
  // at launch if the app was killed during sign-out.
  useEffect(() => {
    if (!isSignedOut) return;
    void queryClient.resetQueries({ queryKey: [ACCOUNT_SCOPE] });
    void accountStorage.clear();
    documents.deleteCachedPdfs();
  }, [isSignedOut, queryClient, accountStorage, documents]);

  useEffect(() => {
    if (isSignedOut && isOnline) void revokeSignedOutToken(sessionStore);
  }, [isSignedOut, isOnline, sessionStore]);

  if (session === undefined) return null;
  const auth: Auth = {
    user: account ?? session?.user ?? null,
    token,
    accountStorage,
    requireSignIn,
    takePendingAction,
    startSession,
    endSession,
    signOut,
  };
  return <AuthContext value={auth}>{children}</AuthContext>;
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthProvider');
}
