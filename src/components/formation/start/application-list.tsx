import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OrderSummary } from '@/api/generated';
import { useOrders } from '@/api/orders';
import { DeleteDraftButton } from '@/components/formation/start/delete-draft-button';
import { Banner } from '@/components/ui/banner';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { Section } from '@/components/ui/section';
import { StatusBadge } from '@/components/ui/status-badge';
import { TextButton } from '@/components/ui/text-button';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { formatDay, joinDetails } from '@/lib/format';
import { ORDER_STATE_BADGES, PACKAGE_NAMES } from '@/lib/formation/labels';
import { STEPS } from '@/lib/formation/steps';
import { getCompanyName } from '@/lib/orders/labels';

/** More would push the packages off the screen. */
const COLLAPSED_ROW_COUNT = 3;

function ApplicationRow({ order }: { order: OrderSummary }): ReactElement {
  const badge = ORDER_STATE_BADGES[order.state];
  const name = getCompanyName(order);
  const isDraft = order.state === 'draft';
  const stepNumber = STEPS.indexOf(order.first_incomplete_step ?? 'payment') + 1;
  const progress = isDraft
    ? `Step ${stepNumber} of ${STEPS.length}`
    : (order.company_number ?? formatDay(order.state_changed_at));
  return (
    <View style={styles.row}>
      <View style={styles.item}>
        <ListItem
          title={name}
          detail={joinDetails([isDraft ? badge.label : PACKAGE_NAMES[order.package], progress])}
          leading={<IconTile icon={isDraft ? 'create' : 'business'} tone={badge.tone} />}
          badge={!isDraft && <StatusBadge {...badge} />}
          trailing={null}
          onPress={() =>
            router.push({
              pathname: isDraft ? '/orders/[id]/wizard' : '/orders/[id]',
              params: { id: order.id },
            })
          }
        />
      </View>
      {isDraft && <DeleteDraftButton orderId={order.id} name={name} />}
    </View>
  );
}

/** The signed-in user's applications, newest first. It renders nothing if there are none. */
export function ApplicationList(): ReactNode {
  const { data: orders, error, isPending, hasNextPage, fetchNextPage, refetch } = useOrders();
  const [isExpanded, setIsExpanded] = useState(false);
  useRefetchOnFocus(refetch);

  if (isPending) return <LoadingPlaceholder rowCount={1} />;
  const errorBanner = error && (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message="We couldn’t load your latest applications."
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
  if (!orders?.length) return errorBanner;

  const toggle = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      {errorBanner}
      <Section
        title="Your applications"
        action={orders.length > COLLAPSED_ROW_COUNT ? toggle : undefined}
      >
        <GroupedList>
          {(isExpanded ? orders : orders.slice(0, COLLAPSED_ROW_COUNT)).map((order) => (
            <ApplicationRow key={order.id} order={order} />
          ))}
        </GroupedList>
        {isExpanded && hasNextPage && (
          <TextButton label="Show older" onPress={() => fetchNextPage()} />
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1 },
});
