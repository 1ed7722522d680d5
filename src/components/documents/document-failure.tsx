import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useContentPadding } from '@/hooks/use-content-padding';

/** Holds the message shown in place of the pages. It scrolls, so large text cannot hide Retry. */
export function DocumentFailure({ children }: PropsWithChildren): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <ScrollView contentContainerStyle={[contentPadding, styles.content]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
