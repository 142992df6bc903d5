import { DeleteAccountForm } from '../../src/components/session/DeleteAccountForm';

export function DeleteAccountScreen() {
  return <DeleteAccountForm />;
}
