import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useFilingSheet } from '@/api/agent-orders';
import { FILING_SHEET_TITLE, FilingSheetView } from '@/components/agent/filing-sheet-view';
import { OrderPlaceholder } from '@/components/order/order-placeholder';

export default function FilingSheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFilingSheet(id);
  if (!query.data) return <OrderPlaceholder title={FILING_SHEET_TITLE} query={query} />;
  return <FilingSheetView key={id} orderId={id} sheet={query.data} query={query} />;
}
