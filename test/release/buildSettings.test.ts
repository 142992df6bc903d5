import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MISSING_SETTINGS = {
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_FIREBASE_API_KEY: '',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-daytide',
  EXPO_PUBLIC_FUNCTIONS_URL: '',
};

// Expo deletes its output path before it bundles, so the path must be disposable.
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'daytide-bundle-'));
afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

test.each([
  ['npm run build', 'npm run build'],
  [
    'the bundling step of Xcode and Gradle',
    `npx expo export:embed --platform android --dev false --entry-file index.ts --bundle-output "${outputDirectory}/index.bundle"`,
  ],
])('%s fails and names the missing settings', (_description, command) => {
  const { status, stderr } = spawnSync(command, {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, ...MISSING_SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    shell: true,
  });

  expect(stderr).toContain('settings: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FUNCTIONS_URL.');
  expect(status).not.toBe(0);
});
