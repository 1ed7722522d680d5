import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompanyProfile } from '@/api/generated';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { ButtonRow } from '@/components/ui/button-row';
import { GradientHeader } from '@/components/ui/gradient-header';
import { Icon, type IconName } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { StatusBadge } from '@/components/ui/status-badge';
import { FollowButton } from '@/components/watchlist/follow-button';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/color-scheme';
import { FontScaleContext } from '@/context/font-scale';
import { useCopyText } from '@/hooks/use-copy-text';
import { describeSicCode, getCreationLabel, labelDate, NO_ADDRESS } from '@/lib/company-text';
import { joinDetails } from '@/lib/format';

/** Longer names take the smaller heading size, so that the checks stay near the top. */
const TITLE_MAX_LENGTH = 60;

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const lineHeight = TEXT_STYLES.detail.lineHeight * use(FontScaleContext);
  return (
    <View style={styles.fact}>
      <View style={[styles.factIcon, { height: lineHeight }]}>
        <Icon name={icon} size={16} color="onGradientSecondary" />
      </View>
      <AppText variant="detail" color="onFill" selectable style={styles.factText}>
        {text}
      </AppText>
    </View>
  );
}

export function ProfileHeader({
  profile,
  onExport,
}: {
  profile: CompanyProfile;
  onExport: () => void;
}): ReactElement {
  const copyText = useCopyText();
  return (
    <GradientHeader style={styles.card}>
      <View>
        <View style={styles.topRow}>
          <View style={styles.badge}>
            {/* The gradient is the same in both themes, and so is the badge on it. */}
            <ColorSchemeContext value="light">
              <StatusBadge label={profile.status.label} tone={profile.status.tone} />
            </ColorSchemeContext>
          </View>
          <SpringPressable
            aria-label={`Copy company number ${profile.number}`}
            haptic="selection"
            onPress={() => copyText(profile.number, 'Company number')}
            style={styles.number}
          >
            <AppText variant="detailStrong" color="onGradientSecondary" isTabular>
              {profile.number}
            </AppText>
            <Icon name="copy-outline" size={16} color="onGradientSecondary" />
          </SpringPressable>
        </View>
        <AppText
          role="heading"
          variant={profile.name.length > TITLE_MAX_LENGTH ? 'heading' : 'title'}
          color="onFill"
          selectable
        >
          {profile.name}
        </AppText>
        <AppText variant="detail" color="onGradientSecondary" style={styles.summary}>
          {joinDetails([
            profile.type.label,
            labelDate(getCreationLabel(profile), profile.incorporated_on),
            labelDate('Closed', profile.ceased_on),
          ])}
        </AppText>
      </View>
      <View style={styles.facts}>
        <Fact icon="location-outline" text={profile.registered_office?.address ?? NO_ADDRESS} />
        {profile.sic_codes.map((sicCode, index) => (
          <Fact key={index} icon="pricetag-outline" text={describeSicCode(sicCode)} />
        ))}
      </View>
      <ButtonRow>
        <FollowButton companyNumber={profile.number} companyName={profile.name} variant="header" />
        <ActionButton
          label="Export"
          icon="share-outline"
          variant="gradientSecondary"
          onPress={onExport}
        />
      </ButtonRow>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10 },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  badge: { maxWidth: '100%', paddingVertical: 10 },
  number: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  summary: { marginTop: SPACING.xs },
  facts: { gap: 6 },
  fact: { flexDirection: 'row', gap: SPACING.sm },
  factIcon: { justifyContent: 'center' },
  factText: { flex: 1 },
});
