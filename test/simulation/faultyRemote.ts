import { RemoteError, type RemoteStore } from '../../src/types/remote';
import { blockIfKilled, type AppProcess, type World } from './world';

const MAX_LATENCY_MS = 250;
const CLIENT_TIMEOUT_MS = 30_000;
export const MAX_COMMIT_DELAY_MS = 20_000;
const MAX_HANG_MS = 90_000;

/** `lossy` drops requests and replies, hangs, and commits writes out of `syncedAt` order. */
export const NETWORK_MODES = ['healthy', 'offline', 'lossy'] as const;
const LOSSY_FAULTS = ['lost-request', 'lost-reply', 'hang'];

export interface NetworkFaults {
  mode: (typeof NETWORK_MODES)[number];
  /** The owner of the phone's tokens; `null` after they expire. */
  signedInUserId: string | null;
}

export function createFaultyRemote(
  world: World,
  faults: NetworkFaults,
  appProcess: AppProcess,
): RemoteStore {
  const { server } = world;

  function pickFault(): string | undefined {
    if (faults.mode === 'offline') return 'lost-request';
    return faults.mode === 'lossy' ? LOSSY_FAULTS[world.getInteger(15)] : undefined;
  }

  async function transmitRequest<Value>(handle: () => Promise<Value>): Promise<Value> {
    const fault = pickFault();
    await world.sleep(world.getInteger(MAX_LATENCY_MS));
    if (fault === 'lost-request') throw new RemoteError('unreachable');
    if (fault === 'hang') {
      // The request can still arrive after the client has timed out.
      world
        .sleep(world.getInteger(MAX_HANG_MS))
        .then(handle)
        .catch(() => undefined);
      await world.sleep(CLIENT_TIMEOUT_MS);
      throw new RemoteError('unreachable');
    }
    return handle().finally(async () => {
      await world.sleep(world.getInteger(MAX_LATENCY_MS));
      if (fault === 'lost-reply') throw new RemoteError('unreachable');
    });
  }

  async function sendRequest<Value>(userId: string, handle: () => Promise<Value>): Promise<Value> {
    await blockIfKilled(appProcess);
    if (userId !== faults.signedInUserId) throw new RemoteError('sign-in-required');
    return transmitRequest(handle).finally(() => blockIfKilled(appProcess));
  }

  return {
    isAccountActive: (userId) => sendRequest(userId, () => server.remote.isAccountActive(userId)),
    readDocument: (userId, ...args) =>
      sendRequest(userId, () => server.remote.readDocument(userId, ...args)),
    listDocuments: (userId, query) =>
      sendRequest(userId, () => server.remote.listDocuments(userId, query)),
    countDocuments: (userId, ...args) =>
      sendRequest(userId, () => server.remote.countDocuments(userId, ...args)),
    getChecksum: (userId, ...args) =>
      sendRequest(userId, () => server.remote.getChecksum(userId, ...args)),
    writeRecord: (userId, change) =>
      sendRequest(userId, async () => {
        const requestTime = world.timers.now;
        if (faults.mode === 'lossy') await world.sleep(world.getInteger(MAX_COMMIT_DELAY_MS));
        world.receivedWrites.push(change);
        server.commitWrite(userId, change, requestTime);
      }),
  };
}
