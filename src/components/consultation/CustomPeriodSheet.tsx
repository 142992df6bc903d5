import { useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { parseCustomRange } from '../../domain/summary/period';
import type { DayKey, DayRange } from '../../domain/time/calendar';
import { formatDay } from '../../domain/time/format';
import { ActionButton } from '../common/ActionButton';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { DateField } from '../common/DateField';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

const FIELD_LABELS = { from: 'First day', to: 'Last day' };
const FIELD_NAMES = ['from', 'to'] as const;

interface CustomPeriodSheetProps {
  initialRange: DayRange;
  today: DayKey;
  onSelect: (range: DayRange) => void;
  onClose: () => void;
}

export function CustomPeriodSheet({
  initialRange,
  today,
  onSelect,
  onClose,
}: CustomPeriodSheetProps) {
  const { feedback } = usePlatform();
  const { isCompact } = useTheme();
  const [range, setRange] = useState(initialRange);
  const [fieldName, setFieldName] = useState<keyof DayRange>('from');
  const [error, setError] = useState<string>();

  function changeDay(day: DayKey) {
    setRange({ ...range, [fieldName]: day });
    setError(undefined);
  }

  function submitRange() {
    const result = parseCustomRange(range, today);
    if (result.ok) return onSelect(result.value);
    setError(result.refusal.message);
    feedback.announce(result.refusal.message);
  }

  return (
    <Sheet title="Choose a period" onClose={onClose}>
      {/* A sheet grows upward, so an error at its top moves no control, unless it scrolls. */}
      {error !== undefined && !isCompact && <Notice kind="error" text={error} />}
      <ChoiceGroup
        label="Day to change"
        isLabelHidden
        columnCount={2}
        options={FIELD_NAMES.map((name) => ({
          value: name,
          label: `${FIELD_LABELS[name]}\n${formatDay(range[name])}`,
        }))}
        value={fieldName}
        onChange={setFieldName}
      />
      <DateField
        label={FIELD_LABELS[fieldName]}
        value={range[fieldName]}
        error={isCompact ? error : undefined}
        onChange={changeDay}
      />
      <ActionButton variant="primary" label="Show this period" onPress={submitRange} />
    </Sheet>
  );
}
