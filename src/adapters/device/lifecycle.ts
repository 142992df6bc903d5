import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppVisibility } from '../../types/device';

function toVisibility(status: AppStateStatus): AppVisibility {
  return status === 'inactive' || status === 'background' ? status : 'active';
}

export const appLifecycle: AppLifecycle = {
  getVisibility: () => toVisibility(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toVisibility(status)),
    );
    return () => subscription.remove();
  },
};
