// Usage: npm run soak -- [--count N] [--seed N]. History number i uses the seed `seed + i`.

import { parseArgs } from 'node:util';

import fc from 'fast-check';
import { z } from 'zod';

import { historyArbitrary } from './history';
import { runHistory } from './runHistory';

const PROGRESS_INTERVAL = 1000;

const optionsSchema = z.object({
  count: z.coerce.number().int().positive().default(10_000),
  seed: z.coerce.number().int().default(1),
});

async function runSoak(): Promise<void> {
  const { values } = parseArgs({
    options: { count: { type: 'string' }, seed: { type: 'string' } },
  });
  const { count, seed: firstSeed } = optionsSchema.parse(values);
  // Commands log each injected storage failure.
  console.warn = () => undefined;

  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    await runHistory(history);
  });
  let failureCount = 0;
  for (let index = 0; index < count; index++) {
    const seed = firstSeed + index;
    // Shrinking is slow, so only the first failure is shrunk.
    const endOnFailure = failureCount > 0;
    const result = await fc.check(property, { seed, numRuns: 1, unbiased: true, endOnFailure });
    if (result.failed) {
      failureCount += 1;
      console.log(`Failed: npm run soak -- --count 1 --seed ${seed}`);
      if (!endOnFailure) console.log(JSON.stringify(result.counterexample), result.errorInstance);
    }
    if (index > 0 && index % PROGRESS_INTERVAL === 0) console.log(`${index} of ${count}`);
  }
  console.log(`${count} histories ran, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

void runSoak();
