import type { DiaryRepository } from './diary';
import type { SyncController } from './sync';

/** An account whose device copy is open. */
export interface Account {
  userId: string;
  repository: DiaryRepository;
  sync: SyncController;
  /** Stops sync and waits for pending storage writes. No write starts afterwards. */
  close: () => Promise<void>;
}

export type OpenAccountResult =
  | { status: 'opened'; account: Account }
  /** The device copy was written by a newer release, and was left untouched. */
  | { status: 'newer-format' };
