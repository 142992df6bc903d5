import { Mutex } from 'async-mutex';

import type { SecretStore } from '../../types/storage';

export interface ClosableSecretStore extends SecretStore {
  /** Waits for the write in progress, and discards every later write. */
  close: () => Promise<void>;
}

/** Stops a token refresh that completes after sign-out from storing its tokens. */
export function createClosableSecretStore(secrets: SecretStore): ClosableSecretStore {
  const mutex = new Mutex();
  let isClosed = false;

  function writeUnlessClosed(write: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!isClosed) await write();
    });
  }

  return {
    getItem: (key) => secrets.getItem(key),
    setItem: (key, value) => writeUnlessClosed(() => secrets.setItem(key, value)),
    removeItem: (key) => writeUnlessClosed(() => secrets.removeItem(key)),
    close: () => {
      isClosed = true;
      return mutex.waitForUnlock();
    },
  };
}
