import type { ReactNode } from 'react';

import { MEDICAL_NOTICE } from '../../domain/labels';
import { hasRecords } from '../../domain/summary/summary';
import { SUMMARY_TEXT } from '../../domain/summary/wording';
import { Deferred } from '../common/Deferred';
import { Notice } from '../common/Notice';
import { Caption } from './Caption';
import { DailyBarsSection, DayGridSection, TypicalDaySection } from './ChartSections';
import { DoseTimingSection } from './DoseTimingSection';
import { LoggingFigures, OffAverages } from './HeadlineFigures';
import { ChangesSection, MedicationsSection } from './MedicationSections';
import { QuestionsSection } from './QuestionsSection';
import type { InteractiveSectionProps } from './sectionProps';
import { AdherenceSection, ComparisonSection, SymptomsSection } from './TableSections';

interface SummarySectionsProps extends InteractiveSectionProps {
  /** Shown when the period has no records. */
  emptyState: ReactNode;
}

function RecordSections(props: InteractiveSectionProps) {
  const { summary } = props;
  return (
    <>
      <LoggingFigures summary={summary} />
      <Deferred>
        <DailyBarsSection summary={summary} />
        <DayGridSection summary={summary} />
        <TypicalDaySection summary={summary} />
        <SymptomsSection summary={summary} />
        <MedicationsSection summary={summary} />
        <ChangesSection {...props} />
        <AdherenceSection {...props} />
        <DoseTimingSection {...props} />
        <ComparisonSection {...props} />
      </Deferred>
    </>
  );
}

export function SummarySections({ emptyState, ...props }: SummarySectionsProps) {
  const { summary } = props;
  return (
    <>
      {summary.isIncomplete && <Notice text={SUMMARY_TEXT.incomplete} />}
      {!hasRecords(summary) && !summary.isIncomplete && emptyState}
      <OffAverages summary={summary} />
      {hasRecords(summary) ? (
        <RecordSections {...props} />
      ) : (
        <MedicationsSection summary={summary} />
      )}
      <Deferred>
        <QuestionsSection {...props} />
        <Caption text={`All figures are self-recorded. ${MEDICAL_NOTICE}`} />
      </Deferred>
    </>
  );
}
