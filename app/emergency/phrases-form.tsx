import { PhrasesForm } from '../../src/components/emergency/PhrasesForm';
import { RestoreGuard } from '../../src/components/emergency/RestoreGuard';

export function PhrasesFormScreen() {
  return (
    <RestoreGuard>
      <PhrasesForm />
    </RestoreGuard>
  );
}
