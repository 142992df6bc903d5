import { normalizeCharacters } from './normalizeCharacters';

export const DELETE_CONFIRMATION_WORD = 'DELETE';

// Dictation and a double space both append a full stop.
const IGNORED_CHARACTERS = /[\s.]/g;

/** Ignores letter case, spaces, full stops and full-width forms. */
export function isDeleteConfirmation(text: string): boolean {
  const word = normalizeCharacters(text).replace(IGNORED_CHARACTERS, '').toUpperCase();
  return word === DELETE_CONFIRMATION_WORD;
}
