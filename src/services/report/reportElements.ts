import clsx from 'clsx';

import {
  getLabelBaseline,
  mergeLayers,
  type Drawing,
  type Shape,
} from '../../domain/summary/charts/drawing';
import { SWATCH_SIZE, type LegendEntry } from '../../domain/summary/charts/legends';
import type { Figure } from '../../domain/summary/figures';
import type { TextTable } from '../../domain/summary/tables';
import { html, type SafeHtml } from '../print/html';
import { REPORT_PALETTE } from './reportStyles';

/** Print resolves thinner lines than a screen, and the report's symbols are smaller. */
const STROKE_SCALE = 0.8;

function renderShapes(shapes: readonly Shape[]): SafeHtml[] {
  return mergeLayers(shapes, REPORT_PALETTE).map(
    ({ d, fill, stroke, strokeWidth, strokeDasharray = 'none' }) =>
      html`<path
        d="${d}"
        fill="${fill}"
        stroke="${stroke}"
        stroke-width="${strokeWidth * STROKE_SCALE}"
        stroke-dasharray="${strokeDasharray}"
      />`,
  );
}

export function renderDrawing(drawing: Drawing, description: string): SafeHtml {
  const { width, height, fontSize } = drawing;
  const labels = drawing.labels.map(
    (label) =>
      html`<text
        x="${label.x}"
        y="${getLabelBaseline(label, fontSize)}"
        text-anchor="${label.anchor}"
        class="${clsx({ strong: label.isStrong })}"
        >${label.text}</text
      >`,
  );
  return html`<svg
    role="img"
    aria-label="${description}"
    width="${width}"
    height="${height}"
    font-size="${fontSize}"
  >
    ${renderShapes(drawing.shapes)}${labels}
  </svg>`;
}

function renderLegendEntry({ label, shapes }: LegendEntry): SafeHtml {
  const swatch = html`<svg viewBox="0 0 ${SWATCH_SIZE} ${SWATCH_SIZE}">
    ${renderShapes(shapes)}
  </svg>`;
  return html`<span>${shapes.length > 0 && swatch}${label}</span>`;
}

export function renderHeading(
  title: string,
  note = '',
  legend: readonly LegendEntry[] = [],
): SafeHtml {
  return html`<div class="heading">
    <h2>${title}</h2>
    <p class="note">${note}</p>
    <p class="legend note">${legend.map(renderLegendEntry)}</p>
  </div>`;
}

export function renderFigure(
  { label, scope, value, unit, basis }: Figure,
  isOffTime: boolean,
): SafeHtml {
  return html`<div class="${clsx('figure', { off: isOffTime })}">
    <p><b>${label}${isOffTime && ' off time'}</b> <span class="note">${scope}</span></p>
    <p><b class="value">${value}</b> ${unit} <span class="note">${basis}</span></p>
  </div>`;
}

export function renderTable({ columns, rows }: TextTable): SafeHtml {
  const renderRow = ([header, ...cells]: string[]) =>
    html`<tr>
      <th scope="row">${header}</th>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map((column) => html`<th>${column}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
