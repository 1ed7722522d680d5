import type { ReactElement, ReactNode } from 'react';

import { DocumentFailure } from '@/components/documents/document-failure';
import { DownloadProgress } from '@/components/documents/download-progress';
import { PdfPages } from '@/components/documents/pdf-pages';
import { usePdfDownload } from '@/components/documents/use-pdf-download';
import { TopBar } from '@/components/navigation/top-bar';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { useDeviceServices } from '@/context/device-services';
import { useSnackbar } from '@/context/snackbar';

interface PdfScreenProps {
  title: string;
  /** The name under which the file is shared; see `buildPdfFileName`. */
  fileName: string;
  /** Called for each attempt, so that Retry can replace an expired signed link. */
  getUrl: () => string | Promise<string>;
  /** Shown under "Document not available" when the server answers 404. */
  unavailableMessage?: string;
  /** Shown between the top bar and the pages. */
  summary?: ReactNode;
}

/** A whole screen that downloads a PDF and shows it, with progress, Retry and Share. */
export function PdfScreen({
  title,
  fileName,
  getUrl,
  unavailableMessage,
  summary,
}: PdfScreenProps): ReactElement {
  const { documents } = useDeviceServices();
  const showSnackbar = useSnackbar();
  const { download, retry } = usePdfDownload(getUrl);

  function shareDocument(uri: string): void {
    documents
      .sharePdf(uri, fileName)
      .catch(() => showSnackbar({ message: "Couldn't share this document. Try again." }));
  }

  function renderContent(): ReactElement {
    if (download.status === 'loading') return <DownloadProgress fraction={download.fraction} />;
    if (download.status === 'loaded') return <PdfPages uri={download.uri} onRetry={retry} />;
    return (
      <DocumentFailure>
        {download.error.status === 404 ? (
          <EmptyView
            icon="document"
            tone="neutral"
            title="Document not available"
            message={unavailableMessage}
          />
        ) : (
          <ErrorView title="Couldn't load this document" error={download.error} onRetry={retry} />
        )}
      </DocumentFailure>
    );
  }

  const shareButton = download.status === 'loaded' && (
    <IconButton
      icon="share-outline"
      label="Share"
      color="accent"
      onPress={() => shareDocument(download.uri)}
    />
  );
  return (
    <ScreenLayout header={<TopBar title={title} trailing={shareButton} />}>
      {summary}
      {renderContent()}
    </ScreenLayout>
  );
}
