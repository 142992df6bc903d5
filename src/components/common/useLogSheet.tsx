import { useCallback, useDeferredValue, useMemo, useState, type ComponentType } from 'react';

import { SheetClosingContext } from './SheetScrim';

/**
 * Controls a sheet that closes as soon as it has logged something. The sheet is hidden at
 * once and unmounts in a background render, so that unmounting does not delay the confirmation.
 */
export function useLogSheet(LogSheet: ComponentType<{ onClose: () => void }>) {
  const [isOpen, setIsOpen] = useState(false);
  const wasOpen = useDeferredValue(isOpen);
  const openSheet = useCallback(() => setIsOpen(true), []);
  const content = useMemo(() => <LogSheet onClose={() => setIsOpen(false)} />, [LogSheet]);
  const sheet = (isOpen || wasOpen) && (
    <SheetClosingContext value={!isOpen}>{content}</SheetClosingContext>
  );
  return { sheet, openSheet };
}
