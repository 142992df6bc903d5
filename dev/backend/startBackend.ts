import { execFileSync } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { getFunctionsUrl, getServiceUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses';
import {
  BACKEND_DIRECTORY,
  CLI_CONFIG_DIRECTORY,
  ROOT_DIRECTORY,
  writeEmulatorConfig,
} from './emulatorConfig';
import { assertCommandsInstalled, assertPortsAvailable } from './prerequisites';
import type { Supervisor } from './supervisor';
import { waitForValue } from './waitForValue';

const START_TIMEOUT_MS = 240_000;
const PROBE_TIMEOUT_MS = 60_000;

interface BackendOptions {
  bindAddress?: string;
  /** Where accounts and records persist between runs. Without it they are discarded. */
  dataDirectory?: string;
}

export async function isUrlResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url, { signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) })).ok;
  } catch {
    return false;
  }
}

/** The functions URL contains the project ID, so another project's emulators do not match. */
export async function isBackendRunning(): Promise<boolean> {
  const urls = [
    `${getFunctionsUrl()}/issueToken/health`,
    getServiceUrl('auth'),
    getServiceUrl('firestore'),
    `${getServiceUrl('inbox')}/api/healthz`,
  ];
  return (await Promise.all(urls.map(isUrlResponding))).every(Boolean);
}

/** Builds the functions, starts the emulators and the inbox, and resolves when all respond. */
export async function startBackend(
  { signal, startService }: Supervisor,
  { bindAddress = LOOPBACK_HOST, dataDirectory }: BackendOptions = {},
): Promise<void> {
  assertCommandsInstalled();
  await assertPortsAvailable(['auth', 'firestore', 'functions', 'smtp', 'inbox']);
  console.log(`Starting the emulators. Logs: ${path.relative('.', BACKEND_DIRECTORY)}`);
  execFileSync('tsc', ['-p', 'functions'], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  await writeEmulatorConfig(bindAddress);
  if (dataDirectory) await mkdir(dataDirectory, { recursive: true });

  startService('maildev', [
    `--ip=${LOOPBACK_HOST}`,
    `--smtp=${PORTS.smtp}`,
    `--web-ip=${LOOPBACK_HOST}`,
    `--web=${PORTS.inbox}`,
    '--hide-extensions=STARTTLS',
    '--silent',
  ]);
  startService(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      '--log-verbosity=QUIET',
      ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
    ],
    {
      cwd: BACKEND_DIRECTORY,
      env: {
        ...process.env,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY,
      },
    },
  );
  await waitForValue('the emulators', START_TIMEOUT_MS, () => {
    signal.throwIfAborted();
    return isBackendRunning();
  });
}
