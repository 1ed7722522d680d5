import type { ComponentType } from 'react';

import type { LocalFile } from '@/lib/services/media';

export interface PdfViewerProps {
  /** A local file, as returned by `downloadPdf`. */
  uri: string;
  backgroundColor: string;
  /** Called once the file is open, and whenever another page comes into view. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. Not called when the server does not state the size. */
  onProgress: (fraction: number) => void;
}

export interface DocumentService {
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Saves `url` to a temporary file and returns its URI. Rejects with an `ApiError`. */
  downloadPdf(url: string, options: DownloadOptions): Promise<string>;
  /** Prints `html` on A4 pages to a temporary file and returns its URI. */
  createPdf(html: string): Promise<string>;
  /** Opens the system share sheet with a copy of the file named `fileName`. */
  sharePdf(uri: string, fileName: string): Promise<void>;
  deleteFile(uri: string): void;
  /** Deletes the last shared copy, and any download that an interrupted launch left behind. */
  deleteCachedPdfs(): void;
  /** Resolves to null when the user cancels. */
  pickPdf(): Promise<LocalFile | null>;
}
