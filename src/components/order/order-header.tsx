import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Order } from '@/api/generated';
import { AppText } from '@/components/ui/app-text';
import { GradientHeader } from '@/components/ui/gradient-header';
import { SPACING } from '@/constants/theme';
import { describePurchase, getCompanyName } from '@/lib/orders/labels';

const STATE_SUMMARIES: Partial<Record<Order['state'], string>> = {
  paid: 'Payment received. An agent will start soon.',
  identity_review: 'An agent is checking your application.',
  changes_requested: 'We need something from you.',
  awaiting_register: 'Filed. We’re waiting for Companies House.',
  rejected: 'This company wasn’t registered.',
  cancelled: 'This application was cancelled.',
};

export function OrderHeader({ order }: { order: Order }): ReactElement {
  return (
    <GradientHeader style={styles.header}>
      <AppText variant="detail" color="onGradientSecondary">
        {describePurchase(order)}
      </AppText>
      <AppText role="heading" variant="title" color="onFill">
        {getCompanyName(order)}
      </AppText>
      <AppText aria-live="polite" color="onGradientSecondary">
        {STATE_SUMMARIES[order.state]}
      </AppText>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.xs } });
