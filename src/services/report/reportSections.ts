import clsx from 'clsx';

import {
  describeOtherDoses,
  describeSymptoms,
  describeTimingMedications,
  describeUnstatedDays,
} from '../../domain/summary/descriptions';
import {
  createPeriodAverage,
  listLatestAverages,
  listLoggingFigures,
  listTimingFigures,
  type Figure,
} from '../../domain/summary/figures';
import { hasRecords, type Summary } from '../../domain/summary/summary';
import {
  buildComparisonTable,
  buildSymptomTable,
  transposeTable,
} from '../../domain/summary/tables';
import { SECTION_TITLES, SUMMARY_TEXT } from '../../domain/summary/wording';
import { formatDayRange } from '../../domain/time/format';
import { html, type SafeHtml } from '../print/html';
import { renderFigure, renderHeading, renderTable } from './reportElements';

/** With more symptom types than this, the columns share the page's width. */
const MAX_FIXED_WIDTH_COLUMNS = 8;

export function renderAverageList(averages: readonly Figure[]): SafeHtml {
  const items = averages.map(
    ({ scope, value, unit, basis }) =>
      html`<span>${scope}: <b>${value}</b> ${unit} ${basis}</span>`,
  );
  return html`<p class="averages">${items}</p>`;
}

export function renderHeadline(summary: Summary, earlierAverages: readonly Figure[]): SafeHtml {
  const notes = `${describeUnstatedDays(summary)} ${describeOtherDoses(summary)}`;
  return html`<section>
    <div class="figures">
      ${listLatestAverages(summary).map((figure) => renderFigure(figure, true))}
      ${hasRecords(summary) && listLoggingFigures(summary).map((figure) => renderFigure(figure, false))}
    </div>
    ${renderAverageList([createPeriodAverage(summary), ...earlierAverages])}
    <p class="note">${hasRecords(summary) && notes}</p>
  </section>`;
}

export function renderSymptoms(summary: Summary): SafeHtml {
  if (summary.symptoms.length === 0) {
    return html`<section>
      ${renderHeading(SECTION_TITLES.symptoms, SUMMARY_TEXT.noSymptoms)}
    </section>`;
  }
  const hasFewTypes = summary.symptoms.length <= MAX_FIXED_WIDTH_COLUMNS;
  return html`<section class="${clsx('symptoms', { few: hasFewTypes })}">
    ${renderHeading(SECTION_TITLES.symptoms, describeSymptoms(summary))}
    ${renderTable(transposeTable(buildSymptomTable(summary)))}
  </section>`;
}

export function renderDoseTiming(summary: Summary): SafeHtml {
  const rows = listTimingFigures(summary).map(({ label, value, unit, basis }) => [
    label,
    `${value} ${unit}`,
    basis,
  ]);
  return html`<section>
    ${renderHeading(SECTION_TITLES.doseTiming)}
    ${renderTable({ columns: ['Interval', 'Median', 'Count'], rows })}
    <p class="note">${describeTimingMedications(summary)}</p>
  </section>`;
}

export function renderComparison(summary: Summary): SafeHtml {
  return html`<section>
    ${renderHeading(SECTION_TITLES.comparison, formatDayRange(summary.previousRange))}
    ${renderTable(buildComparisonTable(summary))}
  </section>`;
}

export function renderQuestions({ questions }: Summary): SafeHtml {
  return html`<section>
    ${renderHeading(SECTION_TITLES.questions)}
    <ol>
      ${questions.map(({ text }) => html`<li><bdi>${text}</bdi></li>`)}
    </ol>
  </section>`;
}
