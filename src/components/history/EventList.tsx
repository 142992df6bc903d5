import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import type { HistoryFilter, HistoryRow } from '../../domain/history';
import { addDays, type DayKey } from '../../domain/time/calendar';
import { useHistory } from '../../hooks/useHistory';
import { useToday } from '../../hooks/useNow';
import { useSyncState } from '../../hooks/useSyncState';
import { isDiaryComplete } from '../../services/completeness';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { EventRow } from '../common/EventRow';
import { Notice } from '../common/Notice';
import { PAGE_CONTENT_STYLE } from '../common/Page';
import { QueryStatus } from '../common/QueryStatus';
import { useSlideTolerance } from '../common/useSlideTolerance';
import { DayHeading } from './DayHeading';

/** Enough rows to fill one screen. */
const BATCH_ROW_COUNT = 7;
/** After westward travel, the latest records can be dated up to two days ahead. */
const MAX_DAYS_AHEAD = 2;

interface EventListProps {
  /** The latest day to list. By default the list starts at the latest record. */
  lastDay?: DayKey;
  filter: HistoryFilter;
  /** `isEmpty` is true while `emptyState` is shown. */
  renderHeader: (isEmpty: boolean) => ReactNode;
  emptyState: ReactElement;
}

/** The diary day by day, latest first. Give it a new `key` when `lastDay` changes. */
export function EventList({ lastDay, filter, renderHeader, emptyState }: EventListProps) {
  const today = useToday();
  const slideTolerance = useSlideTolerance();
  const isRestoring = !useSyncState(isDiaryComplete);
  const { rows, pendingQuery, loadEarlier } = useHistory(
    lastDay ?? addDays(today, MAX_DAYS_AHEAD),
    today,
    filter,
  );
  const isEmpty = rows.length === 0 && !pendingQuery && !loadEarlier && !isRestoring;

  useEffect(() => {
    if (rows.length < BATCH_ROW_COUNT) loadEarlier?.();
  }, [rows.length, loadEarlier]);

  const renderRow = useCallback(
    ({ item: row }: { item: HistoryRow }) => (
      <View testID="history-row" style={styles.row}>
        {row.kind === 'day' ? (
          <DayHeading day={row.day} today={today} offMinutes={row.offMinutes} />
        ) : (
          <EventRow entry={row.entry} isOverlapping={row.isOverlapping} />
        )}
      </View>
    ),
    [today],
  );

  function renderFooter() {
    if (pendingQuery) return <QueryStatus query={pendingQuery} />;
    if (loadEarlier) return <ActionButton label="Show earlier records" onPress={loadEarlier} />;
    if (isRestoring) return null;
    return isEmpty ? (
      emptyState
    ) : (
      <AppText tone="muted" centered>
        No earlier records
      </AppText>
    );
  }

  return (
    <FlatList
      {...slideTolerance}
      testID={`history-${filter}`}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={BATCH_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      windowSize={5}
      onEndReached={loadEarlier}
      ListHeaderComponent={
        <View style={styles.header}>
          {renderHeader(isEmpty)}
          {isRestoring && <Notice text="Some records are still being restored from your backup." />}
        </View>
      }
      ListFooterComponent={renderFooter()}
      contentContainerStyle={PAGE_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm },
  row: { paddingBottom: SPACE.sm },
});
