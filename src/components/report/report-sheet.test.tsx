import { buildCompanyRoutes, COMPANY_NUMBER, COMPANY_ROUTE } from '@test/companies';
import { NO_CONNECTION, type FakeRoutes } from '@test/fake-api';
import { advanceTime, renderApp } from '@test/render-app';
import { CREATED_PDF_URI } from '@test/services/documents';
import { fireEvent, screen } from 'expo-router/testing-library';

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(50);
}

async function openSheet(routes: FakeRoutes = {}) {
  const { services } = await renderApp({
    url: `/company/${COMPANY_NUMBER}`,
    routes: { ...buildCompanyRoutes(), ...routes },
  });
  await pressControl('button', 'Export');
  return services.documents;
}

it('opens the share sheet with a file named for the company and date', async () => {
  const documents = await openSheet();
  await pressControl('button', 'Create PDF');
  expect(documents.sharePdf).toHaveBeenCalledWith(
    CREATED_PDF_URI,
    'ACME JOINERY LIMITED 08412207 2027-01-10.pdf',
  );
});

it('leaves out a section that is switched off', async () => {
  const documents = await openSheet();
  await pressControl('switch', /^Charges/);
  await pressControl('button', 'Create PDF');
  const [html] = documents.createPdf.mock.calls[0]!;
  expect(html).toContain('<h2>Officers</h2>');
  expect(html).not.toContain('<h2>Charges</h2>');
});

it('creates nothing and names a chosen section that is not saved', async () => {
  const documents = await openSheet({ [`${COMPANY_ROUTE}/filings`]: NO_CONNECTION });
  await pressControl('button', 'Create PDF');
  expect(screen.getByText(/Not saved in full on this device: Filings/)).toBeOnTheScreen();
  expect(documents.createPdf).not.toHaveBeenCalled();
});

it('says when the device fails to print', async () => {
  const documents = await openSheet();
  documents.createPdf.mockRejectedValue(new Error('printToFileAsync failed'));
  await pressControl('button', 'Create PDF');
  expect(screen.getByText("Couldn't create the PDF. Try again.")).toBeOnTheScreen();
});

describe('closed while the PDF is being created', () => {
  async function closeDuringExport() {
    const documents = await openSheet();
    documents.createPdf.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 1000, CREATED_PDF_URI)),
    );
    await pressControl('button', 'Create PDF');
    await pressControl('button', 'Close');
    await advanceTime(1000);
    return documents;
  }

  it('opens no share sheet', async () => {
    expect((await closeDuringExport()).sharePdf).not.toHaveBeenCalled();
  });

  it('deletes the file', async () => {
    expect((await closeDuringExport()).deleteFile).toHaveBeenCalledWith(CREATED_PDF_URI);
  });
});

it('shows no earlier failure when it is opened again', async () => {
  await openSheet({ [`${COMPANY_ROUTE}/filings`]: NO_CONNECTION });
  await pressControl('button', 'Create PDF');
  await pressControl('button', 'Close');
  await pressControl('button', 'Export');
  expect(screen.queryByText(/Not saved in full/)).toBeNull();
});
