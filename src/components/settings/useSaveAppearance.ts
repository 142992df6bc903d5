import { useCommandContext } from '../../contexts/AccountContext';
import { useToaster } from '../../contexts/ToastContext';
import { updateProfile } from '../../services/commands/profileCommands';
import type { Appearance } from '../../types/session';

/** Returns a function that saves to the profile, which the app's appearance follows. */
export function useSaveAppearance() {
  const context = useCommandContext();
  const toaster = useToaster();
  return async (patch: Partial<Appearance>) => {
    const result = await updateProfile(context, patch);
    if (!result.ok) toaster.showError(result.refusal.message);
  };
}
