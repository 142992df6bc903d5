import { BackupPanel } from '../../src/components/backup/BackupPanel';
import { StackPage } from '../../src/components/common/StackPage';

export function BackupScreen() {
  return (
    <StackPage title="Backup">
      <BackupPanel />
    </StackPage>
  );
}
