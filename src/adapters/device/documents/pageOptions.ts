import type { FilePrintOptions } from 'expo-print';

// All lengths are in points (1/72 inch).
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
/** 10 mm, the `@page` margin of the app's documents. */
const PAGE_MARGIN = 28;

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the page set-up for an ISO 3166 `region`. */
export function getPageOptions(region: string | null): FilePrintOptions {
  return {
    ...(region !== null && LETTER_REGIONS.includes(region) ? LETTER_SIZE : A4_SIZE),
    // Only iOS reads `margins`. Android takes them from the document's `@page` rule.
    margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
    // Android's WebView would otherwise apply the system font scale to the page.
    textZoom: 100,
  };
}
