// Runs the local backend and the dev entry until interrupted.
// Set DAYTIDE_HOST to this computer's LAN address to let a phone reach them.

import { once } from 'node:events';
import path from 'node:path';

import { getServiceUrl, LOOPBACK_HOST, PORTS } from '../backend/addresses';
import { ROOT_DIRECTORY } from '../backend/emulatorConfig';
import { assertPortsAvailable } from '../backend/prerequisites';
import { isUrlResponding, startBackend } from '../backend/startBackend';
import { runSupervised, type Supervisor } from '../backend/supervisor';
import { waitForValue } from '../backend/waitForValue';
import { seedSamplePatient } from '../sample/seedSamplePatient';

/** Uses `localhost` because the sign-in redirect allow-list does. */
const APP_URL = getServiceUrl('app', 'localhost');
const DATA_DIRECTORY = '.local/data';
const METRO_TIMEOUT_MS = 120_000;

const host = process.env.DAYTIDE_HOST || LOOPBACK_HOST;
const isOnLan = ![LOOPBACK_HOST, 'localhost'].includes(host);

async function startMetro({ signal, startService }: Supervisor): Promise<void> {
  const hostOption = isOnLan ? '--lan' : '--localhost';
  startService('expo', ['start', 'dev', '--web', hostOption, '--port', String(PORTS.app)], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_BACKEND_HOST: host,
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  await waitForValue('Metro', METRO_TIMEOUT_MS, () => {
    signal.throwIfAborted();
    return isUrlResponding(`${APP_URL}/status`);
  });
}

void runSupervised(async (supervisor) => {
  const interrupted = once(supervisor.signal, 'abort');
  await assertPortsAvailable(['app']);
  if (isOnLan) console.warn('DAYTIDE_HOST is set: anyone on this network can reach the emulators.');
  await startBackend(supervisor, {
    bindAddress: isOnLan ? '0.0.0.0' : LOOPBACK_HOST,
    dataDirectory: path.join(ROOT_DIRECTORY, DATA_DIRECTORY),
  });
  const [patient] = await Promise.all([seedSamplePatient(), startMetro(supervisor)]);

  console.log(`
Daytide is running.

  App             ${APP_URL}
  Mail inbox      ${getServiceUrl('inbox')}
  Sample patient  ${patient.email} (account ID ${patient.accountId})

Sign in as the sample patient or create an account. The code arrives in the inbox.
Ctrl-C stops everything and keeps the data in ${DATA_DIRECTORY}.
`);
  await interrupted;
  return 0;
});
