import type { DraftStore } from '../stores/draftStore';
import { createRequiredContext } from './createRequiredContext';

export const [DraftContext, useDraftStore] = createRequiredContext<DraftStore>('DraftContext');
