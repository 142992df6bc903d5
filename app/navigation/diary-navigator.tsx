import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useDraftStore } from '../../src/contexts/DraftContext';
import { useTheme } from '../../src/contexts/ThemeContext';
import type { RouteTable, StackParams } from '../../src/types/navigation';
import { CONSULTATION_ROUTES } from '../consultation/routes';
import { CONTACT_ROUTES } from '../contacts/routes';
import { EMERGENCY_ROUTES } from '../emergency/routes';
import { HEALTH_ROUTES } from '../health/routes';
import { LOG_ROUTES } from '../log/routes';
import { SETTINGS_ROUTES } from '../settings/routes';
import { ReminderHost } from './reminder-host';
import { SessionHost } from './session-host';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();

const ROUTES: RouteTable = {
  Tabs: TabNavigator,
  ...LOG_ROUTES,
  ...HEALTH_ROUTES,
  ...CONSULTATION_ROUTES,
  ...CONTACT_ROUTES,
  ...EMERGENCY_ROUTES,
  ...SETTINGS_ROUTES,
};

function useNavigationTheme() {
  const { palette, colorScheme } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.page } };
  }, [palette, colorScheme]);
}

/** Every screen of an unlocked account. */
export function DiaryNavigator() {
  const navigationRef = useNavigationContainerRef<StackParams>();
  const draftStore = useDraftStore();
  const [initialState] = useState(draftStore.getRestorableState);
  const [isReady, setIsReady] = useState(false);
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onStateChange={draftStore.setNavigationState}
      onReady={() => setIsReady(true)}
    >
      {/* An unsteady finger would trigger the swipe-back gesture, so only the button goes back. */}
      <Stack.Navigator
        initialRouteName="Tabs"
        screenOptions={{ headerShown: false, gestureEnabled: false, animation }}
      >
        {Object.entries(ROUTES).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParams}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
      {isReady && <ReminderHost />}
      {isReady && <SessionHost navigation={navigationRef} />}
    </NavigationContainer>
  );
}
