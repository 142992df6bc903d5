import { createMemoryDiary } from '../../../../dev/memory/memoryDiary';
import { listSummaryMonths } from '../../../../src/domain/summary/summaryMonths';
import { hasIncompleteMonth } from '../../../../src/services/completeness';
import { loadSummary } from '../../../../src/services/report/loadSummary';
import { TWO_WEEKS } from '../../../support/summarizeRecords';

const ONE_YEAR = { from: '2025-05-21', to: '2026-05-20' };

test('a summary of one year makes one storage call', async () => {
  const { context, storage } = await createMemoryDiary({ now: '2026-05-20T12:00Z' });
  const getMany = jest.spyOn(storage, 'getMany');
  await loadSummary(context, ONE_YEAR);
  expect(getMany).toHaveBeenCalledTimes(1);
});

test('a failed read rejects instead of giving an empty summary', async () => {
  const { context, storage } = await createMemoryDiary({ now: '2026-05-20T12:00Z' });
  jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('Read failed'));
  await expect(loadSummary(context, ONE_YEAR)).rejects.toThrow();
});

test.each([
  ['a finished restore', false, null, []],
  ['a restore of the period but not its year', true, { completeFromMonth: '2026-03' }, []],
  ['a restore past the start of the year', false, { completeFromMonth: '2025-12' }, []],
  ['a restore with no complete month', true, { completeFromMonth: null }, []],
  [
    'a restore without medications',
    true,
    { completeFromMonth: '2025-01', hasReferenceData: false },
    [],
  ],
  ['a damaged month in the year', true, null, ['2026-02']],
  ['a damaged month in another year', false, null, ['2024-02']],
])('after %s, incomplete is %s', (_state, expectedResult, progress, damagedMonths) => {
  const restore = progress && { hasReferenceData: true, ...progress };
  expect(hasIncompleteMonth({ restore, damagedMonths }, listSummaryMonths(TWO_WEEKS))).toBe(
    expectedResult,
  );
});
