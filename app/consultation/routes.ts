import type { RouteTable } from '../../src/types/navigation';
import { DoctorViewScreen } from './doctor-view';
import { QuestionFormScreen } from './question-form';

export const CONSULTATION_ROUTES: RouteTable = {
  DoctorView: DoctorViewScreen,
  DoctorQuestionForm: QuestionFormScreen,
};
