import { createRecordFactory } from '../../dev/sample/recordFactory';
import { createTombstone, type EntityRecord } from '../../src/domain/records/entities';
import type { PageQuery, RemoteStore } from '../../src/types/remote';
import { editRecord, NOW } from '../support/syncHarness';

interface ContractSubject {
  userId: string;
  /** Signed in as `userId`. */
  remote: RemoteStore;
  signedOutRemote: RemoteStore;
  /** Stores `changes` in one commit, without the rules. */
  seedRecords: (changes: EntityRecord[]) => unknown;
  deleteAccount: () => unknown;
}

const BY_SYNCED_AT: PageQuery = {
  entity: 'symptoms',
  orderBy: 'syncedAt',
  direction: 'asc',
  after: null,
  limit: 10,
};

/** What sync relies on. The memory server and the Firestore emulator must both pass. */
export function testRemoteContract(createSubject: () => Promise<ContractSubject>): void {
  let subject: ContractSubject;
  let userId: string;
  let remote: RemoteStore;
  let factory: ReturnType<typeof createRecordFactory>;

  const readData = async ({ entity, record }: EntityRecord) =>
    (await remote.readDocument(userId, entity, record.id))?.data;
  const listPage = (query: Partial<PageQuery> = {}) =>
    remote.listDocuments(userId, { ...BY_SYNCED_AT, ...query });
  const listIds = async (query?: Partial<PageQuery>) => (await listPage(query)).map(({ id }) => id);

  async function writeSymptom(id: string, updatedAt: number) {
    const symptom = factory.buildSymptom(NOW, { id, updatedAt, note: 'In the garden' });
    await remote.writeRecord(userId, symptom);
    return symptom;
  }

  beforeEach(async () => {
    subject = await createSubject();
    ({ userId, remote } = subject);
    factory = createRecordFactory(userId);
  });

  test('a record of every entity reads back unchanged', async () => {
    const medication = factory.buildMedication({ scheduledTimes: ['08:00'], doseAmount: 1.5 });
    const profile = await readData(factory.buildProfile());
    const changes = [
      factory.buildProfile({
        ...profile,
        theme: 'dark',
        updatedAt: Number(profile?.updatedAt) + 1,
      }),
      factory.buildEmergencyCard({ allergies: 'ペニシリン 💊\nLatex' }),
      medication,
      factory.buildContact({ messages: ['Please call me.'] }),
      factory.buildQuestion('Can I drive?'),
      factory.buildOffPeriod(NOW, null),
      factory.buildDose(medication, NOW),
      factory.buildSymptom(NOW),
      factory.buildNoOffDay(NOW),
    ];

    await Promise.all(changes.map((change) => remote.writeRecord(userId, change)));

    expect(await Promise.all(changes.map(readData))).toEqual(changes.map(({ record }) => record));
  });

  test('an absent document reads as null', async () => {
    expect(await remote.readDocument(userId, 'symptoms', 'absent')).toBeNull();
  });

  test('a tombstone replaces the free text', async () => {
    const symptom = await writeSymptom('a', 10);

    await remote.writeRecord(userId, editRecord(createTombstone(symptom), { updatedAt: 11 }));

    expect(await readData(symptom)).toMatchObject({ deleted: true, note: null });
  });

  test.each([
    ['an older', { updatedAt: 9 }],
    ['an equally old', { updatedAt: 10, severity: 1 }],
    ['a repeated', {}],
    ['an invalid', { updatedAt: 11, severity: 6 }],
  ])('%s write is denied and changes nothing', async (_name, fields) => {
    const symptom = await writeSymptom('a', 10);

    const write = remote.writeRecord(userId, editRecord(symptom, fields));

    await expect(write).rejects.toMatchObject({ code: 'denied' });
    expect(await readData(symptom)).toEqual(symptom.record);
  });

  test('an edit moves its document to the end of the syncedAt order', async () => {
    await writeSymptom('a', 10);
    await writeSymptom('b', 20);
    const [, last] = await listPage();

    await writeSymptom('a', 11);

    expect(await listIds({ after: last.position })).toEqual(['a']);
  });

  test('documents with the same syncedAt are paged by ID', async () => {
    await subject.seedRecords(['c', 'a', 'B', '1'].map((id) => factory.buildSymptom(NOW, { id })));

    const [first, second] = await listPage({ limit: 2 });

    expect([first.id, second.id]).toEqual(['1', 'B']);
    expect(first.position.value).toBe(second.position.value);
    expect(await listIds({ after: second.position })).toEqual(['a', 'c']);
  });

  test('events are paged from the latest time backwards, across a tie', async () => {
    const timesById = Object.entries({ a: 3000, b: 2000, c: 2000, d: 1000 });
    await subject.seedRecords(timesById.map(([id, at]) => factory.buildSymptom(NOW, { id, at })));
    const order = { orderBy: 'at', direction: 'desc' } as const;

    const [, second] = await listPage({ ...order, limit: 2 });

    expect(second.position).toEqual({ value: 2000, id: 'c' });
    expect(await listIds({ ...order, after: second.position })).toEqual(['b', 'd']);
  });

  test('a count covers one collection, tombstones included', async () => {
    const symptoms = [factory.buildSymptom(NOW), createTombstone(factory.buildSymptom(NOW))];
    await subject.seedRecords([...symptoms, factory.buildNoOffDay(NOW)]);

    expect(await remote.countDocuments(userId, 'symptoms')).toBe(2);
  });

  test('a checksum excludes the start of its range and includes the end', async () => {
    const baseTime = Date.parse(NOW);
    for (const number of [1, 2, 4, 8]) await writeSymptom(`s${number}`, baseTime + number);
    const [first, , third] = await listPage();
    const range = { after: first.position.value, through: third.position.value };

    const checksum = await remote.getChecksum(userId, 'symptoms', range);

    expect(checksum).toEqual({ count: 2, updatedAtSum: 2 * baseTime + 6 });
  });

  test('a request for another user requires a sign-in', async () => {
    const other = await createSubject();
    const symptom = createRecordFactory(other.userId).buildSymptom(NOW);

    const write = remote.writeRecord(other.userId, symptom);

    await expect(write).rejects.toMatchObject({ code: 'sign-in-required' });
    expect(await listIds()).toEqual([]);
  });

  test('a request without tokens requires a sign-in', async () => {
    const request = subject.signedOutRemote.listDocuments(userId, BY_SYNCED_AT);

    await expect(request).rejects.toMatchObject({ code: 'sign-in-required' });
  });

  test('an account is active until it is deleted', async () => {
    expect(await remote.isAccountActive(userId)).toBe(true);

    await subject.deleteAccount();

    expect(await remote.isAccountActive(userId)).toBe(false);
  });

  test("a deleted account's still-valid token cannot write", async () => {
    await subject.deleteAccount();

    await expect(writeSymptom('a', 10)).rejects.toMatchObject({ code: 'denied' });
  });
}
