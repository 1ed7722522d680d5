import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { describeSource } from '@/lib/company-text';

/** Says where the data came from and when. Its width puts the timestamp on a line of its own. */
export function SourceNote({ retrievedAt }: { retrievedAt: string }): ReactElement {
  return (
    <AppText variant="caption" color="textTertiary" isCentered style={styles.text}>
      {describeSource(retrievedAt)}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { alignSelf: 'center', maxWidth: 260 } });
