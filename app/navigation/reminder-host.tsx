import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { ReminderOffer } from '../../src/components/reminders/ReminderOffer';
import { ReminderResponder } from '../../src/components/reminders/ReminderResponder';
import { useReminderService } from '../../src/components/reminders/useReminderService';

function useIsEmergencyCardOpen(): boolean {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => navigation.addListener('state', onChange),
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => navigation.getState()?.routes.some(({ name }) => name === 'EmergencyCard') ?? false,
  );
}

/** Reconciles reminders and handles their responses, whichever screen is open. */
export function ReminderHost() {
  const navigation = useNavigation();
  const service = useReminderService();
  // These sheets belong to no screen, so they would otherwise cover the emergency card.
  const canShowSheet = !useIsEmergencyCardOpen();
  useEffect(() => service.watchDiary(), [service]);

  const openHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  return (
    <>
      <ReminderResponder canShowSheet={canShowSheet} onOpen={openHome} />
      {canShowSheet && <ReminderOffer />}
    </>
  );
}
