import { StackPage } from '../../src/components/common/StackPage';
import { AccountDeletedView } from '../../src/components/session/AccountDeletedView';

export function AccountDeletedScreen() {
  return (
    <StackPage title="Account deleted">
      <AccountDeletedView />
    </StackPage>
  );
}
