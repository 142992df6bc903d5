import type { RouteTable } from '../../src/types/navigation';
import { DoseScreen, NoOffDayScreen, OffPeriodScreen, SymptomScreen } from './entry-screens';
import { SymptomsScreen } from './symptoms';

export const LOG_ROUTES: RouteTable = {
  OffPeriodForm: OffPeriodScreen,
  DoseForm: DoseScreen,
  SymptomForm: SymptomScreen,
  NoOffDay: NoOffDayScreen,
  Symptoms: SymptomsScreen,
};
