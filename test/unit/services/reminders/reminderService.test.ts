import { openHeadlessAccount } from '../../../../dev/memory/memoryDiary';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../src/domain/time/calendar';
import { eraseAccountData } from '../../../../src/services/account';
import { createCommandContext } from '../../../../src/services/commands/command';
import { logRound } from '../../../../src/services/commands/doseCommands';
import {
  addMedication,
  changeMedication,
  stopMedication,
} from '../../../../src/services/commands/medicationCommands';
import {
  closeReminders,
  getReminderService,
} from '../../../../src/services/reminders/reminderService';
import { buildMedicationDraft } from '../../../support/medicationDraft';
import { openReminderDiary } from '../../../support/reminderDiary';

const DRAFTS = [buildMedicationDraft(['08:00', '20:00'])];
const MORNING_ROUND = { day: '2026-03-10', time: '08:00' };

function listClockTimes(deliveries) {
  return deliveries.map(({ localTime }) => localTime.slice(11));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('preferences', () => {
  test('reminders are off until chosen', async () => {
    const { service, advanceTime } = await openReminderDiary(DRAFTS, { isEnabled: false });
    await service.refreshReminders();
    expect(advanceTime(DAY_MS)).toEqual([]);
  });

  test('turning reminders off cancels them', async () => {
    const { service, advanceTime } = await openReminderDiary(DRAFTS);
    await service.updatePreferences({ isEnabled: false });
    expect(advanceTime(DAY_MS)).toEqual([]);
  });

  test('a request holds no medication name by default', async () => {
    const { advanceTime } = await openReminderDiary(DRAFTS);
    expect(JSON.stringify(advanceTime(DAY_MS)[0])).not.toContain('Levodopa');
  });

  test('one reminder names every medication of its time, once chosen', async () => {
    const patch = buildMedicationDraft(['08:00'], { name: 'Rotigotine', form: 'patch' });
    const { service, advanceTime } = await openReminderDiary([...DRAFTS, patch]);
    await service.updatePreferences({ showsNames: true });
    expect(advanceTime(4 * HOUR_MS)).toMatchObject([
      { body: 'Levodopa, 1\u00A0tablet\nRotigotine, 1\u00A0patch' },
    ]);
  });

  test('a declined offer is not repeated after a relaunch', async () => {
    const { service, relaunchService } = await openReminderDiary(DRAFTS, { isEnabled: false });
    await service.updatePreferences({ isEnabled: false });
    const relaunched = relaunchService();
    await relaunched.offerReminders();
    expect(relaunched.store.getState().isOfferVisible).toBe(false);
  });
});

describe('watching the diary', () => {
  test('reminders follow an edit', async () => {
    const { context, service, medicationIds, advanceTime } = await openReminderDiary(DRAFTS);
    service.watchDiary();
    await jest.advanceTimersByTimeAsync(500);
    await changeMedication(context, medicationIds[0], buildMedicationDraft(['09:30']));
    await jest.advanceTimersByTimeAsync(500);
    expect(listClockTimes(advanceTime(DAY_MS))).toEqual(['09:30']);
  });

  test('a taken dose that is moved later reminds only from the next day', async () => {
    const { context, clock, service, medicationIds, advanceTime } = await openReminderDiary(DRAFTS);
    clock.setTime('2026-03-10T08:15');
    await logRound(context, MORNING_ROUND);
    await changeMedication(context, medicationIds[0], buildMedicationDraft(['08:30']));
    await service.refreshReminders();
    expect(advanceTime(DAY_MS + HOUR_MS)).toMatchObject([
      { localTime: expect.stringMatching(/03-11.08:30/) },
    ]);
  });

  test('leaving the app applies a stop without waiting for the timer', async () => {
    const { context, service, lifecycle, medicationIds, advanceTime } =
      await openReminderDiary(DRAFTS);
    service.watchDiary();
    await stopMedication(context, medicationIds[0]);
    const [emitVisibility] = lifecycle.subscribe.mock.lastCall;
    emitVisibility('background');
    await jest.advanceTimersByTimeAsync(0);
    expect(advanceTime(DAY_MS)).toEqual([]);
  });

  test('a change stored in the background applies without waiting for the timer', async () => {
    const { context, service, lifecycle, medicationIds, advanceTime } =
      await openReminderDiary(DRAFTS);
    service.watchDiary();
    lifecycle.getVisibility.mockReturnValue('background');
    await changeMedication(context, medicationIds[0], buildMedicationDraft(['09:30']));
    await jest.advanceTimersByTimeAsync(0);
    expect(listClockTimes(advanceTime(DAY_MS))).toEqual(['09:30']);
  });

  test('a logging command makes no notification call', async () => {
    const { context, service, notifications } = await openReminderDiary(DRAFTS);
    service.watchDiary();
    jest.clearAllMocks();
    await logRound(context, MORNING_ROUND);
    expect(notifications.getStatus).not.toHaveBeenCalled();
  });
});

describe('reconciling', () => {
  async function logRoundAfterReminder() {
    const diary = await openReminderDiary(DRAFTS);
    diary.advanceTime(3 * HOUR_MS);
    jest.clearAllMocks();
    await logRound(diary.context, MORNING_ROUND);
    await diary.service.refreshReminders();
    return diary;
  }

  test('a round logged after its reminder reschedules nothing', async () => {
    const { notifications } = await logRoundAfterReminder();
    expect(notifications.schedule).not.toHaveBeenCalled();
  });

  test('a round logged after its reminder leaves the notification centre', async () => {
    const { notifications } = await logRoundAfterReminder();
    expect(notifications.dismissRound.mock.calls).toEqual([['08:00']]);
  });

  test("an unlogged round stays in the notification centre 23 hours after yesterday's", async () => {
    const { context, clock, notifications, relaunchService } = await openReminderDiary(DRAFTS);
    clock.setTime('2026-03-28T08:00');
    await logRound(context, { day: '2026-03-28', time: '08:00' });
    clock.setTime('2026-03-29T08:00');
    await relaunchService().refreshReminders();
    expect(notifications.dismissRound).not.toHaveBeenCalled();
  });

  test('undoing an early log restores its reminder', async () => {
    const { context, service, advanceTime } = await openReminderDiary(DRAFTS);
    const result = await logRound(context, MORNING_ROUND);
    await service.refreshReminders();
    await result.value.undo();
    await service.refreshReminders();
    expect(listClockTimes(advanceTime(DAY_MS))).toEqual(['08:00', '20:00']);
  });

  test('reminders keep their clock times after travel', async () => {
    const { clock, service, advanceTime } = await openReminderDiary(DRAFTS);
    clock.setZone('America/New_York');
    await service.refreshReminders();
    expect(listClockTimes(advanceTime(DAY_MS))).toEqual(['08:00', '20:00']);
  });

  test('a change of the exact-alarm permission schedules every request again', async () => {
    const { service, notifications } = await openReminderDiary(DRAFTS);
    notifications.schedule.mockClear();
    notifications.getStatus.mockResolvedValue({ permission: 'granted', exactAlarms: 'denied' });
    await service.refreshReminders();
    expect(notifications.schedule).toHaveBeenCalledTimes(2);
  });

  test('a relaunch schedules every request again', async () => {
    const { notifications, relaunchService } = await openReminderDiary(DRAFTS);
    notifications.schedule.mockClear();
    await relaunchService().refreshReminders();
    expect(notifications.schedule).toHaveBeenCalledTimes(2);
  });

  test('the test reminder is not cancelled', async () => {
    const { service, advanceTime } = await openReminderDiary(DRAFTS);
    await service.sendTestReminder();
    await service.refreshReminders();
    expect(advanceTime(5000)).toMatchObject([{ title: 'Test reminder' }]);
  });
});

describe('snoozing', () => {
  async function snoozeMorningRound() {
    const diary = await openReminderDiary(DRAFTS);
    diary.advanceTime(3 * HOUR_MS);
    await diary.service.snoozeRound({ ...MORNING_ROUND, at: diary.clock.now() + 10 * MINUTE_MS });
    return diary;
  }

  test('a snooze survives a relaunch', async () => {
    const { relaunchService, advanceTime } = await snoozeMorningRound();
    await relaunchService().refreshReminders();
    expect(listClockTimes(advanceTime(HOUR_MS))).toEqual(['08:10']);
  });

  test('a second snooze replaces the first', async () => {
    const { service, clock, advanceTime } = await snoozeMorningRound();
    await service.snoozeRound({ ...MORNING_ROUND, at: clock.now() + 12 * MINUTE_MS });
    expect(listClockTimes(advanceTime(HOUR_MS))).toEqual(['08:12']);
  });

  test('a snooze is refused once reminders are off', async () => {
    const { service, clock } = await openReminderDiary(DRAFTS, { isEnabled: false });
    expect(await service.snoozeRound({ ...MORNING_ROUND, at: clock.now() + HOUR_MS })).toBe(false);
  });

  test('logging the round cancels its snooze', async () => {
    const { context, service, advanceTime } = await snoozeMorningRound();
    await logRound(context, MORNING_ROUND);
    await service.refreshReminders();
    expect(advanceTime(HOUR_MS)).toEqual([]);
  });
});

describe('failures', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  test('a failed read of the preferences keeps the pending reminders', async () => {
    const { storage, relaunchService, advanceTime } = await openReminderDiary(DRAFTS);
    jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('I/O error'));
    await relaunchService().refreshReminders();
    expect(listClockTimes(advanceTime(DAY_MS))).toEqual(['08:00', '20:00']);
  });

  test('a failed schedule call is reported', async () => {
    const { service, notifications } = await openReminderDiary(DRAFTS, { isEnabled: false });
    notifications.schedule.mockRejectedValueOnce(new Error('System error'));
    await service.updatePreferences({ isEnabled: true });
    expect(service.store.getState().hasFailed).toBe(true);
  });

  test('a failed schedule call leaves the replaced request pending', async () => {
    const { context, service, notifications } = await openReminderDiary(DRAFTS);
    notifications.schedule.mockRejectedValueOnce(new Error('System error'));
    await logRound(context, MORNING_ROUND);
    await service.refreshReminders();
    expect(await notifications.listPendingIds()).toContain('daily/08:00');
  });
});

