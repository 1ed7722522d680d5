import { useEffect, useEffectEvent, useState } from 'react';

import { toApiError, type ApiError } from '@/api/errors';
import { useDeviceServices } from '@/context/device-services';

export type PdfDownload =
  | { status: 'loading'; fraction: number | null }
  | { status: 'loaded'; uri: string }
  | { status: 'failed'; error: ApiError };

const INITIAL_DOWNLOAD: PdfDownload = { status: 'loading', fraction: null };

/** Downloads a PDF to a temporary file, which is deleted on retry and on unmount. */
export function usePdfDownload(getUrl: () => string | Promise<string>): {
  download: PdfDownload;
  retry: () => void;
} {
  const { documents } = useDeviceServices();
  const [download, setDownload] = useState(INITIAL_DOWNLOAD);
  const [attemptCount, setAttemptCount] = useState(1);

  const downloadFile = useEffectEvent(async (signal: AbortSignal): Promise<string> =>
    documents.downloadPdf(await getUrl(), {
      signal,
      onProgress: (fraction) =>
        setDownload((current) =>
          current.status === 'loading' ? { ...current, fraction } : current,
        ),
    }),
  );

  useEffect(() => {
    const controller = new AbortController();
    const result = downloadFile(controller.signal).then(
      (uri): PdfDownload => ({ status: 'loaded', uri }),
      (error: unknown): PdfDownload => ({ status: 'failed', error: toApiError(error) }),
    );
    void result.then((outcome) => {
      if (!controller.signal.aborted) setDownload(outcome);
    });
    return () => {
      controller.abort();
      void result.then((outcome) => {
        if (outcome.status === 'loaded') documents.deleteFile(outcome.uri);
      });
    };
  }, [attemptCount, documents]);

  function retry(): void {
    setDownload(INITIAL_DOWNLOAD);
    setAttemptCount(attemptCount + 1);
  }

  return { download, retry };
}
