import { render } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';

import { nativeDocumentService as documents } from '@/device/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: {
      CacheDir: new URL(jest.requireActual('expo-file-system').Paths.cache.uri).pathname.replace(
        /\/$/,
        '',
      ),
    },
  },
}));

/** Starts a download whose native task the test then drives. The task writes its file at once. */
function startDownload() {
  let resolve: (response: object) => void;
  let reject: (error: Error) => void;
  const promise = new Promise((...callbacks) => ([resolve, reject] = callbacks));
  const task = Object.assign(promise, {
    progress: jest.fn(),
    cancel: jest.fn(() => reject(new Error('canceled'))),
  });
  const fetch = jest.fn(() => task);
  const config = jest.mocked(ReactNativeBlobUtil.config).mockReturnValue({ fetch } as any);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = documents.downloadPdf('https://api.duly.test/document', {
    signal: controller.signal,
    onProgress,
  });
  const file = new File(`file://${config.mock.lastCall![0].path}`);
  file.create({ intermediates: true });
  return {
    result: result.catch((error) => error),
    file,
    task,
    controller,
    onProgress,
    reportBytes: task.progress.mock.lastCall![0],
    respond: (status: number, body?: object) =>
      resolve({ info: () => ({ status }), json: async () => body }),
  };
}

async function shareDocument(fileName: string) {
  const source = new File(Paths.cache, 'source.pdf');
  source.create({ overwrite: true });
  await documents.sharePdf(source.uri, fileName);
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

beforeEach(() => {
  jest.useFakeTimers();
  new Directory(Paths.cache).create({ idempotent: true, intermediates: true });
});

describe('PdfViewer', () => {
  function renderViewer() {
    const onPageChange = jest.fn();
    render(
      <documents.PdfViewer
        uri="file:///filing.pdf"
        backgroundColor="white"
        onPageChange={onPageChange}
        onError={jest.fn()}
      />,
    );
    return { props: (Pdf as unknown as jest.Mock).mock.lastCall[0], onPageChange };
  }

  it('opens the file with certificate checks on', () => {
    expect(renderViewer().props).toMatchObject({
      source: { uri: 'file:///filing.pdf' },
      trustAllCerts: false,
    });
  });

  it('reports the page count once the file is open', () => {
    const { props, onPageChange } = renderViewer();
    props.onLoadComplete(24);
    expect(onPageChange).toHaveBeenCalledWith(1, 24);
  });
});

describe('downloadPdf', () => {
  it('resolves to the file that the response was written to', async () => {
    const { result, respond, file } = startDownload();
    respond(200);
    expect(await result).toBe(file.uri);
  });

  it('reports progress only when the size is known', () => {
    const { reportBytes, onProgress } = startDownload();
    reportBytes(100, -1);
    reportBytes(100, 400);
    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  it("rejects with the server's error and deletes its body", async () => {
    const { result, respond, file } = startDownload();
    respond(429, { code: 'rate_limited', message: 'Busy, try again', field_errors: {} });
    expect(await result).toMatchObject({ status: 429, message: 'Busy, try again' });
    expect(file.exists).toBe(false);
  });

  it('deletes the partial file when the signal aborts', async () => {
    const { result, controller, file } = startDownload();
    controller.abort();
    await result;
    expect(file.exists).toBe(false);
  });

  it('rejects as offline after 30 seconds without data', async () => {
    const { result, task } = startDownload();
    jest.advanceTimersByTime(30_000);
    expect(task.cancel).toHaveBeenCalled();
    expect(await result).toMatchObject({ isOffline: true });
  });

  it('continues past 30 seconds while data arrives', () => {
    const { reportBytes, task } = startDownload();
    jest.advanceTimersByTime(20_000);
    reportBytes(100, -1);
    jest.advanceTimersByTime(20_000);
    expect(task.cancel).not.toHaveBeenCalled();
  });
});

describe('createPdf', () => {
  it("prints on A4 with margins, whatever the phone's text size", async () => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///a.pdf', numberOfPages: 1 });
    await documents.createPdf('<p>Report</p>');
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Report</p>',
      width: 595,
      height: 842,
      margins: { top: 44, right: 44, bottom: 52, left: 44 },
      textZoom: 100,
    });
  });
});

describe('sharePdf', () => {
  it('shares a copy as a PDF under the given name', async () => {
    const copy = await shareDocument('OAK & ASH LTD.pdf');
    expect(copy.exists).toBe(true);
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/\/OAK%20&%20ASH%20LTD\.pdf$/),
      { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: 'OAK & ASH LTD.pdf' },
    );
  });

  it('deletes the copy of the previous share', async () => {
    const firstCopy = await shareDocument('First.pdf');
    await shareDocument('Second.pdf');
    expect(firstCopy.exists).toBe(false);
  });
});

describe('deleteCachedPdfs', () => {
  it('deletes the last shared copy', async () => {
    const copy = await shareDocument('Certificate.pdf');
    documents.deleteCachedPdfs();
    expect(copy.exists).toBe(false);
  });

  it('deletes a download that was left behind', () => {
    const { file } = startDownload();
    documents.deleteCachedPdfs();
    expect(file.exists).toBe(false);
  });
});

describe('pickPdf', () => {
  it('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await documents.pickPdf()).toBeNull();
  });
});
