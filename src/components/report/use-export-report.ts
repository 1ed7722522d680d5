import { useMutation, useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useRef } from 'react';

import { useDeviceServices } from '@/context/device-services';
import { buildPdfFileName } from '@/lib/file-name';
import { loadReport } from '@/lib/report/load-report';
import { getRetrievalTime, type ReportData, type ReportSection } from '@/lib/report/report-data';
import { buildReportHtml } from '@/lib/report/report-html';

interface ExportRequest {
  sections: ReportSection[];
  signal: AbortSignal;
}

interface ReportExport {
  isPending: boolean;
  error: Error | null;
  startExport: (sections: ReportSection[], onShared: () => void) => void;
  /** Clears `error`, and keeps an export in progress from opening the share sheet. */
  resetExport: () => void;
}

function buildReportFileName(data: ReportData): string {
  const { name, number } = data.profile;
  return buildPdfFileName(name, number, dayjs(getRetrievalTime(data)).format('YYYY-MM-DD'));
}

/** Builds a company's report from the chosen sections and opens the share sheet with it. */
export function useExportReport(number: string): ReportExport {
  const queryClient = useQueryClient();
  const { documents } = useDeviceServices();
  const controller = useRef<AbortController>(null);
  const { mutate, reset, error, isPending } = useMutation<void, Error, ExportRequest>({
    mutationFn: async ({ sections, signal }) => {
      const data = await loadReport(queryClient, number, sections);
      const uri = await documents.createPdf(buildReportHtml(data));
      if (signal.aborted) return documents.deleteFile(uri);
      await documents
        .sharePdf(uri, buildReportFileName(data))
        .finally(() => documents.deleteFile(uri));
    },
  });

  function startExport(sections: ReportSection[], onShared: () => void): void {
    controller.current = new AbortController();
    mutate({ sections, signal: controller.current.signal }, { onSuccess: onShared });
  }

  function resetExport(): void {
    controller.current?.abort();
    reset();
  }

  return { isPending, error, startExport, resetExport };
}
