import { useRecentEvents } from '../../hooks/useRecentEvents';
import { QueryStatus } from '../common/QueryStatus';
import { Sheet } from '../common/Sheet';
import { useLogSheet } from '../common/useLogSheet';
import { DoseSheet } from './DoseSheet';
import { MainButton } from './MainButton';

function DoseSheetLoader({ onClose }: { onClose: () => void }) {
  const query = useRecentEvents();
  if (query.status === 'ready') return <DoseSheet events={query.events} onClose={onClose} />;
  // Rendering nothing while loading avoids the flicker of one sheet replacing another.
  if (query.status === 'loading') return null;
  return (
    <Sheet title="What did you take?" onClose={onClose}>
      <QueryStatus query={query} />
    </Sheet>
  );
}

export function DoseButton() {
  const { sheet, openSheet } = useLogSheet(DoseSheetLoader);
  return (
    <>
      <MainButton variant="dose" icon="pill" label="Took dose" onPress={openSheet} />
      {sheet}
    </>
  );
}
