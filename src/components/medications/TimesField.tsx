import { useState } from 'react';

import { DEFAULT_FIRST_TIME, suggestNextTime } from '../../domain/medications/suggestNextTime';
import { COUNT_LIMITS } from '../../domain/records/limits';
import type { ClockTime } from '../../domain/time/calendar';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Columns } from '../common/Columns';
import { Field } from '../common/Field';
import { TimeGrid } from './TimeGrid';
import { TimeSheet } from './TimeSheet';

interface TimesFieldProps {
  /** Ascending. */
  times: readonly ClockTime[];
  onAdd: (time: ClockTime) => void;
  onReplace: (previousTime: ClockTime, time: ClockTime) => void;
  onRemove: (time: ClockTime) => void;
}

export function TimesField({ times, onAdd, onReplace, onRemove }: TimesFieldProps) {
  const [isAdding, setIsAdding] = useState(false);
  const [editedTime, setEditedTime] = useState<ClockTime | null>(null);
  const suggestedTime = suggestNextTime(times);
  const hasTimes = times.length > 0;

  return (
    <Field
      label="Times each day"
      hint={
        hasTimes ? 'Tap a time to change or remove it.' : 'Leave empty if you take it as needed.'
      }
    >
      {hasTimes && <TimeGrid times={times} onSelect={setEditedTime} />}
      {times.length < COUNT_LIMITS.scheduledTimes ? (
        <Columns>
          {suggestedTime !== null && (
            <ActionButton
              icon="add"
              label={`Add ${suggestedTime}`}
              onPress={() => onAdd(suggestedTime)}
            />
          )}
          <ActionButton
            icon="time-outline"
            label={suggestedTime === null ? 'Add a time' : 'Other time'}
            onPress={() => setIsAdding(true)}
          />
        </Columns>
      ) : (
        <AppText variant="caption" tone="muted">
          A medication can have up to {COUNT_LIMITS.scheduledTimes} times a day.
        </AppText>
      )}
      {isAdding && (
        <TimeSheet
          initialTime={suggestedTime ?? times.at(-1) ?? DEFAULT_FIRST_TIME}
          otherTimes={times}
          onDone={(time) => {
            onAdd(time);
            setIsAdding(false);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedTime !== null && (
        <TimeSheet
          initialTime={editedTime}
          otherTimes={times.filter((time) => time !== editedTime)}
          onDone={(time) => {
            onReplace(editedTime, time);
            setEditedTime(null);
          }}
          onRemove={() => {
            onRemove(editedTime);
            setEditedTime(null);
          }}
          onClose={() => setEditedTime(null)}
        />
      )}
    </Field>
  );
}
