import type { ReactElement } from 'react';

import { useIsFollowing } from '@/api/watches';
import { ActionButton } from '@/components/ui/action-button';
import { IconButton } from '@/components/ui/icon-button';
import { useWatchActions } from '@/components/watchlist/use-watch-actions';
import { useAuth } from '@/context/auth';
import { buildPendingWatch } from '@/lib/watchlist/changes';

interface FollowButtonProps {
  companyNumber: string;
  companyName: string;
  /** `header` sits inside a `GradientHeader`, and `icon` inside a `TopBar`. */
  variant?: 'header' | 'icon';
}

export function FollowButton({
  companyNumber,
  companyName,
  variant = 'header',
}: FollowButtonProps): ReactElement {
  const { requireSignIn } = useAuth();
  const { follow, unfollow } = useWatchActions();
  const isFollowing = useIsFollowing(companyNumber);

  function toggleFollow(): void {
    const watch = buildPendingWatch(companyNumber, companyName);
    if (isFollowing) unfollow(watch);
    else requireSignIn(() => follow(watch));
  }

  const buttonProps = {
    label: isFollowing ? 'Following' : 'Follow',
    icon: isFollowing ? 'bookmark' : 'bookmark-outline',
    accessibilityHint: isFollowing ? 'Stops alerts for this company' : 'Alerts you to changes',
    onPress: toggleFollow,
  } as const;

  if (variant === 'icon') {
    return <IconButton {...buttonProps} haptic="impact" color={isFollowing ? 'accent' : 'text'} />;
  }
  return (
    <ActionButton
      {...buttonProps}
      variant={isFollowing ? 'gradientSecondary' : 'gradientPrimary'}
    />
  );
}
