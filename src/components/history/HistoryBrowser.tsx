import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { HistoryFilter } from '../../domain/history';
import type { DayKey } from '../../domain/time/calendar';
import { formatDay } from '../../domain/time/format';
import { ActionButton } from '../common/ActionButton';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { Columns } from '../common/Columns';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { Page, PAGE_CONTENT_STYLE } from '../common/Page';
import { AddEntrySheet } from './AddEntrySheet';
import { EventList } from './EventList';
import { JumpSheet } from './JumpSheet';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'offPeriods', label: 'Off' },
  { value: 'doseLogs', label: 'Doses' },
  { value: 'symptoms', label: 'Symptoms' },
] as const;

const EMPTY_TITLES: Record<HistoryFilter, string> = {
  all: 'No records to show',
  offPeriods: 'No off periods to show',
  doseLogs: 'No doses to show',
  symptoms: 'No symptoms to show',
};

export function HistoryBrowser() {
  const { isCompact } = useTheme();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [lastDay, setLastDay] = useState<DayKey>();
  const [openSheet, setOpenSheet] = useState<'jump' | 'add' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const controls = (
    <View style={styles.stack}>
      <Columns>
        <ActionButton
          icon="calendar-outline"
          label="Go to date"
          onPress={() => setOpenSheet('jump')}
        />
        <ActionButton icon="add" label="Add entry" onPress={() => setOpenSheet('add')} />
      </Columns>
      <ChoiceGroup
        label="Show"
        isLabelHidden
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );
  // At large text sizes, pinned controls would leave no room for the list.
  const renderHeader = () => (
    <>
      {isCompact && controls}
      {lastDay !== undefined && (
        <Notice
          text={`${formatDay(lastDay)} and earlier`}
          action={{ label: 'Back to today', onPress: () => setLastDay(undefined) }}
        />
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="time-outline"
      title={EMPTY_TITLES[filter]}
      hint="What you log appears here, day by day. You can also add something that happened earlier."
      action={{ label: 'Add a past entry', onPress: () => setOpenSheet('add') }}
    />
  );

  return (
    <Page hasOwnScroll>
      {!isCompact && <View style={styles.pinned}>{controls}</View>}
      <EventList
        key={`${filter}/${lastDay}`}
        lastDay={lastDay}
        filter={filter}
        renderHeader={renderHeader}
        emptyState={emptyState}
      />
      {openSheet === 'jump' && (
        <JumpSheet initialDay={lastDay} onChoose={setLastDay} onClose={closeSheet} />
      )}
      {openSheet === 'add' && <AddEntrySheet day={lastDay} onClose={closeSheet} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  pinned: { ...PAGE_CONTENT_STYLE, paddingTop: 0, paddingBottom: SPACE.sm },
  stack: { gap: SPACE.sm },
});
