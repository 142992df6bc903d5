import { z } from 'zod';

import { MAX_DOSE_AMOUNT, MAX_INSTANT, MAX_OFFSET_MINUTES, MAX_ORDER, TEXT_LIMITS } from './limits';

export const idField = z
  .string()
  .regex(/^[A-Za-z0-9-]+$/)
  .max(TEXT_LIMITS.id);
export const instantField = z.int().min(0).max(MAX_INSTANT);
export const offsetField = z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES);
export const dayField = z.iso.date();
export const monthField = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const clockTimeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const amountField = z.number().positive().max(MAX_DOSE_AMOUNT);
export const phoneField = z.string().regex(/^\+[1-9]\d{1,14}$/);
export const orderField = z.int().min(0).max(MAX_ORDER);
export const nameField = z.string().max(TEXT_LIMITS.name);
export const noteField = z.string().max(TEXT_LIMITS.note).nullable();

/**
 * Fields of every synced record. Optional fields are `null`, never absent, because a Firestore
 * merge keeps the fields that a write omits.
 */
export const recordFields = {
  id: idField,
  userId: idField,
  updatedAt: instantField,
  deleted: z.boolean(),
};
