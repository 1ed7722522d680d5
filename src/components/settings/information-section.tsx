import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NonAffiliationNotice } from '@/components/settings/non-affiliation-notice';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { Section } from '@/components/ui/section';

export function InformationSection(): ReactElement {
  return (
    <Section title="Information">
      <GroupedList hasInsetDividers>
        <ListItem
          title="Privacy"
          detail="What we store, and for how long"
          leading={<IconTile icon="shield-checkmark" tone="neutral" />}
          onPress={() => router.push('/privacy')}
        />
        <ListItem
          title="About Duly"
          detail="Version and data source"
          leading={<IconTile icon="information-circle" tone="neutral" />}
          onPress={() => router.push('/about')}
        />
      </GroupedList>
      <NonAffiliationNotice />
    </Section>
  );
}
