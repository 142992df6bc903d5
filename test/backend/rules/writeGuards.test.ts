import { deleteDoc, doc, setDoc, Timestamp, updateDoc } from 'firebase/firestore';

import { ENTITY_NAMES } from '../../../src/domain/records/entities';
import { EMPTY_EVENTS } from '../../../src/domain/records/events';
import {
  createOwner,
  getRecordPath,
  isAllowed,
  registerRulesEnvironment,
  runAsServer,
} from './support/environment';
import { listFields, replaceField } from './support/schemaCases';

registerRulesEnvironment();

let owner;

beforeEach(async () => {
  owner = await createOwner();
});

describe.each(ENTITY_NAMES)('a write to %s', (entity) => {
  let record;

  beforeEach(() => {
    record = owner.buildRecord(entity);
  });

  test.each(['role', 'plan', 'unknownField'])('is refused with the field "%s"', async (name) => {
    expect(await owner.tryWrite(entity, { ...record, [name]: 'admin' })).toBe(false);
  });

  test("is refused with another user's userId", async () => {
    expect(await owner.tryWrite(entity, { ...record, userId: 'another-user' })).toBe(false);
  });

  test('is refused when id differs from the document ID', async () => {
    expect(await owner.tryWrite(entity, { ...record, id: 'another-id' }, record.id)).toBe(false);
  });

  test('is refused with a syncedAt chosen by the client', async () => {
    expect(await owner.tryWrite(entity, { ...record, syncedAt: Timestamp.fromMillis(1) })).toBe(
      false,
    );
  });

  test('is refused when a merge keeps the stored syncedAt', async () => {
    await owner.tryWrite(entity, record);
    const reference = doc(owner.client, getRecordPath(owner.userId, entity, record.id));
    const merge = setDoc(reference, { updatedAt: record.updatedAt + 1 }, { merge: true });
    expect(await isAllowed(merge)).toBe(false);
  });

  test.each([
    { age: 'an older', differenceMs: -1, expected: false },
    { age: 'the same', differenceMs: 0, expected: false },
    { age: 'a newer', differenceMs: 1, expected: true },
  ])('with $age updatedAt is allowed: $expected', async ({ differenceMs, expected }) => {
    await owner.tryWrite(entity, record);
    const updatedAt = record.updatedAt + differenceMs;
    expect(await owner.tryWrite(entity, { ...record, updatedAt })).toBe(expected);
  });

  test('is refused while the account is being deleted', async () => {
    await runAsServer((server) =>
      updateDoc(doc(server, 'accounts', owner.userId), { status: 'deleting' }),
    );
    expect(await owner.tryWrite(entity, record)).toBe(false);
  });

  test("is refused with a deleted account's unexpired token", async () => {
    await runAsServer((server) => deleteDoc(doc(server, 'accounts', owner.userId)));
    expect(await owner.tryWrite(entity, record)).toBe(false);
  });
});

test.each(['medications', 'contacts'])(
  'an unknown nested field in %s is refused',
  async (entity) => {
    const record = owner.buildRecord(entity);
    const { path } = listFields(entity, record).find(({ node }) => node.type === 'object');
    expect(await owner.tryWrite(entity, replaceField(record, [...path, 'role'], 'admin'))).toBe(
      false,
    );
  },
);

test.each([{ accountSubject: 'AAAA-AAAA-AAAA' }, { createdAt: 1 }])(
  'the server-issued profile field %j cannot change',
  async (change) => {
    expect(await owner.tryWrite('profile', { ...owner.buildRecord('profile'), ...change })).toBe(
      false,
    );
  },
);

test.each(Object.keys(EMPTY_EVENTS))('originMonth in %s cannot change', async (entity) => {
  const record = owner.buildRecord(entity);
  await owner.tryWrite(entity, record);
  const changed = { ...record, originMonth: '2020-01', updatedAt: record.updatedAt + 1 };
  expect(await owner.tryWrite(entity, changed)).toBe(false);
});

test('a second emergency card is refused', async () => {
  const card = { ...owner.buildRecord('emergencyCard'), id: 'second' };
  expect(await owner.tryWrite('emergencyCard', card)).toBe(false);
});

test.each([
  ['A-z0'.repeat(16), true],
  ['a'.repeat(65), false],
  ['with space', false],
])('the document ID "%s" is allowed: %s', async (id, expected) => {
  expect(await owner.tryWrite('symptoms', { ...owner.buildRecord('symptoms'), id })).toBe(expected);
});
