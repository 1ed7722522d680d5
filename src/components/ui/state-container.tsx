import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SPACING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/use-content-padding';

interface StateContainerProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

/** Takes a list's place inside `ScreenLayout` while it is loading, empty, failed or signed out. */
export function StateContainer({ onRefresh, children }: StateContainerProps): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
