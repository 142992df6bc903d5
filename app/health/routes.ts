import type { RouteTable } from '../../src/types/navigation';
import { MedicationFormScreen } from './medication-form';
import { MedicationsScreen } from './medications';

export const HEALTH_ROUTES: RouteTable = {
  Medications: MedicationsScreen,
  MedicationForm: MedicationFormScreen,
};
