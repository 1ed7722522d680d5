import { getDocumentAsync } from 'expo-document-picker';
import { useEffect, type ReactElement } from 'react';

import { createOfflineError, parseApiError } from '@/api/errors';
import type { DocumentService, DownloadOptions, PdfViewerProps } from '@/lib/services/documents';
import type { LocalFile } from '@/lib/services/media';

async function countPages(uri: string): Promise<number> {
  const content = await (await fetch(uri)).text();
  return content.match(/\/Type\s*\/Page\b/g)?.length ?? 1;
}

/** The browser's own viewer does not report scrolling, so the page number stays at 1. */
function PdfViewer({ uri, backgroundColor, onPageChange, onError }: PdfViewerProps): ReactElement {
  useEffect(() => {
    countPages(uri).then((pageCount) => onPageChange(1, pageCount), onError);
  }, [uri, onPageChange, onError]);
  return (
    <iframe
      title="PDF document"
      src={`${uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0, backgroundColor }}
    />
  );
}

async function downloadPdf(url: string, { signal }: DownloadOptions): Promise<string> {
  const response = await fetch(url, { signal }).catch(() => null);
  if (!response) throw createOfflineError();
  if (!response.ok) throw parseApiError(await response.json().catch(() => null), response.status);
  return URL.createObjectURL(await response.blob());
}

/** A page cannot print to a file, so the HTML is kept until `sharePdf` opens the print dialog. */
async function createPdf(html: string): Promise<string> {
  return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
}

async function sharePdf(uri: string, fileName: string): Promise<void> {
  const blob = await (await fetch(uri)).blob();
  if (blob.type !== 'text/html') {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    return;
  }
  const printWindow = window.open(uri);
  if (!printWindow) throw new Error('window.open was blocked by the browser');
  await new Promise((resolve) => printWindow.addEventListener('load', resolve));
  printWindow.document.title = fileName;
  printWindow.print();
}

async function pickPdf(): Promise<LocalFile | null> {
  const asset = (await getDocumentAsync({ type: 'application/pdf' })).assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, mimeType: 'application/pdf' } : null;
}

export const browserDocumentService: DocumentService = {
  PdfViewer,
  downloadPdf,
  createPdf,
  sharePdf,
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  // Object URLs end with the page, and the browser keeps no shared copy.
  deleteCachedPdfs: () => undefined,
  pickPdf,
};
