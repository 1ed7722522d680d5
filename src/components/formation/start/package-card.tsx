import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PackageOffer } from '@/api/generated';
import { IconLine } from '@/components/formation/icon-line';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { GradientHeader } from '@/components/ui/gradient-header';
import { SurfaceCard } from '@/components/ui/surface-card';
import { RADII, SPACING } from '@/constants/theme';
import { formatPence } from '@/lib/format';

const APPEARANCES = {
  standard: {
    Card: SurfaceCard,
    text: 'text',
    detail: 'textSecondary',
    icon: 'accent',
    button: 'primary',
  },
  pro: {
    Card: GradientHeader,
    text: 'onFill',
    detail: 'onGradientSecondary',
    icon: 'onGradientSecondary',
    button: 'gradientPrimary',
  },
} as const;

interface PackageCardProps {
  offer: PackageOffer;
  isLoading: boolean;
  onChoose: () => void;
}

export function PackageCard({ offer, isLoading, onChoose }: PackageCardProps): ReactElement {
  const { Card, text, detail, icon, button } = APPEARANCES[offer.package];
  const { fee_pence, service_pence, vat_pence, amount_pence } = offer.price;
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" color={text}>
            {offer.name}
          </AppText>
          <AppText variant="title" color={text} isTabular>
            {formatPence(amount_pence)}
          </AppText>
        </View>
        <AppText variant="detail" color={detail} isTabular>
          {formatPence(fee_pence)} register fee + {formatPence(service_pence)} service +{' '}
          {formatPence(vat_pence)}&nbsp;VAT
        </AppText>
      </View>
      <View style={styles.features}>
        {offer.features.map((feature) => (
          <IconLine
            key={feature}
            icon="checkmark-circle"
            text={feature}
            color={text}
            iconColor={icon}
          />
        ))}
      </View>
      <ActionButton
        label={offer.is_available ? `Choose ${offer.name}` : 'Not available yet'}
        variant={button}
        disabled={!offer.is_available}
        isLoading={isLoading}
        onPress={onChoose}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: RADII.header },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  features: { gap: 6, marginBottom: SPACING.xs },
});
