import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { SPACING } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-is-online';
import { useObservable } from '@/hooks/use-observable';
import type { Connection } from '@/lib/chat/connection';

/** A shorter interruption, as when the app returns to the foreground, is not worth a banner. */
const INTERRUPTION_DELAY_MS = 1500;

interface ChatStatusBannerProps {
  connection: Connection;
  hasSyncFailed: boolean;
  onRetry: () => unknown;
}

export function ChatStatusBanner({
  connection,
  hasSyncFailed,
  onRetry,
}: ChatStatusBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const isInterrupted = useIsInterrupted(connection);
  if (isOnline && !isInterrupted && !hasSyncFailed) return null;

  function renderBanner(): ReactElement {
    if (!isOnline) {
      const message = "You're offline. Messages will send later.";
      return <Banner tone="warning" icon="cloud-offline" message={message} />;
    }
    if (isInterrupted) return <Banner tone="warning" icon="sync" message="Reconnecting…" />;
    const action = { label: 'Retry', onPress: onRetry };
    return <Banner tone="warning" message="Some messages didn't load." action={action} />;
  }

  return <View style={styles.frame}>{renderBanner()}</View>;
}

function useIsInterrupted(connection: Connection): boolean {
  const isConnected = useObservable(connection.isConnected);
  const wasConnected = useDebouncedValue(isConnected, INTERRUPTION_DELAY_MS);
  return !isConnected && !wasConnected;
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
