import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { fetchCertificateUrl } from '@/api/order-actions';
import { useOrder } from '@/api/orders';
import { PdfScreen } from '@/components/documents/pdf-screen';
import { OrderPlaceholder, SignedOutOrder } from '@/components/order/order-placeholder';
import { useAuth } from '@/context/auth';
import { buildPdfFileName } from '@/lib/file-name';

const TITLE = 'Certificate';

function OwnCertificate({ id }: { id: string }): ReactElement {
  const query = useOrder(id);
  if (!query.data) return <OrderPlaceholder title={TITLE} query={query} />;
  return (
    <PdfScreen
      title={TITLE}
      fileName={buildPdfFileName(query.data.proposed_name, 'certificate of incorporation')}
      getUrl={() => fetchCertificateUrl(id)}
      unavailableMessage="Ask your agent in the chat, and we’ll put it right."
    />
  );
}

export default function CertificateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAuth().user ? <OwnCertificate key={id} id={id} /> : <SignedOutOrder title={TITLE} />;
}
