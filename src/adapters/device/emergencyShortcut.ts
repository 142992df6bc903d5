import * as QuickActions from 'expo-quick-actions';
import { Linking, Platform } from 'react-native';

import type { EmergencyShortcut } from '../../types/device';
import { createEventQueue } from './eventQueue';
import { ignoreFailure } from './nativeErrors';

const EMERGENCY_LINK_PATTERN = /^daytide:\/{2,3}emergency\/?(?:[?#]|$)/i;

const EMERGENCY_ACTION: QuickActions.Action = {
  id: 'emergency-card',
  title: 'Emergency card',
  // app.config.ts declares the Android resource.
  icon: Platform.select({ ios: 'symbol:staroflife.fill', android: 'shortcut_emergency' }),
};

/** Call once at launch. Registers the home-screen shortcut and starts collecting requests. */
export function createEmergencyShortcut(): EmergencyShortcut {
  const requests = createEventQueue<void>();

  function emitRequest(): void {
    // iOS can report a cold start both as the initial action and as an event.
    requests.clear();
    requests.emit();
  }

  function handleAction(action: QuickActions.Action | undefined): void {
    if (action?.id === EMERGENCY_ACTION.id) emitRequest();
  }

  function handleUrl(url: string | null): void {
    if (url !== null && EMERGENCY_LINK_PATTERN.test(url)) emitRequest();
  }

  QuickActions.addListener(handleAction);
  handleAction(QuickActions.initial);
  Linking.addEventListener('url', ({ url }) => handleUrl(url));
  ignoreFailure(QuickActions.setItems([EMERGENCY_ACTION]));

  return {
    subscribe(listener) {
      // Each new Android activity subscribes once, and its link arrives only as the initial URL.
      ignoreFailure(Linking.getInitialURL().then(handleUrl));
      return requests.subscribe(listener);
    },
  };
}
