import { wrapText } from './wrapText';

/** The text area of a panel, at the font size and line height in walletCardStyles.ts. */
const LINES_PER_PANEL = 11;
const LINE_WIDTH_EM = 24.8;
/** The lines that the cover heading occupies on the first panel. */
const COVER_LINE_COUNT = 5;

export interface WalletLine {
  text: string;
  style: 'heading' | 'bold' | 'regular';
}

export interface WalletSection {
  heading: string;
  /** The lines of one entry, such as a medication and its times, share a panel where they fit. */
  entries: WalletLine[][];
}

function wrapEntry(entry: readonly WalletLine[]): WalletLine[] {
  return entry.flatMap(({ text, style }) =>
    text
      .split(/\s*\n\s*/)
      .flatMap((paragraph) => wrapText(paragraph, LINE_WIDTH_EM))
      .map((line) => ({ text: line, style })),
  );
}

/** Splits a section into runs of lines that no panel break may separate. */
function listLineGroups({ entries }: WalletSection): WalletLine[][] {
  return entries.map(wrapEntry).flatMap((lines) => {
    const fitsBelowHeading = lines.length < LINES_PER_PANEL;
    return fitsBelowHeading ? [lines] : lines.map((line) => [line]);
  });
}

/** Distributes `sections` over as many panels as they need, repeating a split section's heading. */
export function layOutPanels(sections: readonly WalletSection[]): WalletLine[][] {
  let panel: WalletLine[] = [];
  const panels = [panel];
  let freeLineCount = LINES_PER_PANEL - COVER_LINE_COUNT;

  for (const section of sections) {
    for (const [index, group] of listLineGroups(section).entries()) {
      const isFirstGroup = index === 0;
      const startsPanel = group.length + (isFirstGroup ? 1 : 0) > freeLineCount;
      if (startsPanel) {
        panel = [];
        panels.push(panel);
        freeLineCount = LINES_PER_PANEL;
      }
      const heading: WalletLine = {
        text: isFirstGroup ? section.heading : `${section.heading} (continued)`,
        style: 'heading',
      };
      const lines = isFirstGroup || startsPanel ? [heading, ...group] : group;
      panel.push(...lines);
      freeLineCount -= lines.length;
    }
  }
  return panels;
}
