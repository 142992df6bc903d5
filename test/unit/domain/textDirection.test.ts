import { formatMedicationName } from '../../../src/domain/labels';
import {
  describeChangesByDay,
  describeSymptoms,
  describeTimingMedications,
} from '../../../src/domain/summary/descriptions';
import { factory, getMayTime, summarizeRecords } from '../../support/summarizeRecords';

describe.each([
  ['Hebrew', 'דופיקר'],
  ['Arabic', 'سينيميت'],
])('%s text is directionally isolated', (_script, text) => {
  const isolatedText = `\u2068${text}\u2069`;

  test('before a strength', () => {
    expect(formatMedicationName(text, '25-250')).toBe(`${isolatedText} 25-250`);
  });

  test('in a medication change', async () => {
    const summary = await summarizeRecords([
      factory.buildMedication({ name: text, endDate: '2026-05-10' }),
    ]);
    expect(describeChangesByDay(summary)[0].text).toBe(`Stopped ${isolatedText}.`);
  });

  test('in the dose timing note', async () => {
    const medication = factory.buildMedication({ name: text, strength: '25-250' });
    const profile = factory.buildProfile({ timingMedicationIds: [medication.record.id] });
    const summary = await summarizeRecords([medication, profile]);
    expect(describeTimingMedications(summary)).toBe(`Counts ${isolatedText} 25-250.`);
  });

  test('in the list of other symptoms', async () => {
    const summary = await summarizeRecords([
      factory.buildSymptom(getMayTime(9, '09:00'), { type: 'other', otherText: text }),
    ]);
    expect(describeSymptoms(summary)).toContain(`Other: ${isolatedText}`);
  });
});
