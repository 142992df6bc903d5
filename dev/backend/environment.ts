import { LOOPBACK_HOST, PORTS } from './addresses';

/** Directs the Admin SDK to the emulators, and stops it from probing a cloud metadata server. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
