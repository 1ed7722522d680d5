import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Watch } from '@/api/generated';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { StatusBadge } from '@/components/ui/status-badge';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import { playHaptic } from '@/lib/haptics';
import { describeLastChange } from '@/lib/watchlist/text';

const REMOVE_DISTANCE = 110;
/** The default spring takes about a second to come to rest, which delays the removal. */
const SLIDE_SPRING = { mass: 0.4, damping: 30, stiffness: 500, energyThreshold: 1e-4 };
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from watchlist' }];

interface WatchRowProps {
  watch: Watch;
  now: number;
  onRemove: () => void;
}

export function WatchRow({ watch, now, onRemove }: WatchRowProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const { company_number: number, company_name: name, status } = watch;

  function openProfile(): void {
    // A swipe that is released over the row is not a tap.
    if (!isSwiping.current) router.push({ pathname: '/company/[number]', params: { number } });
  }

  function handleSwipedOut(): void {
    onRemove();
    // A removal that fails at once can leave this row mounted.
    swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={REMOVE_DISTANCE}
      overshootRight={false}
      animationOptions={SLIDE_SPRING}
      renderRightActions={() => <RemoveBackground />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={() => playHaptic('impact')}
      onSwipeableOpen={handleSwipedOut}
      childrenContainerStyle={styles.foreground}
    >
      <ListItem
        title={name}
        detail={describeLastChange(watch, now)}
        leading={<IconTile name={name} tone={watch.needs_attention ? status?.tone : 'accent'} />}
        badge={status && <StatusBadge label={status.label} tone={status.tone} />}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'remove') onRemove();
        }}
        onPress={openProfile}
      />
    </ReanimatedSwipeable>
  );
}

function RemoveBackground(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.background}>
      <View style={styles.removeLabel}>
        <Icon name="trash" color="onFill" />
        <AppText variant="label" color="onFill" allowFontScaling={false}>
          Remove
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  foreground: { backgroundColor: colors.surface },
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.errorFill,
  },
  removeLabel: { alignItems: 'center', gap: 2 },
}));
