import { createExportFile } from '../../../../src/services/export/createExportFile';
import {
  createDiary,
  exportCsvRows,
  exportJson,
  exportText,
  factory,
  getDayTotals,
} from './exportSupport';

const medication = factory.buildMedication({ name: 'レボドパ', strength: '25/100' });

test.each(['csv', 'json'])('the %s file holds a strength exactly as typed', async (format) => {
  const combination = factory.buildMedication({ strength: '100 mg/25 mg' });
  const diary = await createDiary([factory.buildDose(combination, '2026-05-04T08:00Z')]);

  expect(await exportText(diary, format)).toContain('100 mg/25 mg');
});

describe('CSV', () => {
  test('has a byte order mark, headings, entries in time order, and a day total', async () => {
    const diary = await createDiary([
      factory.buildSymptom('2026-05-04T12:00+09:00', { id: 's', note: 'Café, "late"' }),
      factory.buildOffPeriod('2026-05-04T10:00:50+09:00', '2026-05-04T10:45:10+09:00', { id: 'o' }),
      factory.buildDose(medication, '2026-05-04T08:05+09:00', {
        id: 'd',
        amount: 1.5,
        scheduledTime: '08:00',
      }),
    ]);

    expect((await exportText(diary, 'csv')).split('\r\n')).toEqual([
      '\uFEFFDate,Time,Self-recorded entry,Name,Amount,Form,Scheduled time,Severity (1 to 5),Duration (minutes),Off minutes that day,Note,Time with offset,End time with offset,Record ID',
      '2026-05-04,08:05,Dose taken,レボドパ 25/100,1.5,Tablet,08:00,,,,,2026-05-04T08:05:00+09:00,,d',
      '2026-05-04,10:00,Off period,,,,,,45,,,2026-05-04T10:00:50+09:00,2026-05-04T10:45:10+09:00,o',
      '2026-05-04,12:00,Symptom,Tremor,,,,3,,,"Café, ""late""",2026-05-04T12:00:00+09:00,,s',
      '2026-05-04,,Day total,,,,,,,45,,,,',
      '',
    ]);
  });

  test('has no rows for an empty diary', async () => {
    expect(await exportCsvRows(await createDiary())).toEqual([]);
  });

  test.each(['=1+1', '+44 20', '-2', '@home', '=SUM(A1)\nsecond line', ' \t=1', '＝1'])(
    'keeps %j as text',
    async (text) => {
      const fields = { type: 'other', otherText: text, note: text };
      const diary = await createDiary([factory.buildSymptom('2026-05-04T12:00Z', fields)]);

      expect((await exportCsvRows(diary))[0]).toMatchObject({ Name: `'${text}`, Note: `'${text}` });
    },
  );

  test('gives a skipped dose no amount', async () => {
    const dose = factory.buildDose(medication, '2026-05-04T08:00Z', { status: 'skipped' });
    const [row] = await exportCsvRows(await createDiary([dose]));

    expect(row).toMatchObject({ 'Self-recorded entry': 'Dose skipped', Amount: '' });
  });

  test('counts no minutes for an ongoing off period', async () => {
    const diary = await createDiary([factory.buildOffPeriod('2026-05-04T10:00Z', null)]);

    expect(await exportCsvRows(diary)).toMatchObject([
      { 'Self-recorded entry': 'Off period (ongoing)', 'Duration (minutes)': '' },
      { 'Off minutes that day': '0' },
    ]);
  });

  test('credits off minutes to a month that has no records of its own', async () => {
    const period = factory.buildOffPeriod('2026-01-31T23:30-03:30', '2026-02-01T00:45-03:30');

    expect(getDayTotals(await exportCsvRows(await createDiary([period])))).toEqual([
      ['2026-01-31', 30],
      ['2026-02-01', 45],
    ]);
  });

  test('reports elapsed minutes and both offsets across a daylight-saving change', async () => {
    const period = factory.buildOffPeriod('2026-03-29T00:30+00:00', '2026-03-29T02:30+01:00');

    expect((await exportCsvRows(await createDiary([period])))[0]).toMatchObject({
      'Duration (minutes)': '60',
      'Time with offset': '2026-03-29T00:30:00+00:00',
      'End time with offset': '2026-03-29T02:30:00+01:00',
    });
  });
});

describe('JSON', () => {
  test('holds the profile, card, medications, contacts and questions', async () => {
    const card = factory.buildEmergencyCard({ allergies: 'Penicillin' });
    const contact = factory.buildContact({ messages: ['Please call me'] });
    const diary = await createDiary([medication, card, contact, factory.buildQuestion('Driving?')]);

    expect(await exportJson(diary)).toMatchObject({
      formatVersion: 1,
      exportedAt: '2026-06-15T00:30:00+01:00',
      profile: { accountSubject: 'ABCD-EFGH-JKMN' },
      emergencyCard: { allergies: 'Penicillin' },
      medications: [{ scheduleHistory: medication.record.scheduleHistory }],
      contacts: [{ messageTemplates: [{ text: 'Please call me' }] }],
      doctorQuestions: [{ text: 'Driving?' }],
      months: [],
      isComplete: true,
    });
  });
});

describe('reading the diary', () => {
  const records = ['2024-01', '2025-06'].map((month) => factory.buildSymptom(`${month}-10T12:00Z`));

  test('reads each stored month once', async () => {
    const diary = await createDiary(records);
    const readMonth = jest.spyOn(diary.account.repository, 'readMonth');
    await exportText(diary, 'csv');

    expect(readMonth.mock.calls.flat()).toEqual(await diary.account.repository.listStoredMonths());
  });

  test('reports progress up to 1', async () => {
    const onProgress = jest.fn();
    await exportText(await createDiary(records), 'json', { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('fails when a month cannot be read', async () => {
    const diary = await createDiary(records);
    jest.spyOn(diary.account.repository, 'readMonth').mockRejectedValue(new Error('read failed'));

    await expect(exportText(diary, 'csv')).rejects.toThrow('read failed');
  });

  test('stops when it is aborted', async () => {
    const controller = new AbortController();
    const controls = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(exportText(await createDiary(records), 'csv', controls)).rejects.toThrow(
      'aborted',
    );
  });
});

describe('an incomplete diary', () => {
  const restore = {
    hasReferenceData: true,
    completeFromMonth: null,
    restoredCount: 1,
    totalCount: 9,
  };

  test.each([
    [null, 'daytide-2026-06-15.csv'],
    [restore, 'daytide-2026-06-15-incomplete.csv'],
  ])('restore state %j gives the file name %s', async (restoreState, expected) => {
    const { account, clock } = await createDiary();
    account.sync.store.setState({ restore: restoreState });

    expect(createExportFile(account, clock, 'csv').fileName).toBe(expected);
  });

  test('is stated in the last CSV row', async () => {
    const diary = await createDiary();
    diary.account.sync.store.setState({ restore });

    expect((await exportCsvRows(diary)).at(-1)['Self-recorded entry']).toBe('Incomplete export');
  });

  test('is stated in the JSON when damage is found during the export', async () => {
    const diary = await createDiary([factory.buildSymptom('2024-01-10T12:00Z')]);
    const onProgress = () => diary.account.sync.store.setState({ damagedMonths: ['2024-01'] });

    expect(JSON.parse(await exportText(diary, 'json', { onProgress })).isComplete).toBe(false);
  });
});
