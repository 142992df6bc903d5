import { useEffect } from 'react';

import { usePlatform } from '../../src/contexts/PlatformContext';
import { useToaster } from '../../src/contexts/ToastContext';
import { useSessionState } from '../../src/hooks/useSessionState';

/** Effects that must also run when the error boundary has replaced the screen. */
export function SessionEffects() {
  const { system } = usePlatform();
  const toaster = useToaster();
  const isLoading = useSessionState(({ phase }) => phase.status === 'loading');
  const theme = useSessionState(({ appearance }) => appearance.theme);
  const userId = useSessionState(({ phase }) =>
    phase.status === 'signed-in' ? phase.account.userId : null,
  );

  useEffect(() => system.setTheme(theme), [system, theme]);

  useEffect(() => {
    if (!isLoading) system.hideSplashScreen();
  }, [isLoading, system]);

  // A toast, and its Undo, belong to the account that caused it.
  useEffect(() => toaster.dismiss, [toaster, userId]);

  return null;
}
