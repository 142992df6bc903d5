import { StackPage } from '../../src/components/common/StackPage';
import { TextSizePreview } from '../../src/components/settings/TextSizePreview';
import { TextSizeStepper } from '../../src/components/settings/TextSizeStepper';

export function TextSizeScreen() {
  return (
    <StackPage title="Text size" footer={<TextSizeStepper />}>
      <TextSizePreview />
    </StackPage>
  );
}
