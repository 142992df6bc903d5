import { StackActions, useNavigation } from '@react-navigation/native';
import { useController, useForm, useWatch } from 'react-hook-form';

import { useCommandContext } from '../../contexts/AccountContext';
import { MAX_OFF_PERIOD_MS, type OffPeriod } from '../../domain/records/events';
import type { Refusal } from '../../domain/refusal';
import { MINUTE_MS, type DayKey, type Instant } from '../../domain/time/calendar';
import { getInitialEventTime } from '../../domain/time/initialEventTime';
import { saveOffPeriod } from '../../services/commands/offCommands';
import { SwitchRow } from '../common/SwitchRow';
import { EventFormPage } from './EventFormPage';
import { EventTimeField } from './EventTimeField';

const INITIAL_DURATION_MS = 30 * MINUTE_MS;

interface OffPeriodFormProps {
  existing?: OffPeriod;
  day?: DayKey;
}

function getInitialValues(existing: OffPeriod | undefined, initialTime: Instant) {
  const startAt = existing?.startAt ?? initialTime - INITIAL_DURATION_MS;
  const isForgotten = initialTime - startAt > MAX_OFF_PERIOD_MS;
  return {
    existing,
    startAt,
    endAt: existing?.endAt ?? (isForgotten ? startAt + INITIAL_DURATION_MS : initialTime),
    isOngoing: existing?.endAt === null,
    note: existing?.note ?? '',
  };
}

export function OffPeriodForm({ existing, day }: OffPeriodFormProps) {
  const navigation = useNavigation();
  const context = useCommandContext();
  const initialTime = getInitialEventTime(day, context.clock.now(), context.clock);
  const form = useForm({ defaultValues: getInitialValues(existing, initialTime) });
  const { field: ongoingField } = useController({ control: form.control, name: 'isOngoing' });
  const wasOngoing = useWatch({ control: form.control, name: 'existing' })?.endAt === null;

  function getRefusalAction({ conflict }: Refusal) {
    const openConflict = () =>
      navigation.dispatch(StackActions.push('OffPeriodForm', { event: conflict }));
    return conflict && { label: 'Open the other period', onPress: openConflict };
  }

  return (
    <EventFormPage
      eventName="Off period"
      entry={existing && { entity: 'offPeriods', record: existing }}
      form={form}
      getRefusalAction={getRefusalAction}
      onSubmit={({ isOngoing, endAt, ...values }) =>
        saveOffPeriod(context, { ...values, endAt: isOngoing ? null : endAt })
      }
    >
      <EventTimeField control={form.control} name="startAt" label="Started" existing={existing} />
      {wasOngoing && (
        <SwitchRow
          label="Still ongoing"
          value={ongoingField.value}
          onChange={ongoingField.onChange}
        />
      )}
      {!ongoingField.value && (
        <EventTimeField control={form.control} name="endAt" label="Ended" existing={existing} />
      )}
    </EventFormPage>
  );
}
