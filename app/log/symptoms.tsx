import { ActionButton } from '../../src/components/common/ActionButton';
import { EmptyState } from '../../src/components/common/EmptyState';
import { StackPage } from '../../src/components/common/StackPage';
import { useLogSheet } from '../../src/components/common/useLogSheet';
import { EventList } from '../../src/components/history/EventList';
import { SymptomSheet } from '../../src/components/symptoms/SymptomSheet';

export function SymptomsScreen() {
  const { sheet, openSheet } = useLogSheet(SymptomSheet);
  const addAction = { label: 'Add a symptom', onPress: openSheet };
  return (
    <StackPage title="Symptoms" hasOwnScroll>
      <EventList
        filter="symptoms"
        renderHeader={(isEmpty) =>
          !isEmpty && <ActionButton variant="primary" icon="add" {...addAction} />
        }
        emptyState={
          <EmptyState
            icon="pulse-outline"
            title="No symptoms logged yet"
            hint="Log what you notice, and it will be ready to show at your next consultation."
            action={addAction}
          />
        }
      />
      {sheet}
    </StackPage>
  );
}
