import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { DiaryEvents, EventEntity } from '../../domain/records/events';
import { useEvents } from '../../hooks/useEvents';
import type { EventFormParams } from '../../types/navigation';
import { EmptyState } from '../common/EmptyState';
import { QueryStatus } from '../common/QueryStatus';
import { StackPage } from '../common/StackPage';

interface StoredEventProps<Entity extends EventEntity> {
  entity: Entity;
  reference: EventFormParams['event'];
  /** Receives `undefined` when there is no `reference`. */
  children: (event: DiaryEvents[Entity][number] | undefined) => ReactNode;
}

/**
 * Loads the referenced event and holds that copy, so that a pull never resets an open form. An
 * unlock loads it again, so a form keeps the copy that it opened with in its `existing` value.
 */
export function StoredEvent<Entity extends EventEntity>({
  entity,
  reference,
  children,
}: StoredEventProps<Entity>) {
  const navigation = useNavigation();
  const query = useEvents(reference ? [reference.month] : []);
  const [event, setEvent] = useState<DiaryEvents[Entity][number]>();
  if (!reference || event) return children(event);

  const stored =
    query.status === 'ready' && query.events[entity].find(({ id }) => id === reference.id);
  if (stored) setEvent(stored);
  return (
    <StackPage title="Entry">
      {query.status === 'ready' ? (
        <EmptyState
          icon="search-outline"
          title="This entry is no longer here"
          hint="It was deleted, or moved to another date."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </StackPage>
  );
}
