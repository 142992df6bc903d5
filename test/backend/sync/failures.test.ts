import { signInNewConnection } from '../../../dev/backend/accounts';
import { adminAuth, adminFirestore } from '../../../dev/backend/admin';
import { createRemoteStore } from '../../../src/adapters/firebase/remoteStore';
import { requestAccountDeletion } from '../../../src/adapters/firebase/requestAccountDeletion';
import { HOUR_MS } from '../../../src/domain/time/calendar';
import { NOW } from '../../support/syncHarness';
import { connectPhone, createUser } from './emulatorAccount';

let phone: Awaited<ReturnType<typeof connectPhone>>;

/** Makes Auth refresh its ID token before the next request. */
function expireIdToken(): void {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * HOUR_MS);
}

async function syncAndGetState() {
  await phone.sync.syncNow();
  return phone.sync.store.getState();
}

beforeEach(async () => {
  phone = await connectPhone(await createUser());
  await phone.repository.save([phone.factory.buildSymptom(NOW)]);
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await phone.close();
});

test('a network failure keeps the record queued', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  expect(await syncAndGetState()).toMatchObject({ blocker: 'unreachable', pendingCount: 1 });
});

test('a failed upload logs nothing, because the request holds health data', async () => {
  const warn = jest.spyOn(console, 'warn');
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await phone.sync.syncNow();

  expect(warn).not.toHaveBeenCalled();
});

test('a token refresh that fails offline does not end the sign-in', async () => {
  expireIdToken();
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline'));
  expect(await syncAndGetState()).toMatchObject({ blocker: 'unreachable' });

  fetchSpy.mockRestore();

  expect(await syncAndGetState()).toMatchObject({ blocker: null, pendingCount: 0 });
});

test('a request that hangs times out after 30 s', async () => {
  await phone.close();
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => undefined));
  const request = createRemoteStore(phone.connection).countDocuments(phone.userId, 'symptoms');

  jest.advanceTimersByTime(30_000);

  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});

test('an ID token that the server rejects is refreshed', async () => {
  const body = JSON.stringify({ error: { status: 'UNAUTHENTICATED', message: 'Expired' } });
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(body, { status: 401 }));

  expect(await syncAndGetState()).toMatchObject({ blocker: null, pendingCount: 0 });
});

test('a sign-in that the server has ended is not taken for a deletion', async () => {
  await adminAuth.updateUser(phone.userId, { disabled: true });
  expireIdToken();

  expect(await syncAndGetState()).toMatchObject({ blocker: 'sign-in-required', pendingCount: 1 });
});

test('a deletion that stopped part-way is reported although nothing is queued', async () => {
  await phone.sync.syncNow();

  await adminFirestore.doc(`accounts/${phone.userId}`).update({ status: 'deleting' });

  expect(await syncAndGetState()).toMatchObject({ blocker: 'account-deleted', pendingCount: 0 });
});

describe('after another phone deleted the account', () => {
  beforeEach(async () => {
    await requestAccountDeletion(await signInNewConnection(phone.userId), phone.userId);
  });

  test('a still-valid token uploads nothing', async () => {
    expect(await syncAndGetState()).toMatchObject({ blocker: 'account-deleted', pendingCount: 1 });
    expect(await adminFirestore.doc(`users/${phone.userId}`).listCollections()).toEqual([]);
  });

  test('an expired token still reveals the deletion', async () => {
    expireIdToken();

    expect(await syncAndGetState()).toMatchObject({ blocker: 'account-deleted', pendingCount: 1 });
  });
});
