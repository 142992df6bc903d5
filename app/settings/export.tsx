import { StackPage } from '../../src/components/common/StackPage';
import { ExportOptions } from '../../src/components/export/ExportOptions';

export function ExportScreen() {
  return (
    <StackPage title="Export">
      <ExportOptions />
    </StackPage>
  );
}
