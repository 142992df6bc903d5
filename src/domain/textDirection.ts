const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Prepares user text for an English sentence. Without isolation, digits that follow right-to-left
 * text are displayed before it, so "name: 1½ at 08:00" reads as "1 :name½ at 08:00".
 */
export function isolateDirection(text: string): string {
  if (!RIGHT_TO_LEFT_PATTERN.test(text)) return text;
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
