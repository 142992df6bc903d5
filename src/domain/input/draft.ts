import { z } from 'zod';

import { createFailure, createSuccess, type Result } from '../refusal';

// Control characters other than tab and line feed, zero-width spaces, and unpaired surrogates,
// which Firestore cannot store.
const INVISIBLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\u200B\uFEFF]/gu;

function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(INVISIBLE_CHARACTERS, '').trim();
}

export function formatLengthError(length: number, limit: number): string {
  return `This is ${length} characters long. Please shorten it to ${limit}.`;
}

/** Schema for typed text that may be empty. */
export function createTextInput(limit: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => text.length <= limit, {
      error: (issue) => formatLengthError(String(issue.input).length, limit),
    });
}

export function createRequiredTextInput(limit: number, emptyMessage: string) {
  return createTextInput(limit).min(1, emptyMessage);
}

/** Schema for typed text that is stored as `null` when empty. */
export function createOptionalTextInput(limit: number) {
  return createTextInput(limit).transform((text) => (text === '' ? null : text));
}

/** Validates form values. A failure carries the first message of each invalid field. */
export function parseDraft<Output>(schema: z.ZodType<Output>, draft: unknown): Result<Output> {
  const parsed = schema.safeParse(draft);
  if (parsed.success) return createSuccess(parsed.data);

  const fieldErrors: Record<string, string> = {};
  for (const issue of parsed.error.issues) {
    fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  const [firstMessage = ''] = Object.values(fieldErrors);
  return createFailure({ code: 'invalid', message: firstMessage, fieldErrors });
}
