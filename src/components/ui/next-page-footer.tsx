import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface NextPageFooterProps {
  isLoading: boolean;
  hasFailed: boolean;
  onRetry: () => unknown;
}

/** The end of a paged list: a spinner while the next page loads, or Retry if it failed. */
export function NextPageFooter({ isLoading, hasFailed, onRetry }: NextPageFooterProps): ReactNode {
  const colors = useColors();
  if (!isLoading && !hasFailed) return null;
  return (
    <View style={styles.footer}>
      {isLoading ? (
        <ActivityIndicator aria-label="Loading more" color={colors.accent} />
      ) : (
        <Banner
          tone="warning"
          message="Couldn't load more."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.lg } });
