import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export interface Supervisor {
  /** Aborted by a termination signal, or when a service exits by itself. */
  signal: AbortSignal;
  startService: (command: string, args: string[], options?: SpawnOptions) => void;
}

/** Runs `main`, stops the services that it started, and sets the process's exit code. */
export async function runSupervised(
  main: (supervisor: Supervisor) => Promise<number>,
): Promise<void> {
  const controller = new AbortController();
  const stopFunctions: (() => Promise<unknown>)[] = [];
  let failure: unknown;

  function abortWithFailure(error: unknown): void {
    if (!controller.signal.aborted) failure = error;
    controller.abort();
  }

  function startService(command: string, args: string[], options?: SpawnOptions): void {
    controller.signal.throwIfAborted();
    // In its own process group a service receives one SIGINT, from here, and none from the
    // terminal. A second SIGINT would make the Firebase CLI exit without exporting its data.
    const service = spawn(command, args, {
      detached: true,
      stdio: ['ignore', 'inherit', 'inherit'],
      ...options,
    });
    const exited = once(service, 'exit').then(
      ([exitCode]) =>
        abortWithFailure(new Error(`${command} exited unexpectedly with code ${exitCode}.`)),
      abortWithFailure,
    );
    stopFunctions.push(() => {
      service.kill('SIGINT');
      return exited;
    });
  }

  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  const exitCode = await main({ signal: controller.signal, startService }).catch(abortWithFailure);
  controller.abort();
  await Promise.all(stopFunctions.map((stopService) => stopService()));

  if (failure) console.error(failure instanceof Error ? failure.message : failure);
  process.exit(failure ? 1 : (exitCode ?? 1));
}
