import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AgentOrder } from '@/api/generated';
import { NoticeCard } from '@/components/order/notice-card';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { StatusBadge } from '@/components/ui/status-badge';
import { SPACING } from '@/constants/theme';
import { formatDate, joinDetails } from '@/lib/format';
import { ORDER_STATE_BADGES, PACKAGE_NAMES } from '@/lib/formation/labels';
import {
  describeVerification,
  getCompanyName,
  isUnderReview,
  PACKAGE_TONES,
} from '@/lib/orders/labels';
import { getLatestReason } from '@/lib/orders/timeline';

function renderStateNotice(order: AgentOrder): ReactNode {
  const reason = getLatestReason(order);
  const latestRequest = order.timeline.findLast(({ state }) => state === 'changes_requested');

  if (order.state === 'changes_requested') {
    return (
      <NoticeCard icon="time" tone="warning" title="Waiting for the founder" message={reason} />
    );
  }
  if (order.state === 'rejected') {
    return (
      <NoticeCard
        icon="close-circle"
        tone="error"
        title="Rejected by the register"
        message={reason}
      />
    );
  }
  if (order.state === 'incorporated') {
    const message = joinDetails([
      `Company number ${order.company_number}`,
      order.incorporated_on && formatDate(order.incorporated_on),
    ]);
    return <NoticeCard icon="ribbon" tone="success" title="Certificate sent" message={message} />;
  }
  if (!isUnderReview(order) || !latestRequest) return null;
  return (
    <NoticeCard
      icon="refresh"
      tone="accent"
      title="Resubmitted after this request"
      message={latestRequest.reason}
    />
  );
}

export function AgentOrderHeader({ order }: { order: AgentOrder }): ReactElement {
  return (
    <>
      <AppText role="heading" variant="title">
        {getCompanyName(order)}
      </AppText>
      <View style={styles.badges}>
        <StatusBadge {...ORDER_STATE_BADGES[order.state]} />
        <StatusBadge label={PACKAGE_NAMES[order.package]} tone={PACKAGE_TONES[order.package]} />
        <AppText aria-live="polite" variant="detail" color="textSecondary">
          {describeVerification(order.people)}
        </AppText>
      </View>
      {renderStateNotice(order)}
      {!order.has_founder_account && (
        <Banner tone="neutral" message="The founder has deleted their account." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
  },
});
