import { useForm } from 'react-hook-form';

import { useCommandContext } from '../../contexts/AccountContext';
import { useToaster } from '../../contexts/ToastContext';
import { TEXT_LIMITS } from '../../domain/records/limits';
import type { QuestionDraft } from '../../domain/summary/questionDraft';
import { useDiary } from '../../hooks/useDiary';
import { deleteQuestion, saveQuestion } from '../../services/commands/questionCommands';
import { skipUnchangedSave } from '../common/changedValues';
import { createDeletePrompt } from '../common/deletePrompt';
import { FormPage, type ClosingAction } from '../common/FormPage';
import { FormTextField } from '../common/FormTextField';

interface QuestionFormProps {
  /** Absent for a new question. */
  questionId?: string;
}

export function QuestionForm({ questionId }: QuestionFormProps) {
  const context = useCommandContext();
  const toaster = useToaster();
  const question = useDiary((state) => state.doctorQuestions.find(({ id }) => id === questionId));
  const form = useForm<QuestionDraft>({ defaultValues: { text: question?.text ?? '' } });
  const saveDraft = (draft: QuestionDraft) => saveQuestion(context, draft, questionId);

  function createDeleteAction(id: string): ClosingAction {
    return {
      label: 'Delete question',
      ...createDeletePrompt('question'),
      run: () => deleteQuestion(context, id),
      successMessage: 'Question deleted',
    };
  }

  return (
    <FormPage
      title={questionId ? 'Edit question' : 'Add a question'}
      form={form}
      onSubmit={questionId ? skipUnchangedSave(form, saveDraft) : saveDraft}
      onSaved={() => toaster.showSuccess('Question saved')}
      closingActions={questionId ? [createDeleteAction(questionId)] : []}
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Question for my doctor"
        hint="It prints with your report."
        limit={TEXT_LIMITS.question}
        multiline
      />
    </FormPage>
  );
}
