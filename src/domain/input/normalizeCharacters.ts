/** Converts full-width characters, and removes the invisible ones that pasting can add. */
export function normalizeCharacters(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}
