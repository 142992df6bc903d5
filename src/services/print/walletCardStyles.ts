import type { SafeHtml } from './html';

// A panel is ISO/IEC 7810 ID-1, 85.6 × 54 mm. Its height is a minimum and its lines may wrap, so
// an unexpectedly wide font enlarges the row instead of clipping text. iOS prints at true scale
// only when the body is as wide as the printable area, 190 mm. There are no backgrounds, which
// printers may drop.
export const WALLET_CARD_STYLES: SafeHtml = {
  markup: `
    @page { margin: 10mm; }
    * { box-sizing: border-box; margin: 0; }
    body {
      width: 190mm; margin: 0 auto; color: #000; background: #fff;
      font: 9pt/3.9mm Helvetica, Arial, sans-serif; -webkit-text-size-adjust: 100%;
    }
    .sheet { width: 171.2mm; margin: 0 auto; break-inside: avoid; }
    .sheet + .sheet { break-before: page; }
    .instructions { margin-bottom: 4mm; font-size: 11pt; line-height: 5mm; }
    .panels {
      display: grid; grid-auto-flow: column; grid-template-columns: 85.6mm 85.6mm;
      outline: 0.4mm solid #000; outline-offset: -0.4mm;
    }
    .panel {
      display: flex; flex-direction: column; min-height: 54mm; padding: 3mm 3.2mm 2.4mm;
      overflow-wrap: anywhere;
    }
    .fold-right { border-right: 0.2mm dashed #000; }
    .fold-below { border-bottom: 0.2mm dashed #000; }
    .cover { min-height: 19.5mm; }
    .cover h1 {
      margin-bottom: 0.6mm; border-bottom: 0.6mm solid #000; font-size: 15pt; line-height: 6.2mm;
    }
    .cover .note { line-height: 3.6mm; }
    .heading { font-size: 7pt; letter-spacing: 0.04em; text-transform: uppercase; }
    .line.heading { display: flex; gap: 1.5mm; height: 3.9mm; line-height: 5mm; }
    .line.heading::after { content: ''; flex: 1; margin-top: 2.5mm; border-top: 0.1mm solid #999; }
    .bold { font-weight: bold; }
    footer {
      display: flex; justify-content: space-between; margin-top: auto;
      font-size: 7pt; line-height: 3mm;
    }
  `,
};
