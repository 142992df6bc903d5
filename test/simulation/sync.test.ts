import fc from 'fast-check';

import * as outboxSegment from '../../src/data/outboxSegment';
import * as partitionCache from '../../src/data/partitionCache';
import { ENTITY_NAMES } from '../../src/domain/records/entities';
import { historyArbitrary } from './history';
import { runHistory } from './runHistory';

const QUICK_SET = { seed: 1, numRuns: 150, unbiased: true };

const property = fc.asyncProperty(historyArbitrary, async (history) => {
  await runHistory(history);
});

async function findFirstFailure(): Promise<string> {
  const result = await fc.check(property, { ...QUICK_SET, endOnFailure: true });
  return String(result.errorInstance);
}

// Commands log each injected storage failure.
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test('phones and server keep every confirmed save and converge, whatever fails', async () => {
  await fc.assert(property, QUICK_SET);
});

test('the histories upload records of every entity', async () => {
  const entities = new Set();
  for (const history of fc.sample(historyArbitrary, { ...QUICK_SET, numRuns: 20 })) {
    const { receivedWrites } = await runHistory(history);
    for (const { entity } of receivedWrites) entities.add(entity);
  }
  expect(entities).toEqual(new Set(ENTITY_NAMES));
});

describe('with a fault injected into the app', () => {
  test('catches an outbox that drops an edit made while its record is in flight', async () => {
    const { createOutboxItem } = outboxSegment;
    jest
      .spyOn(outboxSegment, 'createOutboxItem')
      .mockImplementation((change) => ({ ...createOutboxItem(change), id: change.record.id }));

    expect(await findFirstFailure()).toMatch(/Confirmed save of .+ never reached the server/);
  });

  test('catches a launch that does not replay the journal', async () => {
    const { createPartitionCache } = partitionCache;
    jest
      .spyOn(partitionCache, 'createPartitionCache')
      .mockImplementation((options) =>
        createPartitionCache({ ...options, getJournalEntries: () => [] }),
      );

    expect(await findFirstFailure()).toMatch(/after a launch/);
  });
});
