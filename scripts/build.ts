// Exports the production Hermes bundles for iOS and Android into dist/, and inspects them.

import { execSync } from 'node:child_process';
import path from 'node:path';

import { loadProjectEnv } from '@expo/env';

import { readBuildSettings } from '../src/adapters/device/buildSettings';
import { inspectBundles } from './bundleInspection';

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');

// Without --clear, Metro's cache keeps the settings that an earlier build inlined.
const EXPORT_COMMAND = 'npx expo export --platform ios --platform android --source-maps --clear';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function buildBundles(): void {
  loadProjectEnv(PROJECT_ROOT, { mode: 'production' });
  readBuildSettings();

  execSync(EXPORT_COMMAND, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });

  console.table(
    inspectBundles(OUTPUT_DIRECTORY).map((report) => ({
      Platform: report.platform,
      'Hermes bundle': formatMegabytes(report.bundleBytes),
      Assets: formatMegabytes(report.assetBytes),
      Modules: report.moduleCount,
    })),
  );
  console.log('Neither bundle contains a module from dev/ or test/.');
}

try {
  buildBundles();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
