import type { Session } from '../types/session';
import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
