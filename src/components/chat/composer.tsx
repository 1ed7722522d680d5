import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MessageInput } from '@/components/chat/message-input';
import { useAttachmentPicker } from '@/components/chat/use-attachment-picker';
import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import { useObservable } from '@/hooks/use-observable';
import { findDraft, type Drafts } from '@/lib/chat/drafts';
import { countCharacters, MAX_MESSAGE_LENGTH } from '@/lib/chat/message-text';
import { formatCount, formatNumber } from '@/lib/format';

/** The count of remaining characters appears at this value. */
const COUNTER_THRESHOLD = 200;

interface ComposerProps {
  drafts: Drafts;
  orderId: string;
  onSend: () => void;
}

export function Composer({ drafts, orderId, onSend }: ComposerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { text, attachment } = findDraft(useObservable(drafts.items), orderId);
  const picker = useAttachmentPicker((picked) => drafts.setAttachment(orderId, picked));
  const characterCount = countCharacters(text);
  const remainingCount = MAX_MESSAGE_LENGTH - characterCount;
  const hasContent = characterCount > 0 || attachment !== null;
  const canSend = hasContent && remainingCount >= 0 && picker.status !== 'picking';

  return (
    <View style={[styles.composer, { paddingBottom: SPACING.md + insets.bottom }]}>
      {picker.status === 'failed' && (
        <FieldError message="Couldn't open that photo. Try another." />
      )}
      {attachment && (
        <View style={styles.attachment}>
          <Image
            accessibilityLabel="Attached photo"
            source={{ uri: attachment.file.uri }}
            cachePolicy="none"
            style={styles.thumbnail}
          />
          <AppText variant="detailStrong" color="textSecondary" style={styles.attachmentLabel}>
            Photo attached
          </AppText>
          <IconButton
            icon="close-circle"
            label="Remove photo"
            color="textTertiary"
            onPress={() => drafts.setAttachment(orderId, null)}
          />
        </View>
      )}
      <LengthNotice remainingCount={remainingCount} />
      <View style={styles.controls}>
        <IconButton
          icon="image-outline"
          label="Attach a photo"
          color="accent"
          size={26}
          disabled={picker.status === 'picking'}
          onPress={picker.pickAttachment}
          style={styles.attachButton}
        />
        <MessageInput
          value={text}
          isInvalid={remainingCount < 0}
          onChangeText={(nextText) => drafts.setText(orderId, nextText)}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color="onFill"
          size={22}
          haptic="impact"
          disabled={!canSend}
          onPress={onSend}
          style={[styles.sendButton, !canSend && styles.disabledSendButton]}
        />
      </View>
    </View>
  );
}

function LengthNotice({ remainingCount }: { remainingCount: number }): ReactElement | null {
  if (remainingCount > COUNTER_THRESHOLD) return null;
  if (remainingCount < 0) {
    const excess = formatCount(-remainingCount, 'character');
    return (
      <FieldError message={`${excess} over the limit of ${formatNumber(MAX_MESSAGE_LENGTH)}.`} />
    );
  }
  return (
    <AppText variant="detail" color="textSecondary" isTabular>
      {formatCount(remainingCount, 'character')} left
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  attachmentLabel: { flex: 1 },
  thumbnail: { width: 56, height: 56, borderRadius: RADII.control, backgroundColor: colors.inset },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  attachButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
  sendButton: { borderRadius: RADII.pill, backgroundColor: colors.fill },
  disabledSendButton: { backgroundColor: colors.inset },
}));
