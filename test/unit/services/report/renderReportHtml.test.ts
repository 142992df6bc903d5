import { MEDICAL_NOTICE } from '../../../../src/domain/labels';
import { renderReportHtml } from '../../../../src/services/report/renderReportHtml';
import {
  buildMayOffPeriod,
  factory,
  getMayTime,
  summarizeRecords,
} from '../../../support/summarizeRecords';

const OFF_PERIOD = buildMayOffPeriod(10, '08:00', '09:00');
const THREE_MONTHS = { range: { from: '2026-02-21', to: '2026-05-20' } };
const MARKUP = '"><img src=x>&amp;';
const ESCAPED_MARKUP = '&quot;&gt;&lt;img src=x&gt;&amp;amp;';

function listPages(reportHtml) {
  return reportHtml.split('<article').slice(1);
}

/** Builds a medication that appears in the regimen, the changes and the dose timing note. */
function buildChosenMedication(fields) {
  const medication = factory.buildMedication({ enteredAt: getMayTime(8, '07:00'), ...fields });
  const [revision] = medication.record.scheduleHistory;
  medication.record.scheduleHistory = [
    { ...revision, strength: '1 mg' },
    { ...revision, kind: 'changed' },
  ];
  return [medication, factory.buildProfile({ timingMedicationIds: [medication.record.id] })];
}

test.each([
  ['the account name', [factory.buildProfile({ displayName: MARKUP })]],
  ['the name on the card', [factory.buildEmergencyCard({ fullName: MARKUP })]],
  ['a medication name', buildChosenMedication({ name: MARKUP })],
  ['a strength', buildChosenMedication({ strength: MARKUP })],
  [
    'a symptom',
    [factory.buildSymptom(getMayTime(9, '09:00'), { type: 'other', otherText: MARKUP })],
  ],
  ['a question', [factory.buildQuestion(MARKUP)]],
])('markup in %s prints as text', async (_field, records) => {
  const reportHtml = renderReportHtml(await summarizeRecords([OFF_PERIOD, ...records]));
  expect(reportHtml).toContain(ESCAPED_MARKUP);
  expect(reportHtml).not.toContain('<img');
});

test('the report references no external resource', async () => {
  const reportHtml = renderReportHtml(await summarizeRecords([OFF_PERIOD], THREE_MONTHS));
  expect(reportHtml).not.toMatch(/https?:|url\(|@import|\b(src|href)=|<script/);
});

test.each(['Alex Morgan', 'Self-recorded', MEDICAL_NOTICE])(
  'every page carries "%s"',
  async (text) => {
    const pages = listPages(renderReportHtml(await summarizeRecords([OFF_PERIOD], THREE_MONTHS)));
    expect(pages.map((page) => page.includes(text))).toEqual([true, true, true]);
  },
);

test('every page of an incomplete summary says so', async () => {
  const summary = await summarizeRecords([OFF_PERIOD], THREE_MONTHS);
  const pages = listPages(renderReportHtml({ ...summary, isIncomplete: true }));
  expect(pages.map((page) => page.includes('Incomplete:'))).toEqual([true, true, true]);
});

test('the grid has each day exactly once across its pages', async () => {
  const summary = await summarizeRecords([OFF_PERIOD], {
    range: { from: '2026-01-01', to: '2026-05-20' },
  });
  const rowLabels = renderReportHtml(summary).match(/(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d+ \w+/g);
  expect(rowLabels).toHaveLength(140);
  expect(new Set(rowLabels).size).toBe(140);
});

test('a long report lists the average of every month', async () => {
  const summary = await summarizeRecords([OFF_PERIOD], {
    range: { from: '2024-06-01', to: '2026-05-20' },
  });
  const monthLabels = renderReportHtml(summary).match(/(?<=>)[A-Z][a-z]+ 202\d/g);
  expect(new Set(monthLabels).size).toBe(24);
});

test('an empty period says so on a single page', async () => {
  const pages = listPages(renderReportHtml(await summarizeRecords([], THREE_MONTHS)));
  expect(pages).toEqual([expect.stringContaining('No records in this period')]);
});

test('a period that is not restored yet is not called empty', async () => {
  const summary = { ...(await summarizeRecords([])), isIncomplete: true };
  expect(renderReportHtml(summary)).not.toContain('No records in this period');
});

test('a stopped medication with doses in the period is marked as not current', async () => {
  const medication = factory.buildMedication({ scheduledTimes: ['08:00'], endDate: '2026-05-10' });
  expect(renderReportHtml(await summarizeRecords([medication]))).toContain(
    'Not a current medication',
  );
});

test('a period without records prints no adherence percentage', async () => {
  const medication = factory.buildMedication({ scheduledTimes: ['08:00'] });
  const [page] = listPages(renderReportHtml(await summarizeRecords([medication])));
  expect(page.match(/\d+%/g)).toBeNull();
});
