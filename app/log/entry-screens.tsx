import { DoseForm } from '../../src/components/entries/DoseForm';
import { NoOffDayDetail } from '../../src/components/entries/NoOffDayDetail';
import { OffPeriodForm } from '../../src/components/entries/OffPeriodForm';
import { StoredEvent } from '../../src/components/entries/StoredEvent';
import { SymptomForm } from '../../src/components/entries/SymptomForm';
import type { ScreenProps } from '../../src/types/navigation';

export function OffPeriodScreen({ route: { params } }: ScreenProps<'OffPeriodForm'>) {
  return (
    <StoredEvent key={params.event?.id} entity="offPeriods" reference={params.event}>
      {(existing) => <OffPeriodForm existing={existing} day={params.day} />}
    </StoredEvent>
  );
}

export function DoseScreen({ route: { params } }: ScreenProps<'DoseForm'>) {
  return (
    <StoredEvent key={params.event?.id} entity="doseLogs" reference={params.event}>
      {(existing) => <DoseForm existing={existing} day={params.day} />}
    </StoredEvent>
  );
}

export function SymptomScreen({ route: { params } }: ScreenProps<'SymptomForm'>) {
  return (
    <StoredEvent entity="symptoms" reference={params.event}>
      {(existing) => <SymptomForm existing={existing} day={params.day} initialType={params.type} />}
    </StoredEvent>
  );
}

export function NoOffDayScreen({ route: { params } }: ScreenProps<'NoOffDay'>) {
  return (
    <StoredEvent entity="noOffDays" reference={params.event}>
      {(record) => record && <NoOffDayDetail record={record} />}
    </StoredEvent>
  );
}
