import type { Documents } from '../../src/types/device';

/** Prints from a hidden frame. The browser's print dialog can also save a PDF. */
async function printHtml(html: string): Promise<'opened'> {
  document.querySelector('#print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    hidden: true,
    srcdoc: html,
  });
  document.body.append(frame);
  await new Promise((resolve) => frame.addEventListener('load', resolve));
  frame.contentWindow?.print();
  return 'opened';
}

export const browserDocuments: Documents = {
  printHtml,
  sharePdf: printHtml,
  async shareFile({ fileName, chunks }) {
    const parts: Blob[] = [];
    for await (const chunk of chunks) parts.push(new Blob([chunk]));
    const href = URL.createObjectURL(new Blob(parts));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return 'opened';
  },
  async removeTemporaryFiles() {
    document.querySelector('#print-frame')?.remove();
  },
};
