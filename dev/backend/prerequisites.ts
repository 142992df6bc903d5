import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { LOOPBACK_HOST, PORTS } from './addresses';

const REQUIRED_COMMANDS = {
  firebase: 'Install the Firebase CLI (14.27 or later): npm install --global firebase-tools',
  java: 'Install a Java runtime (21 or later), which the Firestore emulator needs.',
};

export function assertCommandsInstalled(): void {
  const problems = Object.entries(REQUIRED_COMMANDS)
    .filter(([command]) => !which.sync(command, { nothrow: true }))
    .map(([command, remedy]) => `"${command}" is not on PATH. ${remedy}`);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

export async function assertPortsAvailable(
  services: readonly (keyof typeof PORTS)[],
): Promise<void> {
  for (const service of services) {
    const server = createServer().listen(PORTS[service], LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(`Port ${PORTS[service]} (${service}) is in use by another process.`, {
        cause,
      });
    }
    await once(server.close(), 'close');
  }
}
