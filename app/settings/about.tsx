import { StackPage } from '../../src/components/common/StackPage';
import { AboutView } from '../../src/components/settings/AboutView';

export function AboutScreen() {
  return (
    <StackPage title="About">
      <AboutView />
    </StackPage>
  );
}
