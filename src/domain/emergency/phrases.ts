import { z } from 'zod';

import { createTextInput } from '../input/draft';
import { COUNT_LIMITS, TEXT_LIMITS } from '../records/limits';
import type { CardFields } from './card';

const DEFAULT_PHRASES = [
  "I have Parkinson's. I am not drunk. Please give me time.",
  'I cannot move right now. Please stay with me.',
  'Please help me to sit down.',
  'Please call my emergency contact.',
];

/** Pre-fills the message to the first emergency contact. */
export const HELP_MESSAGE = 'I need help, and I cannot speak easily right now. Please text me.';

export const PHRASE_LIMIT_TEXT = `You can keep up to ${COUNT_LIMITS.speechPhrases} phrases.`;

/** Empty phrases are dropped. With none left the result is `null`, which selects the defaults. */
export const phrasesInput = z
  .object({
    phrases: z
      .array(z.object({ text: createTextInput(TEXT_LIMITS.phrase) }))
      .max(COUNT_LIMITS.speechPhrases, PHRASE_LIMIT_TEXT),
  })
  .transform(({ phrases }) => phrases.map(({ text }) => text).filter((text) => text !== ''))
  .transform((phrases) => (phrases.length > 0 ? phrases : null));

export type PhrasesDraft = z.input<typeof phrasesInput>;

export function listPhrases({ speechPhrases }: CardFields): readonly string[] {
  return speechPhrases?.length ? speechPhrases : DEFAULT_PHRASES;
}
