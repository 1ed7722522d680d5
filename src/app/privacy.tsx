import type { ReactElement } from 'react';

import { useRetentionPolicy } from '@/api/privacy';
import { TopBar } from '@/components/navigation/top-bar';
import { FactSection } from '@/components/settings/fact-section';
import { buildPrivacyFacts } from '@/components/settings/privacy-facts';
import { AppText } from '@/components/ui/app-text';
import { GradientHeader } from '@/components/ui/gradient-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';

export default function PrivacyScreen(): ReactElement {
  const { data: policy } = useRetentionPolicy();
  return (
    <ScrollScreen header={<TopBar title="Privacy" />}>
      <GradientHeader>
        <AppText role="heading" variant="title" color="onFill">
          Your data in Duly
        </AppText>
        <AppText color="onGradientSecondary">
          Duly has no adverts and no trackers. You can search without an account, and delete yours
          in Settings at any time.
        </AppText>
      </GradientHeader>
      {buildPrivacyFacts(policy?.record_retention_years).map((group) => (
        <FactSection key={group.title} {...group} />
      ))}
    </ScrollScreen>
  );
}
