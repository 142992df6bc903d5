import { useLayoutEffect } from 'react';

import { useSession } from '../../src/contexts/SessionContext';
import { useToaster } from '../../src/contexts/ToastContext';
import { clearCardRequest } from '../../src/services/session/cardRequest';
import { StandaloneCard } from '../emergency/standalone-card';

/** The emergency card while the diary is not mounted. */
export function RequestedCard() {
  const session = useSession();
  const toaster = useToaster();
  // A toast left by the diary would expose its text and its Undo outside the lock.
  useLayoutEffect(() => toaster.dismiss(), [toaster]);
  return <StandaloneCard onClose={() => clearCardRequest(session)} />;
}
