// The files in test/fixtures/format-1 are frozen. If a change breaks these tests, add a migration
// or make the schema accept the old records; do not edit the files.

import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import device from '../../fixtures/format-1/device.json';
import expected from '../../fixtures/format-1/expected.json';
import serverDocuments from '../../fixtures/format-1/server.json';
import { readAllRecords } from '../../support/diarySnapshot';
import { createServer, launchPhone, USER_ID } from '../../support/syncHarness';

function launchFrozenPhone() {
  const server = createServer();
  for (const { entity, record, syncedAt } of serverDocuments) {
    server.putDocument(USER_ID, entity, { id: record.id, data: record }, Date.parse(syncedAt));
  }
  return launchPhone({ server, storage: createMemoryStorage(Object.entries(device)) });
}

beforeEach(() => void jest.useFakeTimers());

test('the device copy opens with every record', async () => {
  const phone = await launchFrozenPhone();

  expect(await readAllRecords(phone.repository)).toMatchObject(expected);
  expect(phone.getDiary().openOffPeriods).toHaveLength(1);
});

test('the device copy keeps its queue and needs no restore', async () => {
  const phone = await launchFrozenPhone();

  expect(phone.getSyncState()).toMatchObject({
    pendingCountByEntity: { doseLogs: 1, symptoms: 1 },
    restore: null,
    damagedMonths: [],
  });
});

test('the server copy and the uploaded queue restore to a new phone', async () => {
  const { server, sync } = await launchFrozenPhone();
  await sync.syncNow();
  const newPhone = await launchPhone({ server });

  await newPhone.sync.syncNow();

  expect(await readAllRecords(newPhone.repository)).toMatchObject(expected);
  expect(newPhone.getSyncState().blocker).toBeNull();
});
