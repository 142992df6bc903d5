import type { RouteTable } from '../../src/types/navigation';
import { EmergencyCardScreen } from './card';
import { EmergencyCardFormScreen } from './card-form';
import { PhrasesFormScreen } from './phrases-form';
import { SpeakScreen } from './speak';

export const EMERGENCY_ROUTES: RouteTable = {
  EmergencyCard: EmergencyCardScreen,
  EmergencyCardForm: EmergencyCardFormScreen,
  Speak: SpeakScreen,
  PhrasesForm: PhrasesFormScreen,
};
