import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { usePlatform } from '../../contexts/PlatformContext';
import type { DiaryEvent } from '../../domain/records/events';
import { getEventZone } from '../../domain/time/eventTime';
import { Card } from '../common/Card';
import { DateTimeField } from '../common/DateTimeField';

interface EventTimeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, number>;
  label: string;
  existing?: DiaryEvent;
}

/** Edits a time in the zone where `existing` was logged. */
export function EventTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  existing,
}: EventTimeFieldProps<Values>) {
  const { clock } = usePlatform();
  const { field, fieldState } = useController({ control, name });
  return (
    <Card>
      <DateTimeField
        label={label}
        value={field.value}
        zone={existing && getEventZone(existing, clock)}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </Card>
  );
}
