import { createTombstone } from '../../../../src/domain/records/entities';
import { RemoteError } from '../../../../src/types/remote';
import {
  buildSymptoms,
  editRecord,
  factory,
  KEY_PREFIX,
  launchPhone,
  NOW,
  USER_ID,
} from '../../../support/syncHarness';

const symptom = factory.buildSymptom(NOW, { note: 'In the garden' });
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchPhone();
  await phone.sync.syncNow();
  await phone.repository.save([symptom]);
});

test('a failed upload raises attempts and stores lastError', async () => {
  phone.server.setReachable(false);

  await phone.sync.syncNow();
  await phone.sync.syncNow();

  expect(JSON.parse(phone.storage.values.get(`${KEY_PREFIX}outbox/0`)).data).toMatchObject([
    {
      entity: 'symptoms',
      recordId: symptom.record.id,
      op: 'put',
      attempts: 2,
      lastError: 'unreachable',
    },
  ]);
});

test('an edit of a queued record does not raise the pending count', async () => {
  await jest.runOnlyPendingTimersAsync();

  await phone.repository.save([editRecord(symptom, { severity: 5 })]);

  expect(phone.getSyncState().pendingCount).toBe(1);
});

test('the retry of a write whose reply was lost clears the item', async () => {
  jest.spyOn(phone.remote, 'writeRecord').mockImplementationOnce(async (...args) => {
    await phone.server.remote.writeRecord(...args);
    throw new RemoteError('unreachable');
  });
  await phone.sync.syncNow();

  await phone.sync.syncNow();

  expect(phone.getSyncState()).toMatchObject({ pendingCount: 0, refusedCount: 0, blocker: null });
});

test('an edit made while its record is in flight is uploaded too', async () => {
  jest.spyOn(phone.remote, 'writeRecord').mockImplementationOnce(async (...args) => {
    await phone.repository.save([editRecord(symptom, { severity: 5 })]);
    await jest.runOnlyPendingTimersAsync();
    await phone.server.remote.writeRecord(...args);
  });
  await phone.sync.syncNow();

  await phone.sync.syncNow();

  expect(phone.server.listRecords(USER_ID, 'symptoms')).toMatchObject([{ severity: 5 }]);
});

test('a deletion clears the free text on the server', async () => {
  await phone.sync.syncNow();
  await phone.repository.save([createTombstone(symptom)]);

  await phone.sync.syncNow();

  expect(phone.server.listRecords(USER_ID, 'symptoms')).toMatchObject([
    { deleted: true, note: null },
  ]);
});

test('a refused record stays queued and does not block the others', async () => {
  jest.spyOn(phone.remote, 'writeRecord').mockRejectedValueOnce(new RemoteError('denied'));
  await phone.repository.save(buildSymptoms(150));

  await phone.sync.syncNow();

  expect(phone.server.listRecords(USER_ID, 'symptoms')).toHaveLength(150);
  expect(phone.getSyncState()).toMatchObject({ pendingCount: 1, refusedCount: 1, blocker: null });
});

test.each([
  ['the newer edit wins, though it is uploaded second', 2, 1],
  ['the newer edit wins, though it is uploaded first', -2, 5],
  ["on a tie the server's copy stands", 0, 5],
])('%s', async (_name, laterByMs, expectedSeverity) => {
  await phone.sync.syncNow();
  const secondPhone = await launchPhone({ server: phone.server });
  await secondPhone.sync.syncNow();
  phone.clock.advance(1000);
  secondPhone.clock.advance(1000 + laterByMs);
  await phone.repository.save([editRecord(symptom, { severity: 5 })]);
  await secondPhone.repository.save([editRecord(symptom, { severity: 1 })]);

  for (const { sync } of [phone, secondPhone, phone]) await sync.syncNow();

  for (const { getDiary } of [phone, secondPhone]) {
    expect(getDiary().months['2026-05'].symptoms).toMatchObject([{ severity: expectedSeverity }]);
  }
});

describe('after the account was deleted on another phone', () => {
  beforeEach(async () => {
    phone.server.deleteAccount(USER_ID);
    await phone.sync.syncNow();
  });

  test('queued records stay on the phone and off the server', () => {
    expect(phone.getSyncState()).toMatchObject({ blocker: 'account-deleted', pendingCount: 1 });
    expect(phone.server.listRecords(USER_ID, 'symptoms')).toEqual([]);
  });

  test('the deletion is still reported after an offline relaunch', async () => {
    phone.server.setReachable(false);
    const relaunched = await launchPhone(phone);

    await relaunched.sync.syncNow();

    expect(relaunched.getSyncState().blocker).toBe('account-deleted');
  });

  test('a phone with nothing queued learns of it too', async () => {
    const idlePhone = await launchPhone({ server: phone.server });

    await idlePhone.sync.syncNow();

    expect(idlePhone.getSyncState().blocker).toBe('account-deleted');
  });
});
