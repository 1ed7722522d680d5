import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GroupedList } from '@/components/ui/grouped-list';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Section } from '@/components/ui/section';
import { SPACING, type Tone } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';

export interface Fact {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

export interface FactGroup {
  title: string;
  facts: Fact[];
}

/** A labelled card of short explanations. */
export function FactSection({ title, facts }: FactGroup): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Section title={title}>
      <GroupedList hasInsetDividers={!isCompact}>
        {facts.map((fact, index) => (
          <View key={index} accessible style={styles.row}>
            {!isCompact && <IconTile icon={fact.icon} tone={fact.tone} />}
            <View style={styles.text}>
              <AppText variant="bodyStrong">{fact.title}</AppText>
              <AppText variant="detail" color="textSecondary">
                {fact.text}
              </AppText>
            </View>
          </View>
        ))}
      </GroupedList>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
