import { createTombstone } from '../../../src/domain/records/entities';
import { DAY_MS } from '../../../src/domain/time/calendar';
import {
  editRecord,
  factory,
  KEY_PREFIX,
  launchPhone,
  NOW,
  USER_ID,
} from '../../support/syncHarness';

beforeEach(() => void jest.useFakeTimers());

describe('save', () => {
  test('makes one storage write and no read before it resolves', async () => {
    const { repository, storage } = await launchPhone();
    const getMany = jest.spyOn(storage, 'getMany');
    const setMany = jest.spyOn(storage, 'setMany');

    await repository.save([factory.buildSymptom(NOW)]);

    expect(getMany).not.toHaveBeenCalled();
    expect(setMany.mock.calls).toEqual([[[[`${KEY_PREFIX}journal`, expect.any(String)]]]]);
  });

  test('survives a kill straight after it resolves', async () => {
    const phone = await launchPhone();
    const symptom = factory.buildSymptom(NOW);
    await phone.repository.save([symptom]);

    const relaunched = await launchPhone(phone);

    expect(relaunched.getDiary().months['2026-05']?.symptoms).toEqual([symptom.record]);
    expect(relaunched.getSyncState().pendingCountByEntity).toEqual({ symptoms: 1 });
  });

  test('changes nothing when the write fails', async () => {
    const phone = await launchPhone();
    const before = phone.getDiary();
    jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

    await expect(phone.repository.save([factory.buildSymptom(NOW)])).rejects.toThrow('Disk full');

    expect(phone.getDiary()).toBe(before);
    expect(phone.getSyncState().pendingCount).toBe(0);
  });

  test.each([
    ['fails its schema', { severity: 6 }],
    ['belongs to another account', { userId: 'user-2' }],
  ])('stores none of the changes when one %s', async (_name, fields) => {
    const phone = await launchPhone();
    const changes = [factory.buildSymptom(NOW), factory.buildSymptom(NOW, fields)];

    await expect(phone.repository.save(changes)).rejects.toThrow();

    expect(phone.getDiary().months['2026-05']?.symptoms).toEqual([]);
  });

  test('stamps an edit later than the version it replaces when the clock went back', async () => {
    const phone = await launchPhone();
    const contact = factory.buildContact();
    await phone.repository.save([contact]);
    phone.clock.advance(-DAY_MS);

    await phone.repository.save([editRecord(contact, { name: 'Helen' })]);

    expect(phone.getDiary().contacts[0].updatedAt).toBe(Date.parse(NOW) + 1);
  });

  test("does not replace another phone's concurrent edit with an unchanged record", async () => {
    const phone = await launchPhone();
    const card = factory.buildEmergencyCard({ allergies: '' });
    await phone.repository.save([card]);
    await phone.sync.syncNow();
    const remoteEdit = { allergies: 'Latex', updatedAt: phone.clock.now() + 1 };
    phone.server.seedRecords(USER_ID, [editRecord(card, remoteEdit)]);
    phone.clock.advance(DAY_MS);

    await phone.repository.save([{ ...card, record: phone.getDiary().emergencyCard }]);
    await phone.sync.syncNow();

    expect(phone.getDiary().emergencyCard?.allergies).toBe('Latex');
  });

  test('keeps the identity of the values that it did not change', async () => {
    const phone = await launchPhone();
    const medication = factory.buildMedication();
    await phone.repository.save([medication, factory.buildDose(medication, NOW)]);
    const before = phone.getDiary();

    await phone.repository.save([factory.buildSymptom(NOW)]);

    const after = phone.getDiary();
    expect(after.medications).toBe(before.medications);
    expect(after.months['2026-04']).toBe(before.months['2026-04']);
    expect(after.months['2026-05']?.doseLogs).toBe(before.months['2026-05']?.doseLogs);
  });

  test('moves an edited event to its new month', async () => {
    const { repository } = await launchPhone();
    const symptom = factory.buildSymptom(NOW);
    await repository.save([symptom]);

    await repository.save([editRecord(symptom, { at: Date.parse('2026-02-10T08:00Z') })]);
    await repository.save([editRecord(symptom, { at: Date.parse('2026-01-10T08:00Z') })]);

    const months = await Promise.all(['2026-01', '2026-02', '2026-05'].map(repository.readMonth));
    expect(months.map(({ symptoms }) => symptoms.length)).toEqual([1, 0, 0]);
  });

  test('hides a deleted contact but keeps a deleted medication', async () => {
    const phone = await launchPhone();

    await phone.repository.save(
      [factory.buildContact(), factory.buildMedication()].map(createTombstone),
    );

    expect(phone.getDiary()).toMatchObject({ contacts: [], medications: [{ deleted: true }] });
  });
});

describe('reading', () => {
  test('files an event under the month of its local time', async () => {
    const phone = await launchPhone();

    await phone.repository.save([factory.buildSymptom('2026-05-01T00:30+09:00')]);

    expect(await phone.repository.listStoredMonths()).toEqual(['2026-05']);
    expect(phone.getDiary().months['2026-05']?.symptoms).toHaveLength(1);
  });

  test('finds an open off period at launch without loading its month', async () => {
    const phone = await launchPhone();
    await phone.repository.save([factory.buildOffPeriod('2025-11-03T08:00Z', null)]);
    await phone.sync.syncNow();

    const { openOffPeriods, months } = (await launchPhone(phone)).getDiary();

    expect(openOffPeriods).toHaveLength(1);
    expect(Object.keys(months)).toEqual(['2026-04', '2026-05']);
  });

  test('a failed read rejects and leaves the month unloaded', async () => {
    const phone = await launchPhone();
    jest.spyOn(phone.storage, 'getMany').mockRejectedValue(new Error('I/O error'));

    await expect(phone.repository.loadMonths(['2026-01'])).rejects.toThrow('I/O error');

    expect(phone.getDiary().months['2026-01']).toBeUndefined();
  });

  test('the card opens when the recent months cannot be read', async () => {
    const phone = await launchPhone();
    await phone.repository.save([factory.buildEmergencyCard({ allergies: 'Penicillin' })]);
    const { getMany } = phone.storage;
    jest.spyOn(phone.storage, 'getMany').mockImplementation(async (keys) => {
      if (keys.includes(`${KEY_PREFIX}records/2026-05`)) throw new Error('I/O error');
      return getMany(keys);
    });

    const { emergencyCard, months } = (await launchPhone(phone)).getDiary();

    expect(emergencyCard?.allergies).toBe('Penicillin');
    expect(months).toEqual({});
  });

  test('the diary opens on a full disk, with its unwritten saves', async () => {
    const phone = await launchPhone();
    await phone.repository.save([factory.buildEmergencyCard({ allergies: 'Penicillin' })]);
    jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

    const relaunched = await launchPhone(phone);

    expect(relaunched.getDiary().emergencyCard?.allergies).toBe('Penicillin');
  });
});
