/** Arabic and Persian digits. The last hexadecimal digit of each code point is its value. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/**
 * Converts full-width characters and Arabic-Indic digits to ASCII, and removes the invisible
 * characters that pasting can add.
 */
export function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\p{Cf}/gu, '');
}
