import { useWindowDimensions, View } from 'react-native';

import { AppearanceProvider, useTheme } from '../../contexts/ThemeContext';
import { SUMMARY_TEXT } from '../../domain/summary/wording';
import type { DayRange } from '../../domain/time/calendar';
import { formatDayRange } from '../../domain/time/format';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { QueryStatus } from '../common/QueryStatus';
import { StackPage } from '../common/StackPage';
import type { SectionProps } from './sectionProps';
import { SummarySections } from './SummarySections';
import { useSummary } from './useSummary';

/** Large enough to read across a desk. */
const MIN_TEXT_SCALE = 1.5;

interface DoctorViewProps {
  range: DayRange;
}

function DoctorSummary({ summary }: SectionProps) {
  return (
    <>
      <View accessible>
        {summary.patientName !== '' && <AppText variant="title">{summary.patientName}</AppText>}
        <AppText>{formatDayRange(summary.range)}</AppText>
      </View>
      <SummarySections
        summary={summary}
        isDoctorView
        emptyState={<Notice text={SUMMARY_TEXT.noRecords} />}
      />
    </>
  );
}

export function DoctorView({ range }: DoctorViewProps) {
  const { colorScheme, textScale } = useTheme();
  const systemScale = Math.max(1, useWindowDimensions().fontScale);
  const query = useSummary(range);
  useKeepAwake();
  // `textScale` already includes the system's scale, which the provider applies again.
  const appScale = Math.max(textScale, MIN_TEXT_SCALE) / systemScale;
  return (
    <StackPage title="For my doctor">
      <AppearanceProvider theme={colorScheme} textScale={appScale}>
        {query.status === 'ready' ? (
          <DoctorSummary summary={query.summary} />
        ) : (
          <QueryStatus query={query} />
        )}
      </AppearanceProvider>
    </StackPage>
  );
}
