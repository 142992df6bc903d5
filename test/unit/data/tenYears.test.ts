import { createMemoryStorage, type MemoryStorage } from '../../../dev/memory/memoryStorage';
import { DAY_MS, listMonths } from '../../../src/domain/time/calendar';
import { readAllRecords } from '../../support/diarySnapshot';
import { createMeteredRemote } from '../../support/meteredRemote';
import { buildSymptoms, factory, launchPhone, NOW, USER_ID } from '../../support/syncHarness';

const RECORDS_PER_DAY = 25;
const MAX_VALUE_BYTES = 1_000_000;
const medication = factory.buildMedication({ name: 'Co-careldopa', strength: '25/100 mg' });

/** Dose logs are the largest events. */
function buildDoses(dayCount: number) {
  return Array.from({ length: dayCount * RECORDS_PER_DAY }, (_, index) => {
    const instant = Date.parse(NOW) - (index * DAY_MS) / RECORDS_PER_DAY;
    return factory.buildDose(medication, { instant, offsetMinutes: 0 });
  });
}

async function launchRestoredPhone(dayCount: number) {
  const phone = await launchPhone();
  phone.server.seedRecords(USER_ID, [medication, ...buildDoses(dayCount)]);
  await phone.sync.syncNow();
  phone.clock.advance(DAY_MS);
  await phone.sync.syncNow();
  return phone;
}

function getLargestValueBytes({ values }: MemoryStorage): number {
  return Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)));
}

/** Returns a copy of `source` that counts its calls and the bytes that they transfer. */
function createMeteredStorage(source: MemoryStorage) {
  const copy = createMemoryStorage(source.values);
  const usage = { callCount: 0, byteCount: 0 };
  const storage = { ...copy };
  for (const method of ['getMany', 'setMany', 'removeMany', 'listKeys']) {
    storage[method] = async (argument) => {
      const result = await copy[method](argument);
      usage.callCount += 1;
      usage.byteCount += Buffer.byteLength([argument, result].flat(2).join(''));
      return result;
    };
  }
  return { storage, usage };
}

/** Measures a launch, or with `operation` only that operation. */
async function measureStorage(source: MemoryStorage, operation?) {
  const { storage, usage } = createMeteredStorage(source);
  const phone = await launchPhone({ storage });
  if (operation) {
    Object.assign(usage, { callCount: 0, byteCount: 0 });
    await operation(phone);
  }
  return usage;
}

async function logDose({ repository }) {
  await repository.save([factory.buildDose(medication, NOW)]);
  await jest.runOnlyPendingTimersAsync();
}

beforeAll(() => void jest.useFakeTimers());

describe('a diary of ten years', () => {
  let oneYear;
  let tenYears;
  beforeAll(async () => {
    oneYear = await launchRestoredPhone(365);
    tenYears = await launchRestoredPhone(3650);
  });

  test('is restored whole', async () => {
    const records = await readAllRecords(tenYears.repository);
    expect(records.filter(({ entity }) => entity === 'doseLogs').length).toBe(91_250);
  });

  test('keeps only two months in memory after the restore', () => {
    expect(Object.keys(tenYears.getDiary().months)).toEqual(['2026-04', '2026-05']);
  });

  test('has no stored value over 1 MB', () => {
    expect(getLargestValueBytes(tenYears.storage)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  });

  test('launches with the storage calls and bytes of one year', async () => {
    expect(await measureStorage(tenYears.storage)).toEqual(await measureStorage(oneYear.storage));
  });

  test('logs with the storage calls and bytes of one year', async () => {
    const expected = await measureStorage(oneYear.storage, logDose);
    expect(await measureStorage(tenYears.storage, logDose)).toEqual(expected);
  });

  test('loads a year in one storage call', async () => {
    const months = listMonths({ from: '2021-01-01', to: '2021-12-31' });
    const usage = await measureStorage(tenYears.storage, (phone) =>
      phone.repository.loadMonths(months),
    );
    expect(usage.callCount).toBe(1);
  });

  test('pulls with ten reads when nothing is new', async () => {
    const { remote, usage } = createMeteredRemote(tenYears.server.remote);
    Object.assign(tenYears.remote, remote);

    await tenYears.sync.syncNow();

    expect(usage).toEqual({ readCount: 10, writeCount: 0 });
  });
});

describe('a year of records that could not be uploaded', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchPhone();
    await phone.repository.save(buildDoses(365));
    await jest.runOnlyPendingTimersAsync();
  });

  test('has no stored value over 1 MB', () => {
    expect(getLargestValueBytes(phone.storage)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  });

  test('is counted at launch without reading the outbox', async () => {
    const getMany = jest.spyOn(phone.storage, 'getMany');

    expect((await launchPhone(phone)).getSyncState().pendingCount).toBe(9125);
    expect(getMany.mock.calls.flat(2).join()).not.toContain('outbox');
  });

  test('uploads in one sync', async () => {
    await phone.sync.syncNow();

    expect(phone.server.listRecords(USER_ID, 'doseLogs').length).toBe(9125);
    expect(phone.getSyncState().pendingCount).toBe(0);
  });
});

test('a month in which every record has the longest Japanese note stays readable', async () => {
  const phone = await launchPhone();
  await phone.repository.save(buildSymptoms(775, 1000, { note: '震'.repeat(500) }));
  await phone.sync.syncNow();

  expect(getLargestValueBytes(phone.storage)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  expect((await launchPhone(phone)).getDiary().months['2026-05']?.symptoms.length).toBe(775);
});
