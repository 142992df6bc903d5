import { useState } from 'react';

import { describeTimingMedications } from '../../domain/summary/descriptions';
import { listTimingFigures } from '../../domain/summary/figures';
import { SECTION_TITLES } from '../../domain/summary/wording';
import { ActionButton } from '../common/ActionButton';
import { Caption } from './Caption';
import { CollapsibleCard } from './CollapsibleCard';
import { FigureRow } from './FigureRow';
import type { InteractiveSectionProps } from './sectionProps';
import { TimingMedicationsSheet } from './TimingMedicationsSheet';

export function DoseTimingSection({ summary, isDoctorView }: InteractiveSectionProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <CollapsibleCard title={SECTION_TITLES.doseTiming} isAlwaysExpanded={isDoctorView}>
      <FigureRow figures={listTimingFigures(summary)} />
      <Caption text={describeTimingMedications(summary)} />
      {!isDoctorView && (
        <ActionButton label="Choose medications" onPress={() => setIsChoosing(true)} />
      )}
      {isChoosing && (
        <TimingMedicationsSheet summary={summary} onClose={() => setIsChoosing(false)} />
      )}
    </CollapsibleCard>
  );
}
