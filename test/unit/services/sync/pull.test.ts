import { z } from 'zod';

import { ENTITIES } from '../../../../src/domain/records/entities';
import { symptomSchema } from '../../../../src/domain/records/events';
import { MINUTE_MS } from '../../../../src/domain/time/calendar';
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

let phone;

async function uploadSymptoms(count: number) {
  const symptoms = buildSymptoms(count);
  await phone.repository.save(symptoms);
  await phone.sync.syncNow();
  return symptoms;
}

async function expectConvergence() {
  await phone.sync.syncNow();
  expect(await readAllRecords(phone.repository)).toEqual(listServerRecords(phone.server, USER_ID));
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchPhone();
  await phone.sync.syncNow();
});

test.each([0, 5])(
  'a pull %i minutes after a bulk upload does not read it again',
  async (minutes) => {
    await uploadSymptoms(750);
    const { remote, usage } = createMeteredRemote(phone.server.remote);
    Object.assign(phone.remote, remote);
    phone.clock.advance(minutes * MINUTE_MS);

    await phone.sync.syncNow();

    expect(usage.readCount).toBe(11);
  },
);

test("pulling the phone's own upload leaves the diary state untouched", async () => {
  await phone.repository.save([factory.buildOffPeriod(NOW, null), factory.buildMedication()]);
  const before = phone.getDiary();

  await phone.sync.syncNow();

  expect(phone.getDiary()).toBe(before);
});

describe.each([3, 30])('with %i documents in the overlap', (count) => {
  const edit = { severity: 5, updatedAt: Date.parse(NOW) + MINUTE_MS };

  test('finds a new record that committed late', async () => {
    await uploadSymptoms(count);
    phone.server.commitWrite(USER_ID, factory.buildSymptom(NOW), Date.now() - 1000);
    await expectConvergence();
  });

  test('finds an edit that committed late', async () => {
    const [first] = await uploadSymptoms(count);
    phone.server.commitWrite(USER_ID, editRecord(first, edit), Date.now() - 1000);
    await expectConvergence();
  });

  test('finds a late record although an edit took another out of the overlap', async () => {
    const [, second] = await uploadSymptoms(count);
    phone.server.commitWrite(USER_ID, factory.buildSymptom(NOW), Date.now() - 1000);
    phone.server.commitWrite(USER_ID, editRecord(second, edit), Date.now() + 1000);
    await expectConvergence();
  });
});

test('sync works while the checksum index is missing', async () => {
  await uploadSymptoms(30);
  jest.spyOn(phone.remote, 'getChecksum').mockRejectedValue(new RemoteError('denied'));

  await phone.sync.syncNow();

  expect(phone.getSyncState().blocker).toBeNull();
});

describe('a record from a newer release', () => {
  let symptom;

  beforeEach(async () => {
    [symptom] = await uploadSymptoms(1);
    const newerVersion = editRecord(symptom, { type: 'fatigue', updatedAt: Date.parse(NOW) + 1 });
    phone.server.seedRecords(USER_ID, [newerVersion, factory.buildSymptom(NOW)]);
    await phone.sync.syncNow();
    phone.clock.advance(5 * MINUTE_MS);
    await phone.sync.syncNow();
  });

  test('is reported, and does not hold back other records', () => {
    expect(phone.getSyncState().blocker).toBe('newer-format');
    expect(phone.getDiary().months['2026-05'].symptoms).toHaveLength(2);
  });

  test('is not overwritten by an edit of the outdated copy', async () => {
    await phone.repository.save([editRecord(symptom, { severity: 1 })]);

    await phone.sync.syncNow();

    expect(phone.server.listRecords(USER_ID, 'symptoms')[0].type).toBe('fatigue');
    expect(phone.getSyncState().pendingCount).toBe(1);
  });

  test('arrives after the app is updated', async () => {
    const newerSchema = symptomSchema.extend({ type: z.string() });
    const replacement = jest.replaceProperty(ENTITIES.symptoms, 'schema', newerSchema as never);
    phone = await launchPhone(phone);

    await expectConvergence().finally(() => replacement.restore());

    expect(phone.getSyncState().blocker).toBeNull();
  });
});
