import { toMedicationDraft } from '../../../../src/domain/medications/draft';
import { saveDoseLog } from '../../../../src/services/commands/doseCommands';
import { changeMedication } from '../../../../src/services/commands/medicationCommands';
import { saveOffPeriod } from '../../../../src/services/commands/offCommands';
import { saveQuestion } from '../../../../src/services/commands/questionCommands';
import { updateSymptom } from '../../../../src/services/commands/symptomCommands';
import { factory, openLoggingDiary } from '../../../support/loggingDiary';

const EVENT_TIME = '2026-05-04T08:00Z';
const REMOTE_EDIT_AT = Date.parse('2026-05-04T09:00Z');
const NOW = '2026-05-04T10:00Z';
const levodopa = factory.buildMedication({ scheduledTimes: ['08:00'] });

const CASES = [
  {
    ...levodopa,
    remoteFields: { name: 'Madopar' },
    saveUnchanged: (context, record) =>
      changeMedication(context, record.id, toMedicationDraft(record)),
  },
  {
    ...factory.buildOffPeriod(EVENT_TIME, null),
    remoteFields: { endAt: REMOTE_EDIT_AT, endOffsetMinutes: 0 },
    saveUnchanged: (context, existing) =>
      saveOffPeriod(context, { ...existing, existing, note: '' }),
  },
  {
    ...factory.buildDose(levodopa, EVENT_TIME),
    remoteFields: { amount: 2 },
    saveUnchanged: (context, existing) =>
      saveDoseLog(context, { ...existing, existing, amount: '1', note: '' }),
  },
  {
    ...factory.buildSymptom(EVENT_TIME),
    remoteFields: { severity: 5 },
    saveUnchanged: (context, existing) =>
      updateSymptom(context, existing, { ...existing, otherText: '', note: '' }),
  },
  {
    ...factory.buildQuestion('Can I drive?'),
    remoteFields: { text: 'Can I drive at night?' },
    saveUnchanged: (context, { id, text }) => saveQuestion(context, { text }, id),
  },
];

test.each(CASES)(
  'an unchanged save of $entity keeps an edit that has not been pulled yet',
  async ({ entity, record, remoteFields, saveUnchanged }) => {
    const { context, account, server, repository, readEvents } = await openLoggingDiary(NOW);
    server.seedRecords(record.userId, [{ entity, record }]);
    await account.sync.syncNow();
    const remoteRecord = { ...record, ...remoteFields, updatedAt: REMOTE_EDIT_AT };
    server.seedRecords(record.userId, [{ entity, record: remoteRecord }]);

    const result = await saveUnchanged(context, record);
    await account.sync.syncNow();

    const recordsByEntity = { ...repository.store.getState(), ...(await readEvents()) };
    expect(result.ok).toBe(true);
    expect(recordsByEntity[entity]).toEqual([remoteRecord]);
  },
);
