import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const INSTALL_TIMEOUT_MS = 600_000;
const UNTRACKED_NAME = /^(node_modules|lib|.*\.local)$/;

let packageDirectory;

function runCommand(command, ...args) {
  return execFileSync(command, args, {
    cwd: packageDirectory,
    encoding: 'utf8',
    env: { ...process.env, GCLOUD_PROJECT: 'demo-daytide', METADATA_SERVER_DETECTION: 'none' },
    stdio: 'pipe',
  });
}

function evaluateExpression(expression) {
  const script = `Promise.resolve(${expression}).then((value) => console.log(JSON.stringify(value)))`;
  return JSON.parse(runCommand('node', '--eval', script));
}

beforeAll(() => {
  packageDirectory = mkdtempSync(path.join(tmpdir(), 'daytide-functions-'));
  cpSync('functions', packageDirectory, {
    recursive: true,
    filter: (source) => !UNTRACKED_NAME.test(path.basename(source)),
  });
  runCommand('npm', 'ci', '--include=dev', '--prefer-offline', '--no-audit', '--no-fund');
  runCommand('npm', 'run', 'build');
  runCommand('npm', 'prune', '--omit=dev', '--no-audit', '--no-fund');
}, INSTALL_TIMEOUT_MS);

afterAll(() => rmSync(packageDirectory, { recursive: true, force: true }));

test('the package loads outside the checkout and exports both functions', () => {
  expect(evaluateExpression("Object.keys(require('./')).sort()")).toEqual([
    'deleteAccount',
    'issueToken',
  ]);
});

test("the package contains the hosted page's font", () => {
  const status = evaluateExpression(
    "require('./lib/page/fonts').serveFont('bold').then(({ status }) => status)",
  );
  expect(status).toBe(200);
});
