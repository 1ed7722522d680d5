import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { useDeviceServices } from '@/context/device-services';
import { buildPdfFileName } from '@/lib/file-name';
import { loadReport } from '@/lib/report/load-report';
import { getRetrievalTime, type ReportSection } from '@/lib/report/report-data';
import { buildReportHtml } from '@/lib/report/report-html';

/** Builds a company's report from the chosen sections and opens the share sheet with it. */
export function useExportReport(number: string): UseMutationResult<void, Error, ReportSection[]> {
  const queryClient = useQueryClient();
  const { documents } = useDeviceServices();
  return useMutation<void, Error, ReportSection[]>({
    mutationFn: async (sections) => {
      const data = await loadReport(queryClient, number, sections);
      const fileName = buildPdfFileName(
        data.profile.name,
        number,
        dayjs(getRetrievalTime(data)).format('YYYY-MM-DD'),
      );
      const uri = await documents.createPdf(buildReportHtml(data));
      await documents.sharePdf(uri, fileName).finally(() => documents.deleteFile(uri));
    },
  });
}
