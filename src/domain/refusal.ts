export type RefusalCode =
  | 'invalid'
  | 'overlap'
  | 'already-open'
  | 'not-after-start'
  | 'too-long'
  | 'future'
  | 'too-old'
  | 'duplicate'
  | 'limit-reached'
  | 'not-found'
  | 'restoring'
  | 'storage-failure';

/** The reason that a command changed nothing. Its messages are shown to the user. */
export interface Refusal {
  code: RefusalCode;
  message: string;
  /** Messages by dotted field path of the draft, such as "doses.0.amount". */
  fieldErrors?: Record<string, string>;
  /** The existing event that caused an `overlap`, `already-open` or `duplicate` refusal. */
  conflict?: { id: string; month: string };
}

export type Result<Value = void> = { ok: true; value: Value } | { ok: false; refusal: Refusal };

export function createSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function createFailure(refusal: Refusal): Result<never> {
  return { ok: false, refusal };
}

/** Creates a refusal whose message a form shows beside `field`. */
export function createFieldRefusal(code: RefusalCode, field: string, message: string): Refusal {
  return { code, message, fieldErrors: { [field]: message } };
}
