import fc from 'fast-check';

import { applyChanges } from '../../../src/data/partition';
import { factory } from '../../support/syncHarness';

const MONTH = '2026-05';

const symptomArbitrary = fc
  .record({ id: fc.constantFrom(...'abcdef'), minute: fc.integer({ min: 0, max: 3 }) })
  .map(({ id, minute }) =>
    factory.buildSymptom(`${MONTH}-04T10:0${minute}Z`, { id, updatedAt: 1 }),
  );

function applyBatch(partition, symptoms) {
  const changes = symptoms.map((change) => ({ change, addTo: [MONTH], removeFrom: [] }));
  return applyChanges(MONTH, partition, changes);
}

test('any batching of edits leaves the last version of each record, sorted by time and id', () => {
  fc.assert(
    fc.property(fc.array(fc.array(symptomArbitrary)), (batches) => {
      const latestById = new Map(batches.flat().map(({ record }) => [record.id, record]));
      const expectedRecords = [...latestById.values()].sort(
        (first, second) => first.at - second.at || first.id.localeCompare(second.id),
      );

      expect(batches.reduce(applyBatch, { symptoms: [] }).symptoms).toEqual(expectedRecords);
    }),
    { seed: 1 },
  );
});
