import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { ReminderOffer } from '../../src/components/reminders/ReminderOffer';
import { ReminderResponder } from '../../src/components/reminders/ReminderResponder';
import { useReminderService } from '../../src/components/reminders/useReminderService';

/** Keeps reminders in step with the diary, and answers them, whichever screen is open. */
export function ReminderHost() {
  const navigation = useNavigation();
  const service = useReminderService();
  useEffect(() => service.watchDiary(), [service]);

  const openHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  return (
    <>
      <ReminderResponder onOpen={openHome} />
      <ReminderOffer />
    </>
  );
}
