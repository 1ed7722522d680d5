import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Price } from '@/api/generated';
import { AppText } from '@/components/ui/app-text';
import { GroupedList } from '@/components/ui/grouped-list';
import { SPACING } from '@/constants/theme';
import { formatPence } from '@/lib/format';

interface PriceRowProps {
  label: string;
  pence: number;
  isTotal?: boolean;
}

/** Unlike `KeyValueItem`, it keeps the amounts in one column on a narrow screen. */
function PriceRow({ label, pence, isTotal }: PriceRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText
        variant={isTotal ? 'heading' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'bodyStrong'} isTabular>
        {formatPence(pence)}
      </AppText>
    </View>
  );
}

export function PriceBreakdown({
  packageName,
  price,
}: {
  packageName: string;
  price: Price;
}): ReactElement {
  return (
    <GroupedList hasInsetDividers={false}>
      <PriceRow label="Companies House fee" pence={price.fee_pence} />
      <PriceRow label={`${packageName} package`} pence={price.service_pence} />
      <PriceRow label="VAT on the package" pence={price.vat_pence} />
      <PriceRow label="Total" pence={price.amount_pence} isTotal />
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  label: { flex: 1 },
});
