import { useEffect } from 'react';
import { View } from 'react-native';

import type { DocumentService, PdfViewerProps } from '@/lib/services/documents';

export const DOWNLOADED_PDF_URI = 'file:///cache/downloaded.pdf';
export const CREATED_PDF_URI = 'file:///cache/created.pdf';

function FakePdfViewer({ onPageChange }: PdfViewerProps) {
  useEffect(() => onPageChange(1, 3), [onPageChange]);
  return <View testID="pdf-viewer" />;
}

export function createFakeDocumentService(): jest.Mocked<Omit<DocumentService, 'PdfViewer'>> &
  Pick<DocumentService, 'PdfViewer'> {
  return {
    PdfViewer: FakePdfViewer,
    downloadPdf: jest.fn().mockResolvedValue(DOWNLOADED_PDF_URI),
    createPdf: jest.fn().mockResolvedValue(CREATED_PDF_URI),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    deleteFile: jest.fn(),
    deleteCachedPdfs: jest.fn(),
    pickPdf: jest.fn().mockResolvedValue({
      uri: 'file:///cache/picked.pdf',
      name: 'certificate.pdf',
      mimeType: 'application/pdf',
    }),
  };
}
