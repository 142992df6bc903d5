import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDeferredValue } from 'react';

import { SessionBanner } from '../../src/components/session/SessionBanner';
import { useSessionState } from '../../src/hooks/useSessionState';
import type { TabParams } from '../../src/types/navigation';
import { ConsultationScreen } from '../tabs/consultation';
import { ContactsScreen } from '../tabs/contacts';
import { HealthScreen } from '../tabs/health';
import { HistoryScreen } from '../tabs/history';
import { HomeScreen } from '../tabs/home';
import { TabBar } from './tab-bar';
import { TabHeader } from './tab-header';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const isCardRequested = useSessionState((state) => state.isCardRequested);
  // On a launch by the shortcut, the emergency card does not wait for the tabs beneath it.
  const shouldRender = useDeferredValue(true, !isCardRequested);
  if (!shouldRender) return null;

  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          <SessionBanner />
          <TabBar {...props} />
        </>
      )}
      screenOptions={{
        freezeOnBlur: true,
        header: ({ route, options }) => <TabHeader title={options.title ?? route.name} />,
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={{ title: 'Daytide' }} />
      <Tab.Screen name="History" component={HistoryScreen} options={{ lazy: false }} />
      <Tab.Screen name="Health" component={HealthScreen} />
      <Tab.Screen name="Consultation" component={ConsultationScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
    </Tab.Navigator>
  );
}
