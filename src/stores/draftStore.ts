import type { NavigationState } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';

interface FormDraft {
  initialValues: FieldValues | undefined;
  values: FieldValues;
}

/** Holds unsaved forms by route key, with the navigation state that leads to them, in memory. */
export function createDraftStore() {
  const drafts = new Map<string, FormDraft>();
  let navigationState: NavigationState | undefined;

  /** Also removes the drafts of closed routes, which were saved or discarded. */
  function setNavigationState(state: NavigationState | undefined): void {
    navigationState = state;
    for (const routeKey of drafts.keys()) {
      if (!state?.routes.some(({ key }) => key === routeKey)) drafts.delete(routeKey);
    }
  }

  /** Returns `undefined`, which opens the initial route, unless an open route has a draft. */
  function getRestorableState(): NavigationState | undefined {
    const hasDraft = navigationState?.routes.some(({ key }) => drafts.has(key));
    return hasDraft ? navigationState : undefined;
  }

  return { drafts, setNavigationState, getRestorableState };
}

export type DraftStore = ReturnType<typeof createDraftStore>;
