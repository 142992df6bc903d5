import { useState } from 'react';

import { resolvePeriod, type PeriodSelection } from '../../domain/summary/period';
import type { DayRange } from '../../domain/time/calendar';
import { useToday } from '../../hooks/useNow';
import { Page } from '../common/Page';
import { QueryStatus } from '../common/QueryStatus';
import { PatientSummary } from './PatientSummary';
import { PeriodSelector } from './PeriodSelector';
import { useSummary } from './useSummary';

function PeriodSummary({ range }: { range: DayRange }) {
  const query = useSummary(range);
  if (query.status !== 'ready') return <QueryStatus query={query} />;
  return <PatientSummary summary={query.summary} />;
}

export function Consultation() {
  const today = useToday();
  const [selection, setSelection] = useState<PeriodSelection>({ base: 'two-weeks', stepCount: 0 });
  return (
    <Page>
      <PeriodSelector selection={selection} today={today} onChange={setSelection} />
      <PeriodSummary range={resolvePeriod(selection, today)} />
    </Page>
  );
}
