import type { Session, SessionRecord } from '../../types/session';
import { openAccount } from '../account';
import { getReminderService } from '../reminders/reminderService';
import { followProfileAppearance } from './appearance';
import { releaseLock } from './quickUnlock';

export function reportReadFailure({ store }: Session, error: unknown): void {
  console.warn('Storage read failed:', error);
  store.setState({ phase: { status: 'read-failed' } });
}

/** Opens the device copy of the account in `record`. Never rejects: a failure becomes the phase. */
export async function openDiary(
  session: Session,
  record: SessionRecord,
  { isLocked }: { isLocked: boolean },
): Promise<void> {
  const { platform, store } = session;
  try {
    const result = await openAccount(platform, record.identity.userId);
    if (result.status === 'newer-format') return store.setState({ phase: result });

    const { account } = result;
    const isRestoring = account.sync.store.getState().restore !== null;
    if (isRestoring) void getReminderService(account, platform).markNewPhone();
    followProfileAppearance(session, account.repository);
    store.setState({ phase: { status: 'signed-in', record, account }, isLocked });
    if (!isLocked) releaseLock(session);
  } catch (error) {
    reportReadFailure(session, error);
  }
}
