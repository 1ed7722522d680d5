import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';

export function NonAffiliationNotice(): ReactElement {
  return (
    <AppText variant="detail" color="textTertiary" isCentered>
      Duly is independent. It is not affiliated with or endorsed by Companies House.
    </AppText>
  );
}
