import clsx from 'clsx';

import { BYSTANDER_NOTE, DIAGNOSIS_STATEMENT, type CardContent } from '../../domain/emergency/card';
import type { DayKey } from '../../domain/time/calendar';
import { formatDay } from '../../domain/time/format';
import { html, type SafeHtml } from './html';
import { WALLET_CARD_STYLES } from './walletCardStyles';
import { layOutPanels, type WalletLine } from './walletPanels';
import { listWalletSections } from './walletSections';

/** Two columns of four rows measure 171 × 216 mm, which fits both A4 and Letter. */
const PANELS_PER_SHEET = 8;

function renderCover(): SafeHtml {
  return html`<header class="cover">
    <p class="heading bold">Emergency medical card</p>
    <h1>${DIAGNOSIS_STATEMENT}</h1>
    <p class="note">${BYSTANDER_NOTE}</p>
  </header>`;
}

function renderLine({ text, style }: WalletLine): SafeHtml {
  return html`<p dir="auto" class="${clsx('line', style)}">${text}</p>`;
}

/** Panels run down the left column, then the right. An odd count leaves the last one blank. */
function renderSheet(panelContents: readonly SafeHtml[]): SafeHtml {
  const rowCount = Math.ceil(panelContents.length / 2);
  const panels = Array.from({ length: rowCount * 2 }, (_value, index) => {
    const className = clsx('panel', {
      'fold-right': index < rowCount,
      'fold-below': index % rowCount < rowCount - 1,
    });
    return html`<section class="${className}">${panelContents[index]}</section>`;
  });
  return html`<div class="sheet">
    <p class="instructions">
      <b>Print at actual size. Cut along the solid line.</b> Fold in half on the upright dashed
      line, with the text outside. Fold any other dashed lines in a zigzag, with the lowest number
      on top.
    </p>
    <div class="panels" style="grid-template-rows: repeat(${rowCount}, auto)">${panels}</div>
  </div>`;
}

/** Returns a complete HTML document. `today` dates each panel, since medications change. */
export function renderWalletCardHtml(content: CardContent, today: DayKey): string {
  const panels = layOutPanels(listWalletSections(content));
  const panelContents = panels.map(
    (lines, index) =>
      html`${index === 0 && renderCover()} ${lines.map(renderLine)}
        <footer>
          <span>Self-recorded, printed ${formatDay(today)}</span>
          <b>${index + 1} of ${panels.length}${index < panels.length - 1 && ', continues'}</b>
        </footer>`,
  );

  const sheets: SafeHtml[] = [];
  for (let index = 0; index < panelContents.length; index += PANELS_PER_SHEET) {
    sheets.push(renderSheet(panelContents.slice(index, index + PANELS_PER_SHEET)));
  }
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Daytide wallet card</title>
        <style>
          ${WALLET_CARD_STYLES}
        </style>
      </head>
      <body>
        ${sheets}
      </body>
    </html>`.markup;
}
