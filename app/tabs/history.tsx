import { Deferred } from '../../src/components/common/Deferred';
import { HistoryBrowser } from '../../src/components/history/HistoryBrowser';

/** Mounted at launch and rendered in the background, so that it is ready before its tab is tapped. */
export function HistoryScreen() {
  return (
    <Deferred>
      <HistoryBrowser />
    </Deferred>
  );
}
