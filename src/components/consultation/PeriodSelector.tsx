import { useState } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import {
  resolvePeriod,
  type PeriodPreset,
  type PeriodSelection,
} from '../../domain/summary/period';
import type { DayKey, DayRange } from '../../domain/time/calendar';
import { formatDayRange } from '../../domain/time/format';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { CustomPeriodSheet } from './CustomPeriodSheet';
import { StepRow } from './StepRow';

const PERIOD_OPTIONS: { value: PeriodPreset | 'custom'; label: string }[] = [
  { value: 'two-weeks', label: '2 weeks' },
  { value: 'one-month', label: '1 month' },
  { value: 'three-months', label: '3 months' },
  { value: 'custom', label: 'Custom' },
];

/** Two-line labels let all four options share one row. */
const TWO_LINE_OPTIONS = PERIOD_OPTIONS.map(({ value, label }) => ({
  value,
  label: label.replace(' ', '\n'),
}));

interface PeriodSelectorProps {
  selection: PeriodSelection;
  today: DayKey;
  onChange: (selection: PeriodSelection) => void;
}

export function PeriodSelector({ selection, today, onChange }: PeriodSelectorProps) {
  const { isCompact } = useTheme();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const { base, stepCount } = selection;
  const range = resolvePeriod(selection, today);

  function selectBase(nextBase: PeriodPreset | DayRange) {
    setIsChoosingRange(false);
    onChange({ base: nextBase, stepCount: 0 });
  }

  return (
    <>
      <ChoiceGroup
        label="Period"
        isLabelHidden
        options={isCompact ? PERIOD_OPTIONS : TWO_LINE_OPTIONS}
        value={typeof base === 'string' ? base : 'custom'}
        onChange={(value) => (value === 'custom' ? setIsChoosingRange(true) : selectBase(value))}
      />
      <StepRow
        subject="period"
        label={formatDayRange(range)}
        hasEarlier
        hasLater={range.to < today}
        onStep={(direction) => onChange({ base, stepCount: stepCount + direction })}
      />
      {isChoosingRange && (
        <CustomPeriodSheet
          initialRange={range}
          today={today}
          onSelect={selectBase}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </>
  );
}
