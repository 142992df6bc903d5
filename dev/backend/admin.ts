import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from './addresses';
import { EMULATOR_ENVIRONMENT } from './environment';

// The SDK reads these variables when a service is created, not when it is imported.
Object.assign(process.env, EMULATOR_ENVIRONMENT);

const app = initializeApp({ projectId: PROJECT_ID });

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
