import { listRecentMonths } from '../domain/time/calendar';
import { useEvents, type EventsQuery } from './useEvents';
import { useToday } from './useNow';

/** Subscribes to the events of the previous and current months. */
export function useRecentEvents(): EventsQuery {
  return useEvents(listRecentMonths(useToday()));
}
