import { z } from 'zod';

import { createRequiredTextInput } from '../input/draft';
import type { DoctorQuestion } from '../records/doctorQuestion';
import { COUNT_LIMITS, TEXT_LIMITS } from '../records/limits';

export const questionInput = z.object({
  text: createRequiredTextInput(TEXT_LIMITS.question, 'Type your question.'),
});

export type QuestionDraft = z.input<typeof questionInput>;

export const QUESTION_LIMIT_TEXT = `The report has room for ${COUNT_LIMITS.doctorQuestions} questions. Delete one to add another.`;

export function canAddQuestion(questions: readonly DoctorQuestion[]): boolean {
  return questions.length < COUNT_LIMITS.doctorQuestions;
}
