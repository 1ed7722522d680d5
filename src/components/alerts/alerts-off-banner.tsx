import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';

/** Shown while every alert type is off, when a lack of alerts does not mean a lack of changes. */
export function AlertsOffBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message="You've turned off every kind of alert, so no new ones will appear."
      action={{ label: 'Change', onPress: () => router.navigate('/settings') }}
    />
  );
}