describe('while damaged medications wait for their refill', () => {
  async function openDamagedDiary() {
    const diary = await openReminderDiary(DRAFTS);
    const { userId, sync, close } = diary.account;
    await sync.syncNow();
    await close();
    diary.storage.values.set(`diary/${userId}/records/medications`, '{');
    const { storage, clock, server } = diary;
    const account = await openHeadlessAccount({ storage, clock, remote: server.remote }, userId);
    const context = createCommandContext(account, diary.context);
    return { ...diary, context, service: getReminderService(account, diary) };
  }

  test('their reminders stay pending', async () => {
    const { service, advanceTime } = await openDamagedDiary();
    await service.refreshReminders();
    expect(listClockTimes(advanceTime(DAY_MS))).toEqual(['08:00', '20:00']);
  });

  test('reminders follow the edit of a medication added since', async () => {
    const { context, service, advanceTime } = await openDamagedDiary();
    const { value } = await addMedication(context, buildMedicationDraft(['12:00']));
    await service.refreshReminders();
    await changeMedication(context, value.id, buildMedicationDraft(['13:00']));
    await service.refreshReminders();
    expect(listClockTimes(advanceTime(DAY_MS))).toEqual(['08:00', '13:00', '20:00']);
  });

  test('turning reminders off cancels theirs', async () => {
    const { service, advanceTime } = await openDamagedDiary();
    await service.updatePreferences({ isEnabled: false });
    expect(advanceTime(DAY_MS)).toEqual([]);
  });
});

describe('signing out', () => {
  test('a reconcile in flight schedules nothing after cancelAll', async () => {
    const { account, service, notifications } = await openReminderDiary(DRAFTS);
    notifications.listPendingIds.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 100, [])),
    );
    void service.refreshReminders();
    void service.refreshReminders();
    await jest.advanceTimersByTimeAsync(0);
    void closeReminders(account).then(notifications.cancelAll);
    await jest.advanceTimersByTimeAsync(100);
    expect(await notifications.listPendingIds()).toEqual([]);
  });

  test('erasing the account removes the preferences', async () => {
    const { account, storage } = await openReminderDiary(DRAFTS);
    await account.close();
    await eraseAccountData(storage, account.userId);
    expect(await storage.listKeys()).toEqual([]);
  });
});
