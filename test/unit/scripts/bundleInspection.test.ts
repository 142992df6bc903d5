import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inspectBundles } from '../../../scripts/bundleInspection';

let outputDirectory;

function inspectExportWithSources(sources) {
  const files = {
    'metadata.json': JSON.stringify({
      fileMetadata: { ios: { bundle: 'index.hbc', assets: [{ path: 'font' }] } },
    }),
    'index.hbc': '12345',
    'index.hbc.map': JSON.stringify({ sources }),
    font: '123',
  };
  for (const [name, contents] of Object.entries(files)) {
    writeFileSync(path.join(outputDirectory, name), contents);
  }
  return inspectBundles(outputDirectory);
}

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'daytide-export-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

test('measures a bundle that holds only production modules', () => {
  expect(inspectExportWithSources(['/index.ts', '/node_modules/library/dev/index.js'])).toEqual([
    { platform: 'ios', bundleBytes: 5, assetBytes: 3, moduleCount: 2 },
  ]);
});

test.each(['/dev/sample/samplePatient.ts', '/test/support/renderApp.tsx'])(
  'rejects a bundle that holds %s',
  (source) => {
    expect(() => inspectExportWithSources(['/index.ts', source])).toThrow(source);
  },
);

test('rejects a source map whose paths are not relative to the project root', () => {
  expect(() => inspectExportWithSources(['/home/user/daytide/index.ts'])).toThrow('entry point');
});
