import { buildCompanyRoutes, COMPANY_NUMBER } from '@test/companies';
import { API_URL } from '@test/fake-api';
import { pressButton } from '@test/press-button';
import { advanceTime, renderApp } from '@test/render-app';
import { createFakeServices } from '@test/services';
import { DOWNLOADED_PDF_URI } from '@test/services/documents';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createOfflineError, parseApiError } from '@/api/errors';

async function openFiling(services = createFakeServices()) {
  await renderApp({
    url: `/company/${COMPANY_NUMBER}?section=filings`,
    routes: buildCompanyRoutes(),
    services,
  });
  fireEvent.press(await screen.findByText('Small company accounts to 28 Feb 2025'));
  await advanceTime(50);
  return services.documents;
}

it("shows a filing's document from the server with its page count", async () => {
  const documents = await openFiling();
  expect(documents.downloadPdf.mock.calls[0]?.[0]).toBe(
    `${API_URL}/companies/08412207/filings/tx-1/document`,
  );
  expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
});

it('shows the progress of the download', async () => {
  const services = createFakeServices();
  services.documents.downloadPdf.mockImplementation(
    (_, { onProgress }) => new Promise(() => onProgress(0.4)),
  );
  await openFiling(services);
  expect(screen.getByText('Opening document… 40%')).toBeOnTheScreen();
});

it('shares the document under a readable name', async () => {
  const documents = await openFiling();
  await pressButton('Share');
  expect(documents.sharePdf).toHaveBeenCalledWith(
    DOWNLOADED_PDF_URI,
    'ACME JOINERY LIMITED 08412207 AA 2025-11-27.pdf',
  );
});

it('says "Document not available" when the register has none', async () => {
  const services = createFakeServices();
  services.documents.downloadPdf.mockRejectedValue(parseApiError(null, 404));
  await openFiling(services);
  expect(screen.getByText('Document not available')).toBeOnTheScreen();
});

it('opens the document on Retry after a failure', async () => {
  const services = createFakeServices();
  services.documents.downloadPdf.mockRejectedValueOnce(createOfflineError());
  await openFiling(services);
  await pressButton('Retry');
  expect(screen.getByTestId('pdf-viewer')).toBeOnTheScreen();
});

it('deletes the downloaded file on leaving', async () => {
  const documents = await openFiling();
  await pressButton('Back');
  expect(documents.deleteFile).toHaveBeenCalledWith(DOWNLOADED_PDF_URI);
});
