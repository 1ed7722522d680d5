import type { Watch } from '@/api/generated';
import { useChangeWatch } from '@/api/watches';
import { usePush } from '@/context/push';
import { useSnackbar } from '@/context/snackbar';
import { playHaptic } from '@/lib/haptics';

interface WatchActions {
  follow: (watch: Watch) => void;
  unfollow: (watch: Watch) => void;
  /** Unfollows, and offers an Undo that puts the row back at `index`. */
  removeWithUndo: (watch: Watch, index: number) => void;
}

export function useWatchActions(): WatchActions {
  const showSnackbar = useSnackbar();
  const { offerNotifications } = usePush();
  const changeWatch = useChangeWatch((error, { action }) => {
    playHaptic('error');
    const prefix = error.code === 'follow_limit_reached' ? '' : `Couldn't ${action} this company. `;
    showSnackbar({ message: `${prefix}${error.message}` });
  });

  function follow(watch: Watch): void {
    changeWatch({ action: 'follow', watch, index: 0 });
    // Not after the reply: by then a sheet may be open, and iOS cannot show a dialog over it.
    void offerNotifications('follow');
  }

  function removeWithUndo(watch: Watch, index: number): void {
    changeWatch({ action: 'unfollow', watch });
    showSnackbar({
      message: `Removed ${watch.company_name}`,
      action: { label: 'Undo', onPress: () => changeWatch({ action: 'follow', watch, index }) },
    });
  }

  return {
    follow,
    unfollow: (watch) => changeWatch({ action: 'unfollow', watch }),
    removeWithUndo,
  };
}
