import { z } from 'zod';

import { orderField, recordFields } from './fields';
import { TEXT_LIMITS } from './limits';

export const doctorQuestionSchema = z
  .object({ ...recordFields, text: z.string().max(TEXT_LIMITS.question), order: orderField })
  .refine((question) => question.deleted || question.text !== '', { path: ['text'] });

export type DoctorQuestion = z.infer<typeof doctorQuestionSchema>;
