import './nativeModules';

import { Directory, File, Paths } from 'expo-file-system';

import { documents } from '../../../src/adapters/device/documents/documents';
import { systemServices } from '../../../src/adapters/device/system';
import { createCodedError, describeOnAndroid, describeOnIos, native } from './adapterSupport';

function listCachedFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCachedFileNames(entry) : entry.name));
}

async function* generateChunks() {
  yield 'café,';
  yield '薬';
}

function shareCsv(chunks = generateChunks()) {
  return documents.shareFile({ fileName: 'diary.csv', format: 'csv', chunks });
}

/** Returns the files as they were while the share sheet was open. */
function recordSharedFiles() {
  const sharedFiles = [];
  native.sharing.shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    sharedFiles.push({ name: file.name, mimeType, text: file.textSync() });
  });
  return sharedFiles;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(systemServices, 'getRegion').mockReturnValue('GB');
  await documents.removeTemporaryFiles();
  native.print.printToFileAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, 'Print', 'generated.pdf');
    file.create({ intermediates: true });
    file.write('%PDF');
    return { uri: file.uri };
  });
});

afterEach(() => jest.useRealTimers());

describe('printHtml', () => {
  test.each([
    ['GB', 595, 842],
    ['US', 612, 792],
    [null, 595, 842],
  ])('uses the paper size of region %s', async (region, width, height) => {
    systemServices.getRegion.mockReturnValue(region);

    expect(await documents.printHtml('<p>Report</p>')).toBe('opened');
    expect(native.print.print.mock.calls[0][0]).toMatchObject({
      html: '<p>Report</p>',
      width,
      height,
    });
  });

  test('sets the iOS margins and the Android text zoom', async () => {
    await documents.printHtml('<p>Report</p>');

    expect(native.print.print.mock.calls[0][0]).toMatchObject({
      margins: { top: 28, right: 28, bottom: 28, left: 28 },
      textZoom: 100,
    });
  });

  test('reports a cancelled print dialog', async () => {
    native.print.print.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

    expect(await documents.printHtml('<p>Report</p>')).toBe('cancelled');
  });

  test('rejects when printing fails', async () => {
    native.print.print.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

    await expect(documents.printHtml('<p>Report</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

describe('sharing', () => {
  test('shares the chunks as one UTF-8 file', async () => {
    const sharedFiles = recordSharedFiles();

    expect(await shareCsv()).toBe('opened');
    expect(sharedFiles).toEqual([{ name: 'diary.csv', mimeType: 'text/csv', text: 'café,薬' }]);
  });

  test('shares a PDF under the given file name', async () => {
    const sharedFiles = recordSharedFiles();

    expect(await documents.sharePdf('<p>Report</p>', 'report.pdf')).toBe('opened');
    expect(sharedFiles).toEqual([
      { name: 'report.pdf', mimeType: 'application/pdf', text: '%PDF' },
    ]);
  });

  test('writes nothing when sharing is unavailable', async () => {
    native.sharing.isAvailableAsync.mockResolvedValue(false);

    expect(await shareCsv()).toBe('unavailable');
    expect(listCachedFileNames()).toEqual([]);
  });

  test('discards a partly written file without sharing it', async () => {
    async function* generateFailingChunks() {
      yield 'first month';
      throw new Error('read failed');
    }

    await expect(shareCsv(generateFailingChunks())).rejects.toThrow('read failed');
    expect(native.sharing.shareAsync).not.toHaveBeenCalled();
    expect(listCachedFileNames()).toEqual([]);
  });

  test('removes the PDF when the share sheet fails to open', async () => {
    native.sharing.shareAsync.mockRejectedValue(new Error('share failed'));

    await expect(documents.sharePdf('<p>Report</p>', 'report.pdf')).rejects.toThrow('share failed');
    expect(listCachedFileNames()).toEqual([]);
  });

  test('removeTemporaryFiles removes what an interrupted share left', async () => {
    await shareCsv();
    await native.print.printToFileAsync();
    await documents.removeTemporaryFiles();

    expect(listCachedFileNames()).toEqual([]);
  });

  describeOnIos('on iOS', () => {
    test('removes the file when the share sheet closes', async () => {
      await shareCsv();

      expect(listCachedFileNames()).toEqual([]);
    });
  });

  describeOnAndroid('on Android', () => {
    test('keeps the file for ten minutes after the share sheet closes', async () => {
      await shareCsv();

      jest.advanceTimersByTime(9 * 60_000);
      expect(listCachedFileNames()).toEqual(['diary.csv']);
      jest.advanceTimersByTime(60_000);
      expect(listCachedFileNames()).toEqual([]);
    });
  });
});
