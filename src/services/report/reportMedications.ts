import { bindNumbersToUnits, formatAmount, MEDICATION_FORM_LABELS } from '../../domain/labels';
import { formatRegimen, listRegimenDoses } from '../../domain/medications/regimen';
import type { Medication } from '../../domain/records/medication';
import { ZERO_DOSE_COUNTS, type DoseCounts } from '../../domain/summary/adherence';
import { describeChangesByDay } from '../../domain/summary/descriptions';
import { hasRecords, type Summary } from '../../domain/summary/summary';
import { DOSE_COUNT_COLUMNS, formatDoseCounts } from '../../domain/summary/tables';
import { NO_VALUE, SECTION_TITLES, SUMMARY_TEXT } from '../../domain/summary/wording';
import type { ClockTime } from '../../domain/time/calendar';
import { formatDay } from '../../domain/time/format';
import { html, type SafeHtml } from '../print/html';
import { renderHeading } from './reportElements';

/** With more distinct times than this, each row lists its own times as text. */
const MAX_TIME_COLUMNS = 13;

interface MedicationRow {
  medication: Medication;
  counts: DoseCounts;
  isCurrent: boolean;
}

/** Lists the current medications, then the others that have doses in the period. */
export function listMedicationRows({ currentMedications, adherence }: Summary): MedicationRow[] {
  const countsById = new Map(adherence.byMedication.map((row) => [row.medication.id, row.counts]));
  const currentRows = currentMedications.map((medication) => ({
    medication,
    counts: countsById.get(medication.id) ?? ZERO_DOSE_COUNTS,
    isCurrent: true,
  }));
  const otherRows = adherence.byMedication
    .filter(({ medication }) => !currentMedications.some(({ id }) => id === medication.id))
    .map((row) => ({ ...row, isCurrent: false }));
  return [...currentRows, ...otherRows];
}

function listTimeColumns({ currentMedications }: Summary): ClockTime[] {
  const times = new Set(currentMedications.flatMap(({ scheduledTimes }) => scheduledTimes));
  return times.size > MAX_TIME_COLUMNS ? [] : [...times].sort();
}

function renderScheduleCells(
  { medication, isCurrent }: MedicationRow,
  times: readonly ClockTime[],
) {
  const doses = listRegimenDoses(medication);
  if (!isCurrent || doses.length === 0 || times.length === 0) {
    const text = isCurrent
      ? formatRegimen(medication, medication.form)
      : 'Not a current medication';
    return html`<td class="schedule" colspan="${times.length || 1}">${text}</td>`;
  }
  return times.map((time) => {
    const dose = doses.find((candidate) => candidate.time === time);
    return html`<td class="amount">${dose && formatAmount(dose.amount)}</td>`;
  });
}

function renderRow(summary: Summary, row: MedicationRow, times: readonly ClockTime[]): SafeHtml {
  const { name, strength, form } = row.medication;
  const formLabel = form !== 'other' && MEDICATION_FORM_LABELS[form].toLowerCase();
  return html`<tr>
    <th scope="row">
      <b><bdi>${bindNumbersToUnits(name)}</bdi></b>
      <bdi>${strength && bindNumbersToUnits(strength)}</bdi> ${formLabel}
    </th>
    ${renderScheduleCells(row, times)}
    ${formatDoseCounts(row.counts).map((cell) => html`<td>${hasRecords(summary) ? cell : NO_VALUE}</td>`)}
  </tr>`;
}

function renderRegimenTable(summary: Summary, rows: readonly MedicationRow[]): SafeHtml {
  const times = listTimeColumns(summary);
  const regimenColumns = ['Medication', ...(times.length > 0 ? times : ['Amount and times'])];
  return html`<table class="regimen">
    <thead>
      <tr>
        <th class="group" colspan="${regimenColumns.length}">
          <h2>${SECTION_TITLES.medications}</h2>
          <span class="note">Amounts as on ${formatDay(summary.today)}</span>
        </th>
        <th class="group" colspan="${DOSE_COUNT_COLUMNS.length}"><h2>Doses in this period</h2></th>
      </tr>
      <tr>
        ${regimenColumns.map((column) => html`<th class="time">${column}</th>`)}
        ${DOSE_COUNT_COLUMNS.map((column) => html`<th>${column}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => renderRow(summary, row, times))}
    </tbody>
  </table>`;
}

function renderChanges(summary: Summary): SafeHtml {
  const changes = describeChangesByDay(summary).map(
    ({ day, text }) => html`<b>${formatDay(day)}</b> ${bindNumbersToUnits(text)} `,
  );
  return html`<div class="changes">
    <h3>${SECTION_TITLES.changes}:</h3>
    ${changes.length > 0 ? changes : 'none in this period.'}
  </div>`;
}

/** Renders the regimen by clock time and each medication's dose counts as one table. */
export function renderMedications(summary: Summary): SafeHtml {
  const rows = listMedicationRows(summary);
  const regimen =
    rows.length > 0
      ? renderRegimenTable(summary, rows)
      : renderHeading(SECTION_TITLES.medications, SUMMARY_TEXT.noMedications);
  return html`<section class="breakable">${regimen}${renderChanges(summary)}</section>`;
}
