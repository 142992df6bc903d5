import { expect, test } from '@playwright/test';

import { createManualClock } from '../../dev/memory/manualClock';
import { generateDiary } from '../../dev/sample/generateDiary';
import { renderReportHtml } from '../../src/services/report/renderReportHtml';
import {
  buildExtraMedications,
  buildHeavyDiary,
  buildLongNameDiary,
} from '../support/reportDiaries';
import { factory, summarizeRecords } from '../support/summarizeRecords';

const NOW = '2027-01-09T16:00Z';
const TWO_WEEKS = { from: '2026-12-27', to: '2027-01-09' };
/** iOS scales the report to the width of the paper, which costs 30 px of height on Letter. */
const RESERVED_HEIGHT_PX = 45;

const clock = createManualClock(NOW, 'UTC');

function buildSampleDiary(dayCount) {
  return generateDiary(factory, { now: clock.now(), zone: clock, dayCount });
}

const DIARIES = {
  'an empty diary': () => [],
  'a typical diary': () => buildSampleDiary(30),
  'a diary without medications': () =>
    buildSampleDiary(30).filter(({ entity }) => !['medications', 'doseLogs'].includes(entity)),
  'a heavy diary with six long questions': () => buildHeavyDiary(factory, clock),
  'twelve medications': () => [
    ...buildSampleDiary(30),
    ...buildExtraMedications(factory, clock, 7),
  ],
  'very long names': () => buildLongNameDiary(factory, clock),
};

async function showReport(page, records, range = TWO_WEEKS) {
  await page.setContent(renderReportHtml(await summarizeRecords(records, { range, now: NOW })));
}

async function countPages(page, reservedHeightPx = RESERVED_HEIGHT_PX) {
  await page.addStyleTag({ content: `article { padding-top: ${reservedHeightPx}px; }` });
  const pageCounts = {};
  for (const format of ['A4', 'Letter']) {
    const pdf = await page.pdf({ format });
    pageCounts[format] = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  }
  return pageCounts;
}

function measureHorizontalOverflow(page) {
  return page.evaluate(() => document.body.scrollWidth - document.body.clientWidth);
}

for (const [name, buildRecords] of Object.entries(DIARIES)) {
  test(`two weeks of ${name} fit one page`, async ({ page }) => {
    await showReport(page, buildRecords());
    expect(await countPages(page)).toEqual({ A4: 1, Letter: 1 });
    expect(await measureHorizontalOverflow(page)).toBe(0);
  });
}

test('twelve medications and six long questions together fit one page without the reserve', async ({
  page,
}) => {
  await showReport(page, [
    ...buildHeavyDiary(factory, clock),
    ...buildExtraMedications(factory, clock, 7),
  ]);
  expect(await countPages(page, 0)).toEqual({ A4: 1, Letter: 1 });
});

test('three months continue the grid on two further pages', async ({ page }) => {
  await showReport(page, buildSampleDiary(92), { from: '2026-10-10', to: '2027-01-09' });
  expect(await countPages(page)).toEqual({ A4: 3, Letter: 3 });
});

test('forty medications flow onto a second page', async ({ page }) => {
  await showReport(page, [...buildSampleDiary(30), ...buildExtraMedications(factory, clock, 35)]);
  expect(await countPages(page)).toEqual({ A4: 2, Letter: 2 });
  expect(await measureHorizontalOverflow(page)).toBe(0);
});
