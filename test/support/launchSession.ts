import { startSession } from '../../src/services/session/launch';
import { createSession, getSignedInPhase } from '../../src/services/session/session';
import type { Session } from '../../src/types/session';
import { createTestPlatform, TEST_USER_ID, type TestDevice } from './createTestPlatform';
import { seedSession, type SessionSeed } from './seedSession';

const stopFunctions: (() => void)[] = [];

function stopSessions() {
  stopFunctions.splice(0).forEach((stopSession) => stopSession());
}

afterEach(stopSessions);

/** The in-memory services use no timers, so their work completes within one macrotask. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts a session on `device` as an app launch does, after stopping any earlier one. */
export async function launchSession({ platform }: TestDevice): Promise<Session> {
  stopSessions();
  await flushPromises();
  const session = createSession(platform);
  stopFunctions.push(startSession(session));
  await flushPromises();
  return session;
}

export async function createSignedInDevice(seed?: SessionSeed): Promise<TestDevice> {
  const device = createTestPlatform();
  await seedSession(device, seed);
  return device;
}

export async function launchSignedIn(seed?: SessionSeed) {
  const device = await createSignedInDevice(seed);
  const session = await launchSession(device);
  return { ...device, device, session, account: getSignedInPhase(session)!.account };
}

export function getPhase(session: Session) {
  return session.store.getState().phase;
}

export function listDiaryKeys({ platform }: TestDevice) {
  return [...platform.storage.values.keys()].filter((key) => key.includes(TEST_USER_ID));
}
