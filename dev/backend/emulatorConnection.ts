import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import {
  createFirebaseConnection,
  type ConnectionOptions,
  type FirebaseConnection,
} from '../../src/adapters/firebase/connection';
import { getFunctionsUrl, getServiceUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses';

interface EmulatorOptions extends Omit<ConnectionOptions, 'settings' | 'configureServices'> {
  host?: string;
}

/** Returns the production connection, addressed to the local emulators. */
export function createEmulatorConnection({
  host = LOOPBACK_HOST,
  ...options
}: EmulatorOptions): FirebaseConnection {
  return createFirebaseConnection({
    ...options,
    settings: { apiKey: 'local', projectId: PROJECT_ID, functionsUrl: getFunctionsUrl(host) },
    configureServices: (auth, firestore) => {
      connectAuthEmulator(auth, getServiceUrl('auth', host), { disableWarnings: true });
      connectFirestoreEmulator(firestore, host, PORTS.firestore);
    },
  });
}

/** The SDK's browser build has no React Native persistence, so tokens go to localStorage. */
export function createBrowserConnection(host?: string): FirebaseConnection {
  return createEmulatorConnection({
    host,
    createPersistence: () => browserLocalPersistence,
    secrets: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
  });
}
