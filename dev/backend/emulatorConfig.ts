import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PORTS } from './addresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
/** The CLI's working directory, which also receives its logs. */
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/backend');
export const CLI_CONFIG_DIRECTORY = path.join(BACKEND_DIRECTORY, 'config');

async function writeJsonFile(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

/** Generates the files because the CLI reads its bind address only from firebase.json. */
export async function writeEmulatorConfig(host: string): Promise<void> {
  await writeJsonFile(path.join(BACKEND_DIRECTORY, 'firebase.json'), {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: { source: '../../functions', configDir: '../../dev/backend' },
    emulators: {
      auth: { host, port: PORTS.auth },
      firestore: { host, port: PORTS.firestore },
      functions: { host, port: PORTS.functions },
      ui: { enabled: false },
      // The rules tests use project IDs of their own.
      singleProjectMode: false,
    },
  });

  // A separate CLI profile has no Google login or analytics consent. A recent `motd.fetched`
  // stops the CLI from downloading its message of the day, so the stack starts offline.
  await writeJsonFile(path.join(CLI_CONFIG_DIRECTORY, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });

  // The emulator reads secrets only from this path. Git and deployment both ignore it.
  const secrets = ['SIGN_IN_HASH_KEY', 'SMTP_PASSWORD'].map(
    (name) => `${name}=${randomBytes(32).toString('hex')}\n`,
  );
  await writeFile(path.join(ROOT_DIRECTORY, 'functions/.secret.local'), secrets.join(''));
}
