import { getTodayOffStatus } from '../../domain/off/dayStatus';
import { createFailure, createSuccess, type Result } from '../../domain/refusal';
import { getEpochDay } from '../../domain/time/calendar';
import { defineCommand } from './command';
import { createEventFields, loadEventsAround } from './eventRecords';
import { saveNewEvents, type LogReceipt } from './logReceipt';

/** Records that today has had no off time, which makes it a logged day. */
export const logNoOffDay = defineCommand(async (context): Promise<Result<LogReceipt>> => {
  const now = context.clock.now();
  const record = { ...createEventFields(context, now), at: now };
  const events = await loadEventsAround(context, now);
  const { openOffPeriods } = context.repository.store.getState();

  switch (getTodayOffStatus(events, openOffPeriods, getEpochDay(now, record.offsetMinutes))) {
    case 'has-off-time':
      return createFailure({ code: 'overlap', message: 'Today already has an off period.' });
    case 'no-off-time':
      return createSuccess({ message: 'Today is already logged as having no off time' });
    case 'not-stated':
      return saveNewEvents(context, [{ entity: 'noOffDays', record }], 'Logged: no off time today');
  }
});
