// Usage: tsx dev/scripts/withBackend.ts "<shell command>" [arguments...]
// Runs the command against the local backend, which it starts and stops unless already running.

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { EMULATOR_ENVIRONMENT } from '../backend/environment';
import { isBackendRunning, startBackend } from '../backend/startBackend';
import { runSupervised } from '../backend/supervisor';

void runSupervised(async (supervisor) => {
  const [command, ...extraArguments] = process.argv.slice(2);
  if (!command) throw new Error('Expected a shell command as the first argument.');
  if (!(await isBackendRunning())) await startBackend(supervisor);

  const shell = spawn('sh', ['-c', `${command} "$@"`, 'sh', ...extraArguments], {
    env: { ...process.env, ...EMULATOR_ENVIRONMENT },
    signal: supervisor.signal,
    stdio: 'inherit',
  });
  await once(shell, 'exit');
  return shell.exitCode ?? 1;
});
