import { getNextOrder } from '../../domain/contacts/ordering';
import { parseDraft } from '../../domain/input/draft';
import { createTombstone } from '../../domain/records/entities';
import { createFailure, createSuccess } from '../../domain/refusal';
import {
  canAddQuestion,
  QUESTION_LIMIT_TEXT,
  questionInput,
  type QuestionDraft,
} from '../../domain/summary/questionDraft';
import { createRecordFields, defineCommand } from './command';

/**
 * Edits the question `questionId`, or appends one. A question that another device deleted during
 * the edit is appended again, so that the typed text is not lost.
 */
export const saveQuestion = defineCommand(
  async (context, draft: QuestionDraft, questionId?: string) => {
    const parsed = parseDraft(questionInput, draft);
    if (!parsed.ok) return parsed;

    const questions = context.repository.store.getState().doctorQuestions;
    const existing = questions.find(({ id }) => id === questionId);
    if (!existing && !canAddQuestion(questions)) {
      return createFailure({ code: 'limit-reached', message: QUESTION_LIMIT_TEXT });
    }
    const order = getNextOrder(questions);
    const record = { ...(existing ?? { ...createRecordFields(context), order }), ...parsed.value };
    await context.repository.save([{ entity: 'doctorQuestions', record }]);
    return createSuccess(undefined);
  },
);

export const deleteQuestion = defineCommand(async ({ repository }, questionId: string) => {
  const record = repository.store.getState().doctorQuestions.find(({ id }) => id === questionId);
  if (record) await repository.save([createTombstone({ entity: 'doctorQuestions', record })]);
  return createSuccess(undefined);
});
