import { useState } from 'react';

import { useRecentEvents } from '../../hooks/useRecentEvents';
import { QueryStatus } from '../common/QueryStatus';
import { Sheet } from '../common/Sheet';
import { useLogSheet } from '../common/useLogSheet';
import { DoseSheet } from './DoseSheet';
import { MainButton } from './MainButton';

function DoseSheetLoader({ onClose }: { onClose: () => void }) {
  const latestQuery = useRecentEvents();
  const [initialQuery] = useState(latestQuery);
  // A new month loads at its first midnight. Unmounting the sheet would discard the chosen time.
  const query =
    latestQuery.status === 'loading' && initialQuery.status === 'ready'
      ? initialQuery
      : latestQuery;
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
