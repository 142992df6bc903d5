import { Mutex } from 'async-mutex';

import { createFailure, type Result } from '../../domain/refusal';
import type { Account } from '../../types/account';
import type { Clock } from '../../types/clock';
import type { DiaryRepository } from '../../types/diary';
import type { Platform } from '../../types/platform';
import { hasReferenceData } from '../completeness';

export interface CommandContext {
  userId: string;
  repository: DiaryRepository;
  clock: Clock;
  createId: () => string;
  /** False while a new device still waits for the profile, card, medications and contacts. */
  hasReferenceData: () => boolean;
  mutex: Mutex;
}

/** Create one context per open account, so that all of its commands share one mutex. */
export function createCommandContext(
  { userId, repository, sync }: Account,
  { clock, createId }: Pick<Platform, 'clock' | 'createId'>,
): CommandContext {
  return {
    userId,
    repository,
    clock,
    createId,
    hasReferenceData: () => hasReferenceData(sync.store.getState()),
    mutex: new Mutex(),
  };
}

/**
 * Wraps `handler` so that commands run one at a time, each checking the state that the previous
 * one saved, and so that a failed read or write becomes a refusal. The mutex is not reentrant:
 * a handler must not call another command.
 */
export function defineCommand<Args extends unknown[], Value>(
  handler: (context: CommandContext, ...args: Args) => Promise<Result<Value>>,
): (context: CommandContext, ...args: Args) => Promise<Result<Value>> {
  return async (context, ...args) => {
    try {
      return await context.mutex.runExclusive(() => handler(context, ...args));
    } catch (error) {
      console.warn('Command failed:', error);
      return createFailure({
        code: 'storage-failure',
        message: 'This could not be saved. Check that your phone has free space, then try again.',
      });
    }
  };
}

/** Returns the fields that every new record starts with. */
export function createRecordFields({ userId, clock, createId }: CommandContext) {
  return { id: createId(), userId, updatedAt: clock.now(), deleted: false as const };
}
