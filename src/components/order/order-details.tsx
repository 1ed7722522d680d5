import { useState, type ReactElement } from 'react';

import type { Order } from '@/api/generated';
import { PriceBreakdown } from '@/components/formation/payment/price-breakdown';
import { CompanyDetails } from '@/components/order/company-details';
import { ActionButton } from '@/components/ui/action-button';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { Section } from '@/components/ui/section';
import { formatDate } from '@/lib/format';
import { PACKAGE_NAMES } from '@/lib/formation/labels';
import { describePurchase } from '@/lib/orders/labels';

/** Rows that open what the founder submitted and what they paid. */
export function OrderDetails({ order }: { order: Order }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'company' | 'payment' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const sheetProps = {
    onClose: closeSheet,
    footer: <ActionButton label="Done" variant="secondary" onPress={closeSheet} />,
  };

  return (
    <>
      <Section title="Details">
        <GroupedList>
          <ListItem
            title="Company details"
            detail="Office, shares and activities"
            leading={<IconTile icon="business" />}
            onPress={() => setOpenSheet('company')}
          />
          {order.paid_at && (
            <ListItem
              title="Payment"
              detail={describePurchase(order)}
              leading={<IconTile icon="receipt" />}
              onPress={() => setOpenSheet('payment')}
            />
          )}
        </GroupedList>
      </Section>
      <BottomSheet {...sheetProps} title="Company details" isVisible={openSheet === 'company'}>
        <CompanyDetails order={order} />
      </BottomSheet>
      {order.paid_at && (
        <BottomSheet
          {...sheetProps}
          title="Payment"
          description={`Paid on ${formatDate(order.paid_at)}.`}
          isVisible={openSheet === 'payment'}
        >
          <PriceBreakdown packageName={PACKAGE_NAMES[order.package]} price={order.price} />
        </BottomSheet>
      )}
    </>
  );
}
