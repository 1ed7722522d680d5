import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';

import { DEVICE_KEY, useDeviceRegistration } from '@/api/devices';
import { useAuth } from '@/context/auth';
import { useConfirmation } from '@/context/confirmation';
import { useDeviceServices } from '@/context/device-services';
import { usePushListeners } from '@/hooks/use-push-listeners';
import { useRequiredContext } from '@/hooks/use-required-context';
import type { PushPermission } from '@/lib/services/push';

const OFFER_TEXTS = {
  follow: {
    title: 'Know as soon as it changes',
    message:
      'Duly can notify you when a company you follow changes status, files a document, or gains or loses an officer.',
  },
  order: {
    title: 'Keep up with your application',
    message:
      'Duly can notify you when we need something from you, when we reply in chat and when your company is incorporated.',
  },
};

type OfferReason = keyof typeof OFFER_TEXTS;

interface Push {
  /** `unavailable`: allowed, but the phone gave no token. Undefined until the permission is read. */
  status: PushPermission | 'unavailable' | undefined;
  /** Explains why notifications help, then shows the system prompt. Asks once for each `reason`. */
  offerNotifications: (reason: OfferReason) => Promise<void>;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
}

const PushContext = createContext<Push | null>(null);

/** Clears the user's notifications at sign-out, and stops new ones without waiting for the server. */
function useUnregisterAtSignOut(): void {
  const { push } = useDeviceServices();
  const isSignedIn = useAuth().user !== null;
  const wasSignedIn = useRef(isSignedIn);

  useEffect(() => {
    if (wasSignedIn.current && !isSignedIn) void push.unregister();
    wasSignedIn.current = isSignedIn;
  }, [isSignedIn, push]);
}

export function PushProvider({ children }: PropsWithChildren): ReactElement {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  // As a query, the permission is read again when the user comes back from the system settings.
  const { data: permission, refetch: readPermission } = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => push.getPermission(),
  });
  const { isTokenMissing } = useDeviceRegistration();
  useUnregisterAtSignOut();
  usePushListeners();

  async function requestPermission(): Promise<void> {
    await push.requestPermission();
    await readPermission();
    // A reset also replaces a first registration that is still retrying.
    void queryClient.resetQueries({ queryKey: DEVICE_KEY });
  }

  async function offerNotifications(reason: OfferReason): Promise<void> {
    const storageKey = `push-offered.${reason}`;
    if ((await push.getPermission()) !== 'requestable') return;
    if ((await AsyncStorage.getItem(storageKey)) !== null) return;
    const isAccepted = await requestConfirmation({
      ...OFFER_TEXTS[reason],
      icon: 'notifications',
      confirmLabel: 'Turn on notifications',
      cancelLabel: 'Not now',
    });
    await AsyncStorage.setItem(storageKey, 'true');
    if (isAccepted) await requestPermission();
  }

  const value: Push = {
    status: isTokenMissing ? 'unavailable' : permission,
    offerNotifications,
    requestPermission,
    openSettings: push.openSettings,
  };
  return <PushContext value={value}>{children}</PushContext>;
}

export function usePush(): Push {
  return useRequiredContext(PushContext, 'PushProvider');
}
