import { MINUTE_MS } from '../../../src/domain/time/calendar';
import { readAllRecords } from '../../support/diarySnapshot';
import {
  editRecord,
  factory,
  KEY_PREFIX,
  launchPhone,
  NOW,
  USER_ID,
} from '../../support/syncHarness';

const truncateText = (text: string) => text.slice(0, -10);

/** Saves `changes`, syncs if `isOnline`, damages the value under `key`, and relaunches. */
async function launchDamagedPhone({
  changes,
  key,
  isOnline = true,
  isDiskFull = false,
  damageText = truncateText,
}) {
  const phone = await launchPhone();
  await phone.sync.syncNow();
  phone.server.setReachable(isOnline);
  await phone.repository.save(changes);
  await phone.sync.syncNow();
  // A later pull closes the overlap, so that only a refill can bring the records back.
  phone.clock.advance(5 * MINUTE_MS);
  await phone.sync.syncNow();
  await phone.close();

  const damagedText = damageText(phone.storage.values.get(KEY_PREFIX + key)!);
  phone.storage.values.set(KEY_PREFIX + key, damagedText);
  if (isDiskFull) jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  return { ...(await launchPhone(phone)), damagedText };
}

beforeEach(() => void jest.useFakeTimers());

describe('a damaged month', () => {
  const key = 'records/2026-05';
  const symptom = factory.buildSymptom(NOW);

  test.each([
    ['is truncated', truncateText],
    ['is empty', () => ''],
    ['is other JSON', () => '[]'],
    ['lacks a field', (text: string) => text.replace('"severity":3,', '')],
    ['has a renamed time field', (text: string) => text.replace('"at"', '"xx"')],
  ])('is reported when its value %s', async (_name, damageText) => {
    const phone = await launchDamagedPhone({ changes: [symptom], key, damageText });

    expect(phone.getSyncState().damagedMonths).toEqual(['2026-05']);
  });

  test('is copied to a quarantine key before its key is written again', async () => {
    const phone = await launchDamagedPhone({ changes: [symptom], key });

    await phone.sync.syncNow();

    const quarantined = phone.storage.values.get(`${KEY_PREFIX}damaged/${key}/0`)!;
    expect(JSON.parse(quarantined).data).toBe(phone.damagedText);
  });

  test('is refilled from the server, keeping what was logged meanwhile', async () => {
    const phone = await launchDamagedPhone({ changes: [symptom], key });
    await phone.repository.save([factory.buildSymptom(NOW)]);

    await phone.sync.syncNow();

    expect(phone.getDiary().months['2026-05']?.symptoms).toHaveLength(2);
    expect(phone.getSyncState().damagedMonths).toEqual([]);
  });

  test('is still reported after an offline relaunch', async () => {
    const phone = await launchDamagedPhone({ changes: [symptom], key, isOnline: false });
    await phone.sync.syncNow();

    expect((await launchPhone(phone)).getSyncState().damagedMonths).toEqual(['2026-05']);
  });

  test('regains its queued records from the outbox while offline', async () => {
    const phone = await launchDamagedPhone({ changes: [symptom], key, isOnline: false });

    await phone.sync.syncNow();

    expect(phone.getDiary().months['2026-05']?.symptoms).toEqual([symptom.record]);
  });

  test('leaves no duplicate of an event that another phone moved again', async () => {
    const moved = factory.buildSymptom('2026-02-10T08:00Z', { originMonth: '2026-01' });
    const phone = await launchDamagedPhone({ changes: [moved], key: 'records/2026-01' });
    jest.advanceTimersByTime(1);
    const edit = { at: Date.parse('2026-03-10T08:00Z'), updatedAt: phone.clock.now() };
    phone.server.seedRecords(USER_ID, [editRecord(moved, edit)]);

    phone.sync.start();
    await jest.advanceTimersByTimeAsync(0);

    const records = await readAllRecords(phone.repository);
    expect(records.filter(({ entity }) => entity === 'symptoms')).toEqual([
      editRecord(moved, edit),
    ]);
  });
});

test('a damaged emergency card counts as not restored until it is refilled', async () => {
  const changes = [factory.buildEmergencyCard({ allergies: 'Penicillin' })];
  const phone = await launchDamagedPhone({ changes, key: 'records/emergencyCard' });
  expect(phone.getSyncState().restore?.hasReferenceData).toBe(false);

  await phone.sync.syncNow();

  expect(phone.getDiary().emergencyCard?.allergies).toBe('Penicillin');
  expect(phone.getSyncState().restore).toBeNull();
});

test('a damaged index of open off periods is rebuilt from the months', async () => {
  const changes = [factory.buildOffPeriod('2025-11-03T08:00Z', null)];
  const phone = await launchDamagedPhone({ changes, key: 'records/openOffPeriods' });
  phone.server.setReachable(false);

  await phone.sync.syncNow();

  expect(phone.getDiary().openOffPeriods).toHaveLength(1);
});

test.each(['outbox/0', 'journal', 'pull'])(
  'queued records upload after "%s" is damaged',
  async (key) => {
    const symptom = factory.buildSymptom(NOW);
    const phone = await launchDamagedPhone({ changes: [symptom], key, isOnline: false });
    phone.server.setReachable(true);

    await phone.sync.syncNow();

    expect(phone.server.listRecords(USER_ID, 'symptoms')).toEqual([symptom.record]);
  },
);

describe('on a full disk', () => {
  const card = factory.buildEmergencyCard({ allergies: 'Penicillin' });
  const symptom = factory.buildSymptom(NOW);
  const options = { changes: [card], key: 'journal', isDiskFull: true };

  test.each(['journal', 'format'])('the card is readable after "%s" is damaged', async (key) => {
    const phone = await launchDamagedPhone({ ...options, key });

    expect(phone.getDiary().emergencyCard?.allergies).toBe('Penicillin');
  });

  test('a damaged journal starts a full restore', async () => {
    const phone = await launchDamagedPhone(options);

    expect(phone.getSyncState().restore).not.toBeNull();
  });

  test('a damaged journal is quarantined by the first save after space is freed', async () => {
    const phone = await launchDamagedPhone(options);
    phone.storage.setMany.mockRestore();

    await phone.repository.save([symptom]);

    const quarantined = phone.storage.values.get(`${KEY_PREFIX}damaged/journal/0`)!;
    expect(JSON.parse(quarantined).data).toBe(phone.damagedText);
  });

  test('the full restore survives a relaunch after the damaged journal is replaced', async () => {
    const phone = await launchDamagedPhone(options);
    phone.storage.setMany.mockRestore();
    await phone.repository.save([symptom]);

    expect((await launchPhone(phone)).getSyncState().restore).not.toBeNull();
  });

  test('records queued before the journal was damaged upload after space is freed', async () => {
    const phone = await launchDamagedPhone({ ...options, changes: [symptom], isOnline: false });
    phone.storage.setMany.mockRestore();
    phone.server.setReachable(true);

    await phone.sync.syncNow();

    expect(phone.server.listRecords(USER_ID, 'symptoms')).toEqual([symptom.record]);
  });
});
