import { View } from 'react-native';

import { bindNumbersToUnits, formatMedicationName } from '../../domain/labels';
import { formatRegimenLines } from '../../domain/medications/regimen';
import { describeChangesByDay } from '../../domain/summary/descriptions';
import { SECTION_TITLES, SUMMARY_TEXT } from '../../domain/summary/wording';
import { formatDay } from '../../domain/time/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CollapsibleCard } from './CollapsibleCard';
import { Paginated } from './Paginated';
import type { InteractiveSectionProps, SectionProps } from './sectionProps';

const CHANGES_PAGE_SIZE = 6;

export function MedicationsSection({ summary: { currentMedications } }: SectionProps) {
  return (
    <Card title={SECTION_TITLES.medications}>
      {currentMedications.length === 0 && (
        <AppText tone="muted">{SUMMARY_TEXT.noMedications}</AppText>
      )}
      {currentMedications.map((medication) => (
        <View key={medication.id} accessible>
          <AppText variant="label">
            {formatMedicationName(medication.name, medication.strength)}
          </AppText>
          <AppText tone="muted">
            {formatRegimenLines(medication, medication.form).join('\n')}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export function ChangesSection({ summary, isDoctorView }: InteractiveSectionProps) {
  const changes = describeChangesByDay(summary);
  if (changes.length === 0) return null;
  return (
    <CollapsibleCard title={SECTION_TITLES.changes} isAlwaysExpanded={isDoctorView}>
      <Paginated items={changes} pageSize={CHANGES_PAGE_SIZE} subject="changes">
        {(pageChanges) =>
          pageChanges.map(({ day, text }) => (
            <View key={day} accessible>
              <AppText variant="label" tone="gold">
                {formatDay(day)}
              </AppText>
              <AppText>{bindNumbersToUnits(text)}</AppText>
            </View>
          ))
        }
      </Paginated>
    </CollapsibleCard>
  );
}
