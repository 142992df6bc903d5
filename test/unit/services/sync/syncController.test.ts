import { HOUR_MS, MINUTE_MS } from '../../../../src/domain/time/calendar';
import { RemoteError } from '../../../../src/types/remote';
import { factory, launchPhone, NOW, USER_ID } from '../../../support/syncHarness';

let phone;

async function logSymptom() {
  await phone.repository.save([factory.buildSymptom(NOW)]);
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchPhone();
  phone.sync.start();
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => phone.close());

test('a save is uploaded by itself', async () => {
  phone.clock.advance(HOUR_MS);

  await logSymptom();

  expect(phone.server.listRecords(USER_ID, 'symptoms')).toHaveLength(1);
  expect(phone.getSyncState()).toMatchObject({ pendingCount: 0, lastSyncedAt: phone.clock.now() });
});

test('retries follow 5 s, 30 s, 2 min, then every 10 min', async () => {
  const attemptTimes: number[] = [];
  jest.spyOn(phone.remote, 'writeRecord').mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw new RemoteError('unreachable');
  });

  await logSymptom();
  await jest.advanceTimersByTimeAsync(25 * MINUTE_MS);

  const delaysInSeconds = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delaysInSeconds).toEqual([5, 30, 120, 600, 600]);
});

test('no timer runs while everything is backed up', async () => {
  await logSymptom();

  expect(jest.getTimerCount()).toBe(0);
});

test('a new connection uploads without waiting for the backoff', async () => {
  phone.server.setReachable(false);
  await logSymptom();

  phone.server.setReachable(true);
  phone.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getSyncState()).toMatchObject({ pendingCount: 0, blocker: null });
});

test('a wrong offline report does not prevent an upload', async () => {
  phone.setConnected(false);

  await logSymptom();

  expect(phone.getSyncState().pendingCount).toBe(0);
});

test('reconnecting pulls', async () => {
  phone.setConnected(false);
  phone.server.seedRecords(USER_ID, [factory.buildContact()]);

  phone.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getDiary().contacts).toHaveLength(1);
});

test('returning to the foreground pulls', async () => {
  phone.setVisibility('background');
  phone.server.seedRecords(USER_ID, [factory.buildContact()]);

  phone.setVisibility('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getDiary().contacts).toHaveLength(1);
});

test('an upload pulls every entity when the last full pull is two minutes old', async () => {
  phone.server.seedRecords(USER_ID, [factory.buildContact()]);
  phone.clock.advance(2 * MINUTE_MS);

  await logSymptom();

  expect(phone.getDiary().contacts).toHaveLength(1);
});

test('an expired sign-in pauses sync until syncNow is called', async () => {
  jest
    .spyOn(phone.remote, 'writeRecord')
    .mockRejectedValueOnce(new RemoteError('sign-in-required'));
  await logSymptom();
  await logSymptom();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(phone.getSyncState()).toMatchObject({ pendingCount: 2, blocker: 'sign-in-required' });

  await phone.sync.syncNow();

  expect(phone.getSyncState()).toMatchObject({ pendingCount: 0, blocker: null });
});

test('a full disk is reported, and sync recovers when space returns', async () => {
  await phone.repository.save([factory.buildSymptom(NOW)]);
  const setMany = jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(phone.getSyncState()).toMatchObject({ pendingCount: 1, blocker: 'storage-failure' });

  setMany.mockRestore();
  await jest.advanceTimersByTimeAsync(5000);

  expect(phone.getSyncState()).toMatchObject({ pendingCount: 0, blocker: null });
});

test('nothing is uploaded after stop', async () => {
  phone.sync.stop();

  await logSymptom();

  expect(phone.server.listRecords(USER_ID, 'symptoms')).toEqual([]);
});
