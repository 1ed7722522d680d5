import { router } from 'expo-router';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { setApiSession } from '@/api/client';
import { useDeviceServices } from '@/context/device-services';
import { useRequiredContext } from '@/hooks/use-required-context';
import { createAccountStorage, type AccountStorage } from '@/lib/account-storage';

interface Session {
  token: string;
  user: { id: string; email: string; role: 'user' | 'agent' };
}

interface Auth {
  user: Session['user'] | null;
  token: string | null;
  accountStorage: AccountStorage;
  /** Runs `action` now if signed in. Otherwise opens Sign In and runs it after a success. */
  requireSignIn: (action?: () => void) => void;
}

const AuthContext = createContext<Auth | null>(null);

export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStore } = useDeviceServices().security;
  const [accountStorage] = useState(() => createAccountStorage(secureStore));
  const [session, setSession] = useState<Session | null>();

  useEffect(() => {
    void secureStore.getItem('session').then((text) => {
      const stored: Session | null = JSON.parse(text ?? 'null');
      setApiSession(stored && { token: stored.token, onUnauthorized: () => setSession(null) });
      setSession(stored);
    });
  }, [secureStore]);

  if (session === undefined) return null;
  const auth: Auth = {
    user: session?.user ?? null,
    token: session?.token ?? null,
    accountStorage,
    requireSignIn: (action) => (session ? action?.() : router.push('/sign-in')),
  };
  return <AuthContext value={auth}>{children}</AuthContext>;
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthProvider');
}
