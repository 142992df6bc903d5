import { StackPage } from '../../src/components/common/StackPage';
import { PrivacyView } from '../../src/components/settings/PrivacyView';

export function PrivacyScreen() {
  return (
    <StackPage title="Privacy">
      <PrivacyView />
    </StackPage>
  );
}
