import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { ReactElement } from 'react';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';

import { createOfflineError, parseApiError } from '@/api/errors';
import { deleteCacheDirectory, deleteFile } from '@/device/files';
import { PAGE_MARGINS, PAGE_SIZE } from '@/lib/report/page-size';
import type { DocumentService, DownloadOptions, PdfViewerProps } from '@/lib/services/documents';
import type { LocalFile } from '@/lib/services/media';

const PDF_TYPE = 'application/pdf';
/** The longest wait for the next bytes, not for the whole file. */
const DOWNLOAD_TIMEOUT_MS = 30_000;
const FIT_WIDTH = 0;
const DOWNLOAD_DIRECTORY_NAME = 'downloaded-documents';
const SHARE_DIRECTORY_NAME = 'shared-documents';

function PdfViewer({ uri, backgroundColor, onPageChange, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={{ flex: 1, backgroundColor }}
    />
  );
}

function deleteCachedPdfs(): void {
  deleteCacheDirectory(DOWNLOAD_DIRECTORY_NAME);
  deleteCacheDirectory(SHARE_DIRECTORY_NAME);
}

async function downloadPdf(url: string, { signal, onProgress }: DownloadOptions): Promise<string> {
  const path = `${ReactNativeBlobUtil.fs.dirs.CacheDir}/${DOWNLOAD_DIRECTORY_NAME}/${randomUUID()}.pdf`;
  const uri = `file://${path}`;
  const task = ReactNativeBlobUtil.config({ path }).fetch('GET', url);
  const cancelTask = (): void => void task.cancel();
  // On Android, the library's own `timeout` covers only the connection of a download to a file.
  let timer = setTimeout(cancelTask, DOWNLOAD_TIMEOUT_MS);
  void task.progress((receivedBytes, totalBytes) => {
    clearTimeout(timer);
    timer = setTimeout(cancelTask, DOWNLOAD_TIMEOUT_MS);
    if (totalBytes > 0) onProgress(receivedBytes / totalBytes);
  });
  signal.addEventListener('abort', cancelTask);

  const response = await task.catch(() => null);
  clearTimeout(timer);
  const status = response?.info().status;
  if (status === 200) return uri;
  // An error's body is written to the file too.
  const body: unknown = await response?.json().catch(() => null);
  deleteFile(uri);
  throw status === undefined ? createOfflineError() : parseApiError(body, status);
}

async function createPdf(html: string): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    ...PAGE_SIZE,
    // iOS applies `margins` and ignores the document's @page rule. Android does the reverse.
    margins: PAGE_MARGINS,
    // Without `textZoom`, Android's WebView scales the text by the phone's font size.
    textZoom: 100,
  });
  return uri;
}

async function sharePdf(uri: string, fileName: string): Promise<void> {
  // The receiving app can read the copy after the sheet closes, so the next share removes it.
  deleteCacheDirectory(SHARE_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create();
  const copy = new File(directory, fileName);
  await new File(uri).copy(copy);
  await shareAsync(copy.uri, { mimeType: PDF_TYPE, UTI: 'com.adobe.pdf', dialogTitle: fileName });
}

async function pickPdf(): Promise<LocalFile | null> {
  const asset = (await getDocumentAsync({ type: PDF_TYPE })).assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, mimeType: PDF_TYPE } : null;
}

export const nativeDocumentService: DocumentService = {
  PdfViewer,
  downloadPdf,
  createPdf,
  sharePdf,
  deleteFile,
  deleteCachedPdfs,
  pickPdf,
};
