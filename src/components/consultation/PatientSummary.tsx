import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { hasRecords } from '../../domain/summary/summary';
import { SUMMARY_TEXT } from '../../domain/summary/wording';
import { ActionButton } from '../common/ActionButton';
import { Columns } from '../common/Columns';
import { EmptyState } from '../common/EmptyState';
import { ReportButton } from './ReportButton';
import type { SectionProps } from './sectionProps';
import { SummarySections } from './SummarySections';

/** Memoised, because its parent re-renders on every write while the tab is mounted. */
export const PatientSummary = memo(function PatientSummary({ summary }: SectionProps) {
  const navigation = useNavigation();
  const { range } = summary;
  const emptyState = (
    <EmptyState
      icon="stats-chart-outline"
      title={SUMMARY_TEXT.noRecords}
      hint="Choose another period above, or log doses and off periods on Home."
      action={{
        label: 'Go to Home',
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );
  return (
    <>
      <Columns>
        <ActionButton
          variant={hasRecords(summary) ? 'primary' : 'secondary'}
          label="Show to doctor"
          onPress={() => navigation.navigate('DoctorView', { range })}
        />
        <ReportButton summary={summary} />
      </Columns>
      <SummarySections
        key={`${range.from} ${range.to}`}
        summary={summary}
        isDoctorView={false}
        emptyState={emptyState}
      />
    </>
  );
});
