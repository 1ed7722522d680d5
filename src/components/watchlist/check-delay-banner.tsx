import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';

/** Shown while monitoring is behind, when a lack of alerts does not mean a lack of changes. */
export function CheckDelayBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="time"
      message="Our checks are running late, so recent changes may not show yet."
    />
  );
}
