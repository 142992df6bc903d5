import { HistoryBrowser } from '../../src/components/history/HistoryBrowser';

export function HistoryScreen() {
  return <HistoryBrowser />;
}
