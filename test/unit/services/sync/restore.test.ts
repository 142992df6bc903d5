import { HOUR_MS } from '../../../../src/domain/time/calendar';
import { RemoteError } from '../../../../src/types/remote';
import { listServerRecords, readAllRecords } from '../../../support/diarySnapshot';
import { createMeteredRemote } from '../../../support/meteredRemote';
import {
  buildSymptoms,
  editRecord,
  factory,
  launchPhone,
  NOW,
  USER_ID,
} from '../../../support/syncHarness';

// Four a day from 2025-09-12 to 2026-05-20: five pages.
const symptoms = buildSymptoms(1000, 6 * HOUR_MS);
const offPeriod = factory.buildOffPeriod('2026-03-05T08:00Z', '2026-03-05T09:00Z');
let phone;

/** Runs `callback` before the request for page `pageNumber` of the symptoms. */
function interceptPage(pageNumber: number, callback: () => unknown) {
  let pageCount = 0;
  jest.spyOn(phone.remote, 'listDocuments').mockImplementation(async (userId, query) => {
    if (query.orderBy === 'at' && ++pageCount === pageNumber) await callback();
    return phone.server.remote.listDocuments(userId, query);
  });
}

async function restoreUntilPage(pageNumber: number) {
  interceptPage(pageNumber, () => Promise.reject(new RemoteError('unreachable')));
  await phone.sync.syncNow();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchPhone();
  const referenceData = [factory.buildEmergencyCard(), factory.buildMedication()];
  phone.server.seedRecords(USER_ID, [...referenceData, offPeriod, ...symptoms]);
});

test('the card and medications arrive before the events', async () => {
  await restoreUntilPage(1);

  expect(phone.getDiary()).toMatchObject({ emergencyCard: { id: 'main' }, medications: [{}] });
  expect(phone.getSyncState().restore).toMatchObject({
    hasReferenceData: true,
    completeFromMonth: null,
  });
});

test('progress counts the records and names the months that are complete', async () => {
  await restoreUntilPage(3);

  // The 400th symptom is on 2026-02-09.
  expect(phone.getSyncState().restore).toEqual({
    hasReferenceData: true,
    completeFromMonth: '2026-03',
    restoredCount: 401,
    totalCount: 1001,
  });
  const march = await phone.repository.readMonth('2026-03');
  expect([march.symptoms.length, march.offPeriods.length]).toEqual([31 * 4, 1]);
});

test('an interrupted restore resumes without reading its pages again', async () => {
  await restoreUntilPage(5);
  const relaunched = await launchPhone(phone);
  const { remote, usage } = createMeteredRemote(phone.server.remote);
  Object.assign(relaunched.remote, remote);

  await relaunched.sync.syncNow();

  expect(await readAllRecords(relaunched.repository)).toEqual(
    listServerRecords(phone.server, USER_ID),
  );
  expect(usage.readCount).toBeLessThan(250);
});

test('a log made during the restore is uploaded before the restore ends', async () => {
  interceptPage(2, async () => {
    await phone.repository.save([factory.buildNoOffDay(NOW)]);
    await jest.runOnlyPendingTimersAsync();
  });
  let restoredCountAtUpload;
  jest.spyOn(phone.remote, 'writeRecord').mockImplementation(async () => {
    restoredCountAtUpload = phone.getSyncState().restore.restoredCount;
  });

  await phone.sync.syncNow();

  expect(restoredCountAtUpload).toBe(401);
});

test('a save does not wait for the write of a restored month', async () => {
  const { setMany } = phone.storage;
  const hangWrite = jest.fn(() => new Promise(() => undefined));
  jest
    .spyOn(phone.storage, 'setMany')
    .mockImplementation((entries) =>
      entries[0][0].endsWith('2026-02') ? hangWrite() : setMany(entries),
    );
  void phone.sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);
  expect(hangWrite).toHaveBeenCalled();

  await phone.repository.save([factory.buildOffPeriod(NOW, null)]);

  expect(phone.getDiary().openOffPeriods).toHaveLength(1);
});

test('an event moved into the restored range meanwhile is not skipped', async () => {
  const moved = editRecord(symptoms[999], { at: Date.parse(NOW), updatedAt: Date.parse(NOW) });
  interceptPage(3, () => phone.server.commitWrite(USER_ID, moved, Date.now() + 1));

  await phone.sync.syncNow();

  expect(phone.getDiary().months['2026-05'].symptoms).toContainEqual(moved.record);
});
