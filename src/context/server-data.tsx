import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';

import { createPersistOptions } from '@/api/device-cache';
import { createQueryClient } from '@/api/query-client';

function subscribeToNetwork(): () => void {
  // NetInfo's reachability probe calls a third-party host. A failed request tells the app as much.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
}

function subscribeToForeground(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}

function RestoredCacheGate({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}

/** Provides the query cache, and renders `children` once the device's copy is restored. */
export function ServerDataProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  useEffect(() => subscribeToNetwork(), []);
  useEffect(() => subscribeToForeground(), []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoredCacheGate>{children}</RestoredCacheGate>
    </PersistQueryClientProvider>
  );
}
