import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { usePush } from '@/context/push';
import { useIsOnline } from '@/hooks/use-is-online';

const OFF_MESSAGE = 'Notifications are off.\nAlerts still appear here.';

/** Says when pushes cannot reach this device, and renders nothing while they can. */
export function NotificationBanner(): ReactNode {
  const { status, requestPermission, openSettings } = usePush();
  const isOnline = useIsOnline();

  if (status === 'requestable' || status === 'denied') {
    const action =
      status === 'denied'
        ? { label: 'Settings', onPress: openSettings }
        : { label: 'Turn on', onPress: requestPermission };
    return <Banner icon="notifications-off" message={OFF_MESSAGE} action={action} />;
  }
  // Being offline explains a missing token, and has a banner of its own.
  if (status === 'unavailable' && isOnline) {
    return (
      <Banner
        icon="notifications-off"
        message="This device can't get notifications at the moment. Alerts still appear here."
      />
    );
  }
  return null;
}
