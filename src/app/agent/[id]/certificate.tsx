import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAgentOrder } from '@/api/agent-orders';
import { CERTIFICATE_FORM_TITLE, CertificateForm } from '@/components/agent/certificate-form';
import { OrderPlaceholder } from '@/components/order/order-placeholder';

export default function UploadCertificateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAgentOrder(id);
  if (!query.data) return <OrderPlaceholder title={CERTIFICATE_FORM_TITLE} query={query} />;
  return <CertificateForm key={id} order={query.data} />;
}
