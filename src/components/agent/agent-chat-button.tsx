import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUnreadCount } from '@/api/messages';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import { formatCount } from '@/lib/format';
import { openOrderScreen } from '@/lib/orders/links';

export function AgentChatButton({ orderId }: { orderId: string }): ReactElement {
  const styles = useStyles();
  const unreadCount = useUnreadCount(orderId);
  return (
    <View>
      <IconButton
        icon="chatbubble-ellipses-outline"
        label={unreadCount > 0 ? `Chat, ${formatCount(unreadCount, 'unread message')}` : 'Chat'}
        onPress={() => openOrderScreen('/orders/[id]/chat', orderId)}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="label" color="onFill" isCentered allowFontScaling={false}>
            {unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.errorFill,
    pointerEvents: 'none',
  },
}));
