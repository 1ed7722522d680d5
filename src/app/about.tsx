import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TopBar } from '@/components/navigation/top-bar';
import { FactSection, type Fact } from '@/components/settings/fact-section';
import { NonAffiliationNotice } from '@/components/settings/non-affiliation-notice';
import { AppText } from '@/components/ui/app-text';
import { Logo } from '@/components/ui/logo';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SPACING } from '@/constants/theme';

const DATA_FACTS: Fact[] = [
  {
    icon: 'business',
    title: 'The UK companies register',
    text: 'Company records come from the public register, which is kept by Companies House.',
  },
  {
    icon: 'time',
    title: 'Up to a day old',
    text: 'A profile is saved for up to 24 hours. Pull down on it to fetch the latest.',
  },
  {
    icon: 'alert-circle',
    title: 'A starting point',
    text: "The register shows what companies have filed, which can be late or wrong. Duly's checks aren't a credit score, or legal or financial advice.",
  },
];

export default function AboutScreen(): ReactElement {
  return (
    <ScrollScreen header={<TopBar title="About" />}>
      <View style={styles.identity}>
        <Logo size={84} />
        <AppText role="heading" variant="display">
          Duly
        </AppText>
        <AppText color="textSecondary" isCentered>
          Check, follow and form UK companies.
        </AppText>
        <AppText variant="detail" color="textTertiary" isTabular>
          Version {Constants.expoConfig?.version}
        </AppText>
      </View>
      <FactSection title="Where the data comes from" facts={DATA_FACTS} />
      <NonAffiliationNotice />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
});
