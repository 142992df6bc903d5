import type { Profile } from '../../domain/records/profile';
import { createFailure, createSuccess } from '../../domain/refusal';
import { defineCommand, type CommandContext } from './command';

type ProfilePatch = Partial<
  Pick<Profile, 'textScale' | 'theme' | 'quickUnlock' | 'phoneRegion' | 'timingMedicationIds'>
>;

/** The server creates the profile, so a new device can edit it only after it has arrived. */
export const updateProfile = defineCommand(async ({ repository }, patch: ProfilePatch) => {
  const { profile } = repository.store.getState();
  if (!profile) {
    return createFailure({
      code: 'restoring',
      message:
        'Your settings have not reached this phone yet. Connect to the internet, then try again.',
    });
  }
  await repository.save([{ entity: 'profile', record: { ...profile, ...patch } }]);
  return createSuccess(undefined);
});

/** Copies this device's choice to the profile, once that has arrived. No device reads it back. */
export function mirrorQuickUnlock(context: CommandContext, quickUnlock: boolean): void {
  const { store } = context.repository;

  function saveIfProfileExists() {
    if (!store.getState().profile) return;
    unsubscribe();
    void updateProfile(context, { quickUnlock });
  }

  const unsubscribe = store.subscribe(saveIfProfileExists);
  saveIfProfileExists();
}
