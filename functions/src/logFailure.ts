import { write } from 'firebase-functions/logger';
import { z } from 'zod';

const errorFieldsSchema = z
  .object({
    name: z.string().optional(),
    code: z.union([z.string(), z.number()]).optional(),
    responseCode: z.number().optional(),
  })
  .catch({});

/** Omits the error's message, which can quote an e-mail address or a document's content. */
export function logFailure(operation: string, error: unknown): void {
  write({
    severity: 'ERROR',
    message: `${operation} failed`,
    error: errorFieldsSchema.parse(error),
  });
}
