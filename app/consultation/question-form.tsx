import { QuestionForm } from '../../src/components/consultation/QuestionForm';
import type { ScreenProps } from '../../src/types/navigation';

export function QuestionFormScreen({ route }: ScreenProps<'DoctorQuestionForm'>) {
  return <QuestionForm questionId={route.params.questionId} />;
}
