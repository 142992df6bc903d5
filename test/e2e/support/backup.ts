import { DEFAULT_NOW, type AppDriver } from '../../../dev/driver/appDriver';
import { createManualClock } from '../../../dev/memory/manualClock';
import { openHeadlessAccount } from '../../../dev/memory/memoryDiary';
import { createMemoryServer } from '../../../dev/memory/memoryServer';
import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import { createRecordFactory, type RecordFactory } from '../../../dev/sample/recordFactory';
import { HOUR_MS } from '../../../src/domain/time/calendar';

function buildPastSymptoms(factory: RecordFactory, count: number, intervalMs: number) {
  return Array.from({ length: count }, (_, index) => {
    const instant = Date.parse(DEFAULT_NOW) - (index + 1) * intervalMs;
    return factory.buildSymptom({ instant, offsetMinutes: 60 });
  });
}

/** Builds a card and 450 symptoms, which a restore reads in three pages. */
export function buildLongDiary(factory: RecordFactory) {
  const symptoms = buildPastSymptoms(factory, 450, 6 * HOUR_MS);
  return [factory.buildEmergencyCard({ allergies: 'Penicillin' }), ...symptoms];
}

/** Returns a device copy with `count` symptoms in its outbox. */
export async function createOfflineStorage(userId: string, count: number) {
  const storage = createMemoryStorage();
  const remote = createMemoryServer().connect(() => null);
  const clock = createManualClock(DEFAULT_NOW);
  const account = await openHeadlessAccount({ storage, clock, remote }, userId);
  await account.repository.save(buildPastSymptoms(createRecordFactory(userId), count, HOUR_MS));
  await account.close();
  return Object.fromEntries(storage.values);
}

/** Fails every restore request after the first page. Returns a function that ends the fault. */
export async function interruptRestore({ page }: AppDriver) {
  await page.route(/:runQuery/, (route) => {
    const { startAt, orderBy } = route.request().postDataJSON().structuredQuery;
    const isLaterPage = startAt && orderBy[0].direction === 'DESCENDING';
    return isLaterPage ? route.abort('internetdisconnected') : route.fallback();
  });
  return () => page.unroute(/:runQuery/);
}
