import type { ReactElement } from 'react';

import { IconLine } from '@/components/formation/icon-line';
import { AppText } from '@/components/ui/app-text';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { Section } from '@/components/ui/section';
import { SurfaceCard } from '@/components/ui/surface-card';

export function FormationGuide(): ReactElement {
  return (
    <>
      <Section title="Have these ready">
        <GroupedList>
          <ListItem
            leading={<IconTile icon="home" />}
            title="A UK street address"
            detail="For the registered office, which is public"
          />
          <ListItem
            leading={<IconTile icon="id-card" />}
            title="Photo ID for each director"
            detail="A passport or driving licence"
          />
          <ListItem
            leading={<IconTile icon="key" />}
            title="Each director’s personal code"
            detail="Free from Companies House. You can add it after you pay"
          />
        </GroupedList>
      </Section>
      <Section title="What we can form">
        <SurfaceCard>
          <IconLine icon="business" iconColor="accent" text="A private company limited by shares" />
          <IconLine icon="people" iconColor="accent" text="Run and owned by individuals" />
          <IconLine icon="pie-chart" iconColor="accent" text="With one class of ordinary shares" />
          <IconLine icon="document-text" iconColor="accent" text="Using the model articles" />
        </SurfaceCard>
      </Section>
      <AppText variant="detail" color="textTertiary">
        You can also file directly with Companies House and pay only the register fee. Priority
        review is not same-day registration.
      </AppText>
    </>
  );
}
