import { startTransition, useCallback, useMemo, useState, type ComponentType } from 'react';

import { SheetClosingContext } from './SheetScrim';

/**
 * Controls a sheet that closes as soon as it has logged something. The sheet is hidden at once,
 * and unmounts in the transition that renders the new record, after the confirmation.
 */
export function useLogSheet(LogSheet: ComponentType<{ onClose: () => void }>) {
  const [state, setState] = useState<'open' | 'closing' | 'closed'>('closed');
  const openSheet = useCallback(() => setState('open'), []);
  const closeSheet = useCallback(() => {
    setState((current) => (current === 'open' ? 'closing' : current));
    startTransition(() => setState('closed'));
  }, []);
  const content = useMemo(() => <LogSheet onClose={closeSheet} />, [LogSheet, closeSheet]);
  const sheet = state !== 'closed' && (
    <SheetClosingContext value={state === 'closing'}>{content}</SheetClosingContext>
  );
  return { sheet, openSheet };
}
