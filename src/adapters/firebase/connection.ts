import { deleteApp, initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import type { SecretStore } from '../../types/storage';
import { createClosableSecretStore, type ClosableSecretStore } from './closableSecretStore';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  /** The base URL of the Cloud Functions, without a trailing slash. */
  functionsUrl: string;
}

/**
 * The first getter call starts the SDK, which reads the stored tokens. Call a getter for each
 * operation and do not cache its result: `clearSession` replaces the instances.
 */
export interface FirebaseConnection {
  functionsUrl: string;
  secrets: SecretStore;
  getAuth: () => Auth;
  getFirestore: () => Firestore;
  getFunctions: () => Functions;
  /** Stops the SDK and removes the stored tokens, without any network request. */
  clearSession: () => Promise<void>;
}

export interface ConnectionOptions {
  settings: FirebaseSettings;
  secrets: SecretStore;
  /** Must be unique among the connections of one process. */
  appName?: string;
  createPersistence?: (secrets: SecretStore) => Persistence;
  /** Runs each time the SDK starts, before its first request. */
  configureServices?: (auth: Auth, firestore: Firestore) => void;
}

interface Services {
  auth: Auth;
  firestore: Firestore;
  tokenStore: ClosableSecretStore;
}

export function createFirebaseConnection({
  settings: { apiKey, projectId, functionsUrl },
  secrets,
  appName = 'daytide',
  createPersistence = getReactNativePersistence,
  configureServices,
}: ConnectionOptions): FirebaseConnection {
  const tokenKey = `firebase:authUser:${apiKey}:${appName}`;
  let services: Services | undefined;

  function startServices(): Services {
    const app = initializeApp({ apiKey, projectId }, appName);
    const tokenStore = createClosableSecretStore(secrets);
    const auth = initializeAuth(app, { persistence: createPersistence(tokenStore) });
    const firestore = getFirestore(app);
    configureServices?.(auth, firestore);
    return { auth, firestore, tokenStore };
  }

  function getServices(): Services {
    services ??= startServices();
    return services;
  }

  // The SDK's own signOut queues behind its start-up request, which can take 60 s.
  async function clearSession(): Promise<void> {
    const stopped = services;
    services = undefined;
    if (stopped) await Promise.all([stopped.tokenStore.close(), deleteApp(stopped.auth.app)]);
    await secrets.removeItem(tokenKey);
  }

  return {
    functionsUrl,
    secrets,
    getAuth: () => getServices().auth,
    getFirestore: () => getServices().firestore,
    getFunctions: () => getFunctions(getServices().auth.app),
    clearSession,
  };
}
