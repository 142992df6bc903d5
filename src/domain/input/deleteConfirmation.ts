export const DELETE_CONFIRMATION_WORD = 'DELETE';

// Dictation and a double space both append a full stop.
const IGNORED_CHARACTERS = /[\s\p{Cf}.]/gu;

/** Ignores letter case, spaces, full stops and full-width forms. */
export function isDeleteConfirmation(text: string): boolean {
  const word = text.normalize('NFKC').replace(IGNORED_CHARACTERS, '').toUpperCase();
  return word === DELETE_CONFIRMATION_WORD;
}
