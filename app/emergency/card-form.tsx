import { EmergencyCardForm } from '../../src/components/emergency/EmergencyCardForm';
import { RestoreGuard } from '../../src/components/emergency/RestoreGuard';

export function EmergencyCardFormScreen() {
  return (
    <RestoreGuard>
      <EmergencyCardForm />
    </RestoreGuard>
  );
}
