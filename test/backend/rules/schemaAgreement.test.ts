import fc from 'fast-check';

import { createTombstone, ENTITIES, ENTITY_NAMES } from '../../../src/domain/records/entities';
import { MAX_OFF_PERIOD_MS } from '../../../src/domain/records/events';
import { createOwner, registerRulesEnvironment } from './support/environment';
import { repeatValue } from './support/maximalRecords';
import { createRecordArbitrary, listFields, replaceField } from './support/schemaCases';

/** The rules compare these with the path or the stored copy, which a schema cannot do. */
const CONTEXTUAL_FIELDS = ['id', 'userId', 'updatedAt', 'accountSubject', 'createdAt'];

registerRulesEnvironment();

function isValidRecord(entity, record) {
  return ENTITIES[entity].schema.safeParse(record).success;
}

function isListElement({ path }) {
  return typeof path.at(-1) === 'number';
}

/** Writes each of `listValues(field)` into each field, and lists where rules and schema differ. */
async function listDisagreements(entity, listValues) {
  const owner = await createOwner();
  const disagreements = [];
  for (const field of listFields(entity, owner.buildRecord(entity))) {
    for (const value of listValues(field)) {
      const validRecord = owner.buildRecord(entity);
      const record = replaceField(validRecord, field.path, value);
      const isValid = isValidRecord(entity, record);
      if (isValid && CONTEXTUAL_FIELDS.includes(field.path[0])) continue;
      if ((await owner.tryWrite(entity, record, validRecord.id)) !== isValid) {
        disagreements.push({ field: field.path.join('.'), value, isValid });
      }
    }
  }
  return disagreements;
}

/** Fits a generated record to the owner's path and stored copies. */
function assignToOwner(owner, entity, generated) {
  const validRecord = owner.buildRecord(entity);
  const record = { ...generated };
  for (const name of CONTEXTUAL_FIELDS) {
    if (name in validRecord) record[name] = validRecord[name];
  }
  if (entity === 'offPeriods' && record.endAt !== null) {
    record.endAt = record.startAt + 1 + (record.endAt % MAX_OFF_PERIOD_MS);
  }
  return record;
}

describe.each(ENTITY_NAMES)('%s', (entity) => {
  test('the rules accept every generated record that the schema accepts', async () => {
    const owner = await createOwner();
    const property = fc.asyncProperty(createRecordArbitrary(entity), async (generated) => {
      const record = assignToOwner(owner, entity, generated);
      fc.pre(isValidRecord(entity, record));
      expect(await owner.tryWrite(entity, record)).toBe(true);
    });
    await fc.assert(property, { seed: 20270109, numRuns: 50, endOnFailure: true });
  });

  test('the costliest update stays within the limit on evaluated expressions', async () => {
    const owner = await createOwner();
    const stored = owner.buildRecord(entity);
    await owner.tryWrite(entity, stored);
    let update = { ...stored, updatedAt: stored.updatedAt + 1 };
    for (const { path, node } of listFields(entity, stored)) {
      if (node.maxLength && !node.pattern) {
        update = replaceField(update, path, '😀'.repeat(node.maxLength));
      }
    }
    expect(await owner.tryWrite(entity, update)).toBe(true);
  });

  test.each(['a', '😀'])('the text limits agree for "%s"', async (character) => {
    const listTexts = ({ node: { maxLength } }) =>
      maxLength ? [maxLength, maxLength + 1].map((length) => character.repeat(length)) : [];
    expect(await listDisagreements(entity, listTexts)).toEqual([]);
  });

  test('the text formats agree', async () => {
    const listTexts = ({ node, value }) =>
      node.type === 'string' ? ['', `${value}\n`, `${value},${value}`, ...(node.enum ?? [])] : [];
    expect(await listDisagreements(entity, listTexts)).toEqual([]);
  });

  test('the numeric bounds agree', async () => {
    const listNumbers = ({ node, value }) => {
      if (typeof value !== 'number') return [];
      const minimum = node.minimum ?? node.exclusiveMinimum;
      return [minimum - 1, minimum, minimum + 0.5, node.maximum, node.maximum + 1, NaN, -0];
    };
    expect(await listDisagreements(entity, listNumbers)).toEqual([]);
  });

  test('the list limits agree', async () => {
    const listLists = ({ node: { maxItems }, value }) =>
      maxItems ? [0, maxItems, maxItems + 1].map((count) => repeatValue(value[0], count)) : [];
    expect(await listDisagreements(entity, listLists)).toEqual([]);
  });

  test('the types agree', async () => {
    // Firestore cannot store a list directly inside a list.
    const listValues = (field) => [null, true, 12, '12', {}, ...(isListElement(field) ? [] : [[]])];
    expect(await listDisagreements(entity, listValues)).toEqual([]);
  });

  test('the required fields agree', async () => {
    const listRemovals = (field) => (isListElement(field) ? [] : [undefined]);
    expect(await listDisagreements(entity, listRemovals)).toEqual([]);
  });
});

const DELETABLE_ENTITIES = ENTITY_NAMES.filter(
  (name) => !['profile', 'emergencyCard'].includes(name),
);

test.each(DELETABLE_ENTITIES)(
  'the rules accept the tombstone of a record in %s',
  async (entity) => {
    const owner = await createOwner();
    const record = owner.buildRecord(entity);
    await owner.tryWrite(entity, record);
    const tombstone = createTombstone({ entity, record }).record;
    expect(await owner.tryWrite(entity, { ...tombstone, updatedAt: record.updatedAt + 1 })).toBe(
      true,
    );
  },
);

test.each([
  [0, false],
  [1, true],
  [MAX_OFF_PERIOD_MS, true],
  [MAX_OFF_PERIOD_MS + 1, false],
])('an off period of %i ms is allowed: %s', async (durationMs, expected) => {
  const owner = await createOwner();
  const record = owner.buildRecord('offPeriods');
  expect(
    await owner.tryWrite('offPeriods', { ...record, endAt: record.startAt + durationMs }),
  ).toBe(expected);
});
