import { useCallback, useState } from 'react';

import { RestoreNotice } from '../../src/components/backup/RestoreNotice';
import { HomeView } from '../../src/components/home/HomeView';
import { NewPhoneOffer } from '../../src/components/reminders/NewPhoneOffer';
import { SymptomSheet } from '../../src/components/symptoms/SymptomSheet';

// A constant element keeps the memoized `HomeView` from re-rendering when the sheet opens.
const NOTICES = (
  <>
    <NewPhoneOffer />
    <RestoreNotice />
  </>
);

export function HomeScreen() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = useCallback(() => setIsSheetOpen(true), []);
  return (
    <>
      <HomeView notice={NOTICES} onLogSymptom={openSheet} />
      {isSheetOpen && <SymptomSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
