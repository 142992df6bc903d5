import { Consultation } from '../../src/components/consultation/Consultation';

export function ConsultationScreen() {
  return <Consultation />;
}
