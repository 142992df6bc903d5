import { File, FileMode } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import type { Documents } from '../../../types/device';
import { hasErrorCode } from '../nativeErrors';
import { systemServices } from '../system';
import { getPageOptions } from './pageOptions';
import {
  createShareDirectory,
  releaseShareDirectory,
  removeDirectory,
  removeTemporaryDirectories,
} from './temporaryFiles';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json', pdf: 'application/pdf' };

/** iOS rejects with this code when the user closes the print dialog. Android does not report it. */
const PRINT_CANCELLED = 'ERR_PRINT_INCOMPLETE';

function getPrintOptions(html: string): Print.FilePrintOptions {
  return { html, ...getPageOptions(systemServices.getRegion()) };
}

async function writePdf(file: File, html: string): Promise<void> {
  const { uri } = await Print.printToFileAsync(getPrintOptions(html));
  await new File(uri).move(file);
}

async function writeChunks(file: File, chunks: AsyncIterable<string>): Promise<void> {
  file.create();
  const encoder = new TextEncoder();
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) handle.writeBytes(encoder.encode(chunk));
  } finally {
    handle.close();
  }
}

async function shareTemporaryFile(
  fileName: string,
  mimeType: string,
  writeContents: (file: File) => Promise<void>,
): Promise<'opened' | 'unavailable'> {
  if (!(await Sharing.isAvailableAsync())) return 'unavailable';

  const directory = createShareDirectory();
  try {
    const file = new File(directory, fileName);
    await writeContents(file);
    await Sharing.shareAsync(file.uri, { mimeType });
  } catch (error) {
    removeDirectory(directory);
    throw error;
  }
  releaseShareDirectory(directory);
  return 'opened';
}

export const documents: Documents = {
  async printHtml(html) {
    try {
      await Print.printAsync(getPrintOptions(html));
      return 'opened';
    } catch (error) {
      if (hasErrorCode(error, PRINT_CANCELLED)) return 'cancelled';
      throw error;
    }
  },

  sharePdf: (html, fileName) =>
    shareTemporaryFile(fileName, MIME_TYPES.pdf, (file) => writePdf(file, html)),

  shareFile: ({ fileName, format, chunks }) =>
    shareTemporaryFile(fileName, MIME_TYPES[format], (file) => writeChunks(file, chunks)),

  removeTemporaryFiles() {
    removeTemporaryDirectories();
    return Promise.resolve();
  },
};
