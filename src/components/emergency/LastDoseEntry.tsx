import { describeLastDose } from '../../domain/emergency/lastDose';
import type { EventsQuery } from '../../hooks/useEvents';
import { useNow, useToday } from '../../hooks/useNow';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { CardEntry } from './CardEntry';

const LABEL = 'Last logged dose (self-recorded)';

interface LastDoseEntryProps {
  query: EventsQuery;
}

export function LastDoseEntry({ query }: LastDoseEntryProps) {
  const now = useNow();
  const today = useToday();
  if (query.status === 'failed') {
    return (
      <Notice
        text="The last logged dose could not be read."
        action={{ label: 'Retry', onPress: query.retry }}
      />
    );
  }
  if (query.status === 'loading') return <CardEntry label={LABEL} value="Not available yet" />;

  const { headline, doseLines } = describeLastDose(query.events.doseLogs, now, today);
  return (
    <CardEntry label={LABEL} value={headline} isProminent={doseLines.length > 0}>
      {doseLines.map((line, index) => (
        <AppText key={index}>{line}</AppText>
      ))}
    </CardEntry>
  );
}
