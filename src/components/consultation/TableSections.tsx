import { describeSymptoms } from '../../domain/summary/descriptions';
import {
  buildAdherenceTable,
  buildComparisonTable,
  buildSymptomTable,
  transposeTable,
} from '../../domain/summary/tables';
import { SECTION_TITLES, SUMMARY_TEXT } from '../../domain/summary/wording';
import { formatDayRange } from '../../domain/time/format';
import { DataTable } from '../charts/DataTable';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Caption } from './Caption';
import { CollapsibleCard } from './CollapsibleCard';
import type { InteractiveSectionProps, SectionProps } from './sectionProps';

export function SymptomsSection({ summary }: SectionProps) {
  return (
    <Card title={SECTION_TITLES.symptoms}>
      {summary.symptoms.length === 0 ? (
        <AppText tone="muted">{SUMMARY_TEXT.noSymptoms}</AppText>
      ) : (
        <>
          <DataTable table={buildSymptomTable(summary)} />
          <Caption text={describeSymptoms(summary)} />
        </>
      )}
    </Card>
  );
}

export function AdherenceSection({ summary, isDoctorView }: InteractiveSectionProps) {
  return (
    <CollapsibleCard title={SECTION_TITLES.adherence} isAlwaysExpanded={isDoctorView}>
      {summary.adherence.byMedication.length === 0 ? (
        <AppText tone="muted">No doses scheduled or logged in this period.</AppText>
      ) : (
        <DataTable table={buildAdherenceTable(summary)} />
      )}
    </CollapsibleCard>
  );
}

/** A component of its own, so that a collapsed card does not compute the previous period. */
function ComparisonTable({ summary }: SectionProps) {
  return <DataTable table={transposeTable(buildComparisonTable(summary))} />;
}

export function ComparisonSection({ summary, isDoctorView }: InteractiveSectionProps) {
  return (
    <CollapsibleCard title={SECTION_TITLES.comparison} isAlwaysExpanded={isDoctorView}>
      <Caption text={formatDayRange(summary.previousRange)} />
      <ComparisonTable summary={summary} />
    </CollapsibleCard>
  );
}
