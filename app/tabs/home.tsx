import { useEffect } from 'react';

import { RestoreNotice } from '../../src/components/backup/RestoreNotice';
import { useLogSheet } from '../../src/components/common/useLogSheet';
import { HomeView } from '../../src/components/home/HomeView';
import { NewPhoneOffer } from '../../src/components/reminders/NewPhoneOffer';
import { SymptomSheet } from '../../src/components/symptoms/SymptomSheet';
import { preloadLogging } from '../../src/services/commands/preloadLogging';

// A constant element keeps the memoized `HomeView` from re-rendering when the sheet opens.
const NOTICES = (
  <>
    <NewPhoneOffer />
    <RestoreNotice />
  </>
);

export function HomeScreen() {
  const { sheet, openSheet } = useLogSheet(SymptomSheet);

  useEffect(() => {
    const callbackId = requestIdleCallback(() => preloadLogging());
    return () => cancelIdleCallback(callbackId);
  }, []);

  return (
    <>
      <HomeView notice={NOTICES} onLogSymptom={openSheet} />
      {sheet}
    </>
  );
}
