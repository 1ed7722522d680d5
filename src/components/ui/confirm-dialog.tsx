import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconEmblem } from '@/components/ui/icon-emblem';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';

export interface ConfirmOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      aria-label={title}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.frame}>
        <View style={styles.dialog}>
          <IconEmblem icon={icon} tone={isDestructive ? 'error' : 'accent'} />
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered style={styles.message}>
            {message}
          </AppText>
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <ActionButton label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
  },
  dialog: {
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 380,
    padding: 20,
    borderRadius: RADII.header,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: SPACING.sm },
}));
