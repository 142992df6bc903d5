import { useState } from 'react';

import { useCommandContext } from '../../contexts/AccountContext';
import { formatMedicationName } from '../../domain/labels';
import { getMedicationStatus } from '../../domain/medications/status';
import {
  resolveTimingSelection,
  toggleTimingMedication,
} from '../../domain/summary/timingSelection';
import { SUMMARY_TEXT } from '../../domain/summary/wording';
import { updateProfile } from '../../services/commands/profileCommands';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import type { SectionProps } from './sectionProps';

interface TimingMedicationsSheetProps extends SectionProps {
  onClose: () => void;
}

export function TimingMedicationsSheet({ summary, onClose }: TimingMedicationsSheetProps) {
  const context = useCommandContext();
  const [error, setError] = useState<string | null>(null);
  const { available, selected } = summary.timingSelection;

  async function toggleMedication(medicationId: string) {
    // `summary` may not include the previous toggle yet.
    const storedIds = context.repository.store.getState().profile?.timingMedicationIds ?? null;
    const selection = resolveTimingSelection(available, storedIds);
    const timingMedicationIds = toggleTimingMedication(selection, medicationId);
    const result = await updateProfile(context, { timingMedicationIds });
    setError(result.ok ? null : result.refusal.message);
  }

  return (
    <Sheet title="Medications that count" onClose={onClose}>
      <AppText tone="muted">
        {available.length === 0
          ? SUMMARY_TEXT.noMedications
          : 'This changes only the two dose timing figures.'}
      </AppText>
      {error !== null && <Notice kind="error" text={error} />}
      {available.map((medication) => (
        <SwitchRow
          key={medication.id}
          label={formatMedicationName(medication.name, medication.strength)}
          detail={
            getMedicationStatus(medication, summary.today) === 'stopped' ? 'Stopped' : undefined
          }
          value={selected.includes(medication)}
          onChange={() => toggleMedication(medication.id)}
        />
      ))}
      <ActionButton variant="primary" label="Done" onPress={onClose} />
    </Sheet>
  );
}
