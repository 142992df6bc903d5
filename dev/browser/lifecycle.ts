import { createStore } from 'zustand/vanilla';

import type { AppLifecycle, AppVisibility, EmergencyShortcut } from '../../src/types/device';

const SHORTCUT_HASH = '#emergency';

export const visibilityStore = createStore<AppVisibility>(() => 'active');

document.addEventListener('visibilitychange', () => {
  visibilityStore.setState(document.hidden ? 'background' : 'active');
});

export const browserLifecycle: AppLifecycle = {
  getVisibility: visibilityStore.getState,
  subscribe: visibilityStore.subscribe,
};

/** The address fragment `#emergency` stands in for the home-screen shortcut. */
export const browserEmergencyShortcut: EmergencyShortcut = {
  subscribe(listener) {
    function deliverRequest() {
      if (location.hash !== SHORTCUT_HASH) return;
      history.replaceState(null, '', location.pathname);
      listener();
    }
    deliverRequest();
    window.addEventListener('hashchange', deliverRequest);
    return () => window.removeEventListener('hashchange', deliverRequest);
  },
};
