import { PALETTES } from '../../constants/palette';
import type { SafeHtml } from '../print/html';

/** In CSS pixels: the 190 mm that A4 leaves between 10 mm margins. Letter is wider. */
export const REPORT_WIDTH = 718;

export const REPORT_PALETTE = { ...PALETTES.light, raised: '#F1F1F5', divider: '#D2D3DD' };

const { text, muted, off, divider, raised, outline } = REPORT_PALETTE;

// System fonts only: a phone may capture the page before an embedded font has loaded. No element
// has a fixed height or hidden overflow, so long content flows onto another page.
export const REPORT_STYLES: SafeHtml = {
  markup: `
    @page { margin: 10mm; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      width: ${REPORT_WIDTH}px; margin: 0 auto; color: ${text}; overflow-wrap: break-word;
      font: 10.5px/1.25 "Helvetica Neue", Roboto, Arial, sans-serif;
      font-variant-numeric: tabular-nums;
      -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
      --section-gap: 9px; --cell-padding: 1.5px;
    }
    body.dense { font-size: 9.5px; line-height: 1.2; --section-gap: 5px; --cell-padding: 0.5px; }
    svg { display: block; }
    text { fill: ${muted}; }
    text.strong { fill: ${text}; font-weight: bold; }
    h1 { font-size: 20px; line-height: 1.15; }
    h1.long { font-size: 13px; }
    h2 { font-size: 1.15em; white-space: nowrap; }
    header {
      display: flex; justify-content: space-between; align-items: flex-end; gap: 16px;
      padding-bottom: 4px; border-bottom: 2px solid ${text};
    }
    header > div { min-width: 0; }
    header .period { flex: none; text-align: right; }
    header .period b { display: block; font-size: 14px; }
    section { margin-top: var(--section-gap); break-inside: avoid; }
    section.breakable { break-inside: auto; }
    footer { margin-top: var(--section-gap); padding-top: 3px; border-top: 1px solid ${outline}; }
    .note, footer, thead th { color: ${muted}; font-size: 9px; font-weight: normal; }
    .heading { display: flex; align-items: baseline; gap: 8px; margin-bottom: 2px; break-after: avoid; }
    .heading .note { min-width: 0; }
    .columns { display: flex; gap: 18px; }
    .columns > section { flex: 1; min-width: 0; }
    .columns > section + section { flex: 1.55; }
    .continuation { break-before: page; }
    .warning { margin-top: var(--section-gap); padding: 2px 6px; border: 2px solid; font-weight: bold; }
    .empty { padding: 40px; background: ${raised}; font-size: 15px; text-align: center; }

    .figures { display: flex; gap: 12px; margin-bottom: 2px; }
    .figure { flex: auto; }
    .figure + .figure { padding-left: 12px; border-left: 1px solid ${divider}; }
    .value { font-size: 2.1em; line-height: 1.15; }
    .off .value { color: ${off}; }
    .averages span { display: inline-block; margin-right: 10px; }
    .continuation .averages span { width: 31%; }

    .legend { display: flex; flex-wrap: wrap; justify-content: flex-end; gap: 0 8px; margin-left: auto; }
    .legend span { white-space: nowrap; }
    .legend svg { display: inline-block; width: 11px; height: 11px; margin-right: 2px; vertical-align: -2px; }

    table { width: 100%; border-collapse: collapse; }
    tr, li { break-inside: avoid; }
    th, td { padding: var(--cell-padding) 3px; border-bottom: 1px solid ${divider}; text-align: center; }
    td { white-space: nowrap; }
    thead th { vertical-align: bottom; border-color: ${outline}; }
    tbody th { font-weight: normal; }
    th:first-child { padding-left: 0; text-align: left; }
    .symptoms.few table { width: auto; }
    .symptoms.few td { width: 76px; }
    .symptoms tbody th, .symptoms.few th { white-space: nowrap; }
    .regimen tbody th { overflow-wrap: anywhere; min-width: 100px; }
    .regimen .group { border: 0; color: inherit; font-size: inherit; text-align: left; }
    .regimen .group h2 { display: inline; margin-right: 5px; }
    .regimen .time + .time { padding-left: 1.5px; padding-right: 1.5px; }
    .regimen .amount { background: ${raised}; border-left: 1px solid white; font-weight: bold; }
    .regimen .schedule { background: ${raised}; text-align: left; white-space: normal; }
    .changes { margin-top: 3px; }
    .changes h3 { display: inline; font-size: inherit; }
    ol { padding-left: 15px; }
  `,
};
