import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { buildFilingDocumentUrl, findSavedFiling, findSavedProfile } from '@/api/companies';
import { FilingSummary } from '@/components/company/filing-summary';
import { PdfScreen } from '@/components/documents/pdf-screen';
import { buildPdfFileName } from '@/lib/file-name';

export default function FilingScreen(): ReactElement {
  const { number, id } = useLocalSearchParams<{ number: string; id: string }>();
  const queryClient = useQueryClient();
  // Both are absent when a link opens this screen directly.
  const companyName = findSavedProfile(queryClient, number)?.name;
  const filing = findSavedFiling(queryClient, number, id);

  return (
    <PdfScreen
      title={companyName ?? 'Filing'}
      fileName={buildPdfFileName(
        companyName ?? 'Filing',
        number,
        filing?.form_type ?? '',
        filing?.date ?? '',
      )}
      getUrl={() => buildFilingDocumentUrl(number, id)}
      unavailableMessage="The register has no copy of this filing. A new one can take a few days to appear."
      summary={filing && <FilingSummary filing={filing} />}
    />
  );
}
