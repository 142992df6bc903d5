import clsx from 'clsx';

import { formatCount, MEDICAL_NOTICE } from '../../domain/labels';
import type { SummaryDay } from '../../domain/summary/days';
import { listEarlierAverages } from '../../domain/summary/figures';
import { hasRecords, type Summary } from '../../domain/summary/summary';
import { SECTION_TITLES, SUMMARY_TEXT } from '../../domain/summary/wording';
import { formatDay, formatDayRange } from '../../domain/time/format';
import { html, type SafeHtml } from '../print/html';
import { renderDailyBars, renderDayGrid, renderTypicalDay } from './reportCharts';
import { renderHeading } from './reportElements';
import { computeReportLayout, REGULAR_SIZES, ROW_COUNTS, type ReportLayout } from './reportLayout';
import { renderMedications } from './reportMedications';
import {
  renderAverageList,
  renderComparison,
  renderDoseTiming,
  renderHeadline,
  renderQuestions,
  renderSymptoms,
} from './reportSections';
import { REPORT_STYLES } from './reportStyles';

/** A three-month period has at most three earlier months and one earlier year. */
const MAX_HEADLINE_AVERAGES = 4;
const LONG_NAME_LENGTH = 40;

function renderPage(summary: Summary, content: SafeHtml, isContinuation: boolean): SafeHtml {
  const { patientName, range, days, today, isIncomplete } = summary;
  return html`<article class="${clsx({ continuation: isContinuation })}">
    <header>
      <div>
        <h1 class="${clsx({ long: patientName.length > LONG_NAME_LENGTH })}">${patientName}</h1>
        <p><b>${SUMMARY_TEXT.selfRecorded}</b> Parkinson’s diary</p>
      </div>
      <p class="period">
        <b>${formatDayRange(range)}</b>
        ${formatCount(days.length, 'day')} · Made with Daytide on ${formatDay(today)}
      </p>
    </header>
    ${isIncomplete && html`<p class="warning">${SUMMARY_TEXT.incomplete}</p>`} ${content}
    <footer>${MEDICAL_NOTICE}</footer>
  </article>`;
}

function renderOverviewCharts(summary: Summary, days: readonly SummaryDay[], layout: ReportLayout) {
  if (!hasRecords(summary)) {
    return (
      !summary.isIncomplete && html`<section class="empty">${SUMMARY_TEXT.noRecords}</section>`
    );
  }
  const hasMoreDays = summary.days.length > days.length;
  return html`
    ${renderDayGrid(summary, days, layout.trackHeight)}
    ${hasMoreDays && html`<p class="note">Earlier days continue on the following pages.</p>`}
    ${renderTypicalDay(summary, layout.typicalDayHeight)}
  `;
}

function renderGridPages(summary: Summary, earlierDays: readonly SummaryDay[]): SafeHtml[] {
  if (earlierDays.length === 0 || !hasRecords(summary)) return [];
  const { secondPage, laterPage } = ROW_COUNTS;
  const renderRows = (startIndex: number, rowCount: number) =>
    renderDayGrid(
      summary,
      earlierDays.slice(startIndex, startIndex + rowCount),
      REGULAR_SIZES.trackHeight,
    );

  const pages = [html`${renderDailyBars(summary)}${renderRows(0, secondPage)}`];
  for (let index = secondPage; index < earlierDays.length; index += laterPage) {
    pages.push(renderRows(index, laterPage));
  }
  return pages;
}

/** Returns the content of each page. The grid runs backwards from the period's last day. */
function listPages(summary: Summary, layout: ReportLayout): SafeHtml[] {
  const days = [...summary.days].reverse();
  const earlierAverages = listEarlierAverages(summary);
  const hasAveragesPage = earlierAverages.length > MAX_HEADLINE_AVERAGES;
  const overview = html`
    ${renderHeadline(summary, earlierAverages.slice(0, MAX_HEADLINE_AVERAGES))}
    ${renderOverviewCharts(summary, days.slice(0, ROW_COUNTS.firstPage), layout)}
    ${renderMedications(summary)}
    <div class="columns">${renderDoseTiming(summary)}${renderComparison(summary)}</div>
    ${renderSymptoms(summary)} ${summary.questions.length > 0 && renderQuestions(summary)}
  `;

  const pages = [overview, ...renderGridPages(summary, days.slice(ROW_COUNTS.firstPage))];
  if (hasAveragesPage) {
    const heading = renderHeading(SECTION_TITLES.earlierAverages, 'Off time');
    pages.push(html`<section>${heading}${renderAverageList(earlierAverages)}</section>`);
  }
  return pages;
}

/** Returns a self-contained document for A4 or Letter. It references no external resource. */
export function renderReportHtml(summary: Summary): string {
  const layout = computeReportLayout(summary);
  const pages = listPages(summary, layout).map((content, index) =>
    renderPage(summary, content, index > 0),
  );
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>Daytide report, ${formatDayRange(summary.range)}</title>
        <style>
          ${REPORT_STYLES}
        </style>
      </head>
      <body class="${clsx({ dense: layout.isDense })}">
        ${pages}
      </body>
    </html>`.markup;
}
