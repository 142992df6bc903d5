import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createResponse, type HttpResponse } from '../http';

const FONT_FILES = new Map<unknown, string>([
  ['regular', 'AtkinsonHyperlegible-Regular.ttf'],
  ['bold', 'AtkinsonHyperlegible-Bold.ttf'],
]);

/** A query parameter selects the font, so that its relative URL works under any base path. */
export async function serveFont(weight: unknown): Promise<HttpResponse> {
  const fileName = FONT_FILES.get(weight);
  if (!fileName) return createResponse(404);
  return createResponse(
    200,
    { 'Content-Type': 'font/ttf', 'Cache-Control': 'public, max-age=2592000' },
    await readFile(path.join(__dirname, '../../assets', fileName)),
  );
}
