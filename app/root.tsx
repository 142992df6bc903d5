import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { PlatformContext } from '../src/contexts/PlatformContext';
import { SessionContext } from '../src/contexts/SessionContext';
import { AppearanceProvider } from '../src/contexts/ThemeContext';
import { startSession } from '../src/services/session/launch';
import { createSession } from '../src/services/session/session';
import type { Platform } from '../src/types/platform';
import { CrashScreen } from './session/crash-screen';
import { SessionEffects } from './session/session-effects';
import { SessionScreen } from './session/session-screen';
import { Shell } from './shell';

export function Root({ platform }: { platform: Platform }) {
  const [session] = useState(() => createSession(platform));
  const appearance = useStore(session.store, (state) => state.appearance);
  useEffect(() => startSession(session), [session]);

  return (
    <PlatformContext value={platform}>
      <SessionContext value={session}>
        <AppearanceProvider {...appearance}>
          <Shell>
            <SessionEffects />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <SessionScreen />
            </ErrorBoundary>
          </Shell>
        </AppearanceProvider>
      </SessionContext>
    </PlatformContext>
  );
}
