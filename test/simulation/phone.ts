import { isDeepStrictEqual } from 'node:util';

import { openHeadlessAccount } from '../../dev/memory/memoryDiary';
import { createMemoryStorage } from '../../dev/memory/memoryStorage';
import { createCommandContext, type CommandContext } from '../../src/services/commands/command';
import type { Account } from '../../src/types/account';
import type { DiaryRepository } from '../../src/types/diary';
import { listStateRecords } from '../support/diarySnapshot';
import { createFaultyRemote, type NetworkFaults } from './faultyRemote';
import { createFaultyStorage, type StorageFaults } from './faultyStorage';
import { USER_IDS, type AppProcess, type World } from './world';

const UTC_OFFSETS_MINUTES = [0, 540, -300];

interface RunningApp {
  account: Account;
  context: CommandContext;
  /** The Undo of the last confirmation. */
  undo?: () => Promise<unknown>;
}

/** Records each save in the audit log, and whether it was confirmed. */
function auditSaves(
  world: World,
  phoneIndex: number,
  repository: DiaryRepository,
): DiaryRepository {
  return {
    ...repository,
    async save(changes) {
      const shownRecords = listStateRecords(repository.store.getState()).map(
        ({ record }) => record,
      );
      const attempts = changes.map((change) => ({
        phoneIndex,
        change,
        replacedUpdatedAt: shownRecords.find(({ id }) => id === change.record.id)?.updatedAt ?? -1,
        isConfirmed: false,
      }));
      world.saveAttempts.push(...attempts);
      await repository.save(changes);
      for (const attempt of attempts) {
        // A save of the version already shown confirms no new version.
        attempt.isConfirmed = !shownRecords.some((shown) =>
          isDeepStrictEqual(shown, attempt.change.record),
        );
      }
    },
  };
}

/** A device that runs the app's real commands, storage and sync over faulty hardware. */
export class Phone {
  readonly storage = createMemoryStorage();
  readonly storageFaults: StorageFaults = { mode: 'healthy', writesUntilKill: Infinity };
  readonly networkFaults: NetworkFaults = { mode: 'healthy', signedInUserId: USER_IDS[0] };
  readonly openedUserIds = new Set<string>();
  userId = USER_IDS[0];
  clockErrorMs = 0;
  hasDamagedValue = false;
  private app: RunningApp | null = null;
  private appProcess: AppProcess = { isKilled: true };
  private idCount = 0;

  constructor(
    readonly world: World,
    readonly index: number,
  ) {}

  getApp(): RunningApp | null {
    return this.appProcess.isKilled ? null : this.app;
  }

  kill(): void {
    this.appProcess.isKilled = true;
  }

  /** Advances time until `task` settles. Returns `undefined` if it rejects or the app is killed. */
  async waitFor<Value>(task: Promise<Value>): Promise<Value | undefined> {
    let outcome: { value?: Value } | undefined;
    task.then(
      (value) => (outcome = { value }),
      () => (outcome = {}),
    );
    await this.world.timers.tickAsync(0);
    while (!outcome && !this.appProcess.isKilled) {
      if (this.world.timers.countTimers() === 0) throw new Error('Deadlock: no timer is pending');
      await this.world.timers.nextAsync();
    }
    return outcome?.value;
  }

  /** Starts a new process. It exits if the device copy cannot be opened. */
  async launch(): Promise<void> {
    const { world, index } = this;
    this.kill();
    this.app = null;
    this.appProcess = { isKilled: false };
    this.openedUserIds.add(this.userId);
    const clock = {
      now: () => world.timers.now + this.clockErrorMs,
      getOffsetMinutes: () => UTC_OFFSETS_MINUTES[index],
    };
    const storage = createFaultyStorage(world, this.storage, this.storageFaults, this.appProcess);
    const remote = createFaultyRemote(world, this.networkFaults, this.appProcess);
    const opened = await this.waitFor(openHeadlessAccount({ clock, storage, remote }, this.userId));
    if (!opened) return this.kill();

    const account = { ...opened, repository: auditSaves(world, index, opened.repository) };
    const createId = () => `r${world.getInteger(1000)}-${index}-${++this.idCount}`;
    this.app = { account, context: createCommandContext(account, { clock, createId }) };
  }
}
