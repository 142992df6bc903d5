// Counts billed Firestore operations. docs/deploy.md quotes these figures.

import { writeServerRecords } from '../../../dev/sample/serverRecords';
import type { EntityRecord } from '../../../src/domain/records/entities';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/calendar';
import type { SyncController } from '../../../src/types/sync';
import { editRecord, NOW } from '../../support/syncHarness';
import { connectPhone, createUser } from './emulatorAccount';

function waitForUpload({ store }: SyncController): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ pendingCount, isSyncing }) => {
      if (pendingCount > 0 || isSyncing) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Lists the saves of one day: 14 doses in 6 rounds, 4 off periods and 7 symptoms. */
function listDailySaves(factory): EntityRecord[][] {
  const medication = factory.buildMedication();
  const rounds = [4, 2, 2, 2, 2, 2].map((length) =>
    Array.from({ length }, () => factory.buildDose(medication, NOW)),
  );
  const offEnd = { endAt: Date.parse(NOW) + HOUR_MS, endOffsetMinutes: 0 };
  const offPeriods = Array.from({ length: 4 }, () => factory.buildOffPeriod(NOW, null));
  return [
    ...rounds,
    ...offPeriods.flatMap((period) => [[period], [editRecord(period, offEnd)]]),
    ...Array.from({ length: 7 }, () => [factory.buildSymptom(NOW)]),
  ];
}

test('a day of 25 records, with the app opened for each of its 21 saves', async () => {
  const { repository, sync, clock, usage, factory, close } = await connectPhone(await createUser());
  sync.start();
  await sync.syncNow();
  usage.readCount = 0;

  for (const changes of listDailySaves(factory)) {
    clock.advance(45 * MINUTE_MS);
    await sync.syncNow();
    await repository.save(changes);
    await waitForUpload(sync);
  }
  await close();

  expect(usage).toEqual({ readCount: 276, writeCount: 29 });
});

test('a restore reads each of 500 records once, and the next pull reads none', async () => {
  const { sync, usage, factory } = await connectPhone(await createUser());
  await writeServerRecords(Array.from({ length: 500 }, () => factory.buildSymptom(NOW)));

  await sync.syncNow();
  const restoreReadCount = usage.readCount;
  await sync.syncNow();

  expect([restoreReadCount, usage.readCount - restoreReadCount]).toEqual([523, 11]);
});
