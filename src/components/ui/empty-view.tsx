import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconEmblem } from '@/components/ui/icon-emblem';
import { SPACING, type Tone } from '@/constants/theme';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
}

export function EmptyView({ icon, title, message, tone, action }: EmptyViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconEmblem icon={icon} tone={tone} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      ) : null}
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.md },
  action: { alignSelf: 'center', minWidth: 180, maxWidth: '100%', marginTop: SPACING.lg },
});
