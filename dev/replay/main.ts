import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { renderReportHtml } from '../../src/services/report/renderReportHtml';
import { parseCase } from './caseFile';
import { printPdf } from './printPdf';
import { replayCase, selectFigures } from './replayCase';

const USAGE = `Usage: npm run -s replay -- FILE...
       npm run -s replay -- FILE --pdf OUT.pdf [--paper A4|Letter]`;

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function parseCommandLine() {
  const { positionals: casePaths, values } = parseArgs({
    allowPositionals: true,
    options: { pdf: { type: 'string' }, paper: { type: 'string', default: 'A4' } },
  });
  const paper = values.paper.toLowerCase();
  if (casePaths.length === 0) throw new Error(USAGE);
  if (values.pdf !== undefined && casePaths.length > 1) {
    throw new Error(`--pdf takes one FILE, but ${casePaths.length} were given`);
  }
  if (paper !== 'a4' && paper !== 'letter') {
    throw new Error(`--paper must be A4 or Letter, not "${values.paper}"`);
  }
  return { casePaths, pdfPath: values.pdf, paper } as const;
}

async function replayFile(casePath: string) {
  try {
    return await replayCase(parseCase(await readFile(casePath, 'utf8')));
  } catch (error) {
    throw new Error(`${casePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

async function main() {
  const { casePaths, pdfPath, paper } = parseCommandLine();
  for (const casePath of casePaths) {
    const result = await replayFile(casePath);
    console.log(JSON.stringify(selectFigures(result)));
    if (pdfPath !== undefined) await printPdf(renderReportHtml(result.summary), pdfPath, paper);
  }
}

main().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
