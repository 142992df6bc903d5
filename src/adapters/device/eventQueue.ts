import type { Unsubscribe } from '../../types/device';

export interface EventQueue<Event> {
  /** Calls every listener, or keeps `event` for the next subscriber if there is none. */
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
  /** Discards the undelivered events. */
  clear: () => void;
}

/** Holds events that arrive during launch or while the app is locked. */
export function createEventQueue<Event>(): EventQueue<Event> {
  const listeners = new Set<(event: Event) => void>();
  const undeliveredEvents: Event[] = [];

  return {
    emit(event) {
      if (listeners.size === 0) undeliveredEvents.push(event);
      listeners.forEach((listener) => listener(event));
    },

    subscribe(listener) {
      listeners.add(listener);
      undeliveredEvents.splice(0).forEach((event) => listener(event));
      return () => void listeners.delete(listener);
    },

    clear() {
      undeliveredEvents.length = 0;
    },
  };
}
