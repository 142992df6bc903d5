// The print web view runs no script, so text is measured here, from upper bounds of the glyph
// widths of bold Helvetica, Arial and Roboto.
const WIDTHS_EM: readonly [pattern: RegExp, width: number][] = [
  [/\u200B/, 0],
  [/[ \u00A0ijlI.,'/]/, 0.3],
  [/[frt:;!()-]/, 0.4],
  [/[mw]/, 0.9],
  [/[MW]/, 0.95],
  [/[\daceksvxyz+]/, 0.59],
  [/[a-z]/, 0.62],
  [/[A-Z]/, 0.78],
  [/\p{Extended_Pictographic}/u, 1.4],
];
const DEFAULT_WIDTH_EM = 1.05;

function estimateWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width += WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
  }
  return width;
}

/** Keeps each combining mark with its base character. */
function splitCharacters(word: string): string[] {
  return word.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];
}

/**
 * Splits `text` into lines no wider than `maxWidthEm`, between words where possible. The lines
 * keep their trailing spaces, so joining them gives `text` back.
 */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const isTooWide = (line: string) => estimateWidth(line.trimEnd()) > maxWidthEm;
  const words = text.match(/[^ ]+ *| +/g) ?? [];
  const segments = words.flatMap((word) => (isTooWide(word) ? splitCharacters(word) : [word]));

  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (isTooWide(line + segment)) {
      lines.push(line);
      line = '';
    }
    line += segment;
  }
  return [...lines, line];
}
