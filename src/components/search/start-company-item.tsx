import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePackages } from '@/api/packages';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { formatPence } from '@/lib/format';

export function StartCompanyItem(): ReactNode {
  const { data: packages } = usePackages();
  if (packages?.is_available === false) return null;
  const prices = packages?.items
    .filter((offer) => offer.is_available)
    .map((offer) => offer.price.amount_pence);
  return (
    <GroupedList>
      <ListItem
        title="Start your own company"
        detail={
          prices
            ? `Nine guided steps, from ${formatPence(Math.min(...prices))}`
            : 'Nine guided steps'
        }
        leading={<IconTile icon="rocket" />}
        onPress={() => router.navigate('/formation')}
      />
    </GroupedList>
  );
}
