import './nativeModules';

import { AndroidImportance } from 'expo-notifications';

import { createNotifications } from '../../../src/adapters/device/notifications/notifications';
import { describeOnAndroid, describeOnIos, flushPromises, isIos, native } from './adapterSupport';

const DELIVERED_AT = Date.parse('2026-05-04T08:00:00.250Z');
const FUTURE_INSTANT = Date.parse('2099-05-04T08:30:00Z');
const DEFAULT_ACTION_ID = 'expo.modules.notifications.actions.DEFAULT';
const { getPermissionsAsync, requestPermissionsAsync } = native.notificationPermissions;
const { scheduleNotificationAsync } = native.notificationScheduler;
const { dismissNotificationAsync } = native.notificationPresenter;

function buildRequest(fields = {}) {
  const trigger = { type: 'daily', time: '08:30' };
  return { id: 'round', title: 'Daytide', body: '08:30', roundTime: '08:30', trigger, ...fields };
}

/** Builds a notification as each platform's native serialiser does. */
function buildNotification({
  id = 'round',
  data = { roundTime: '08:00' },
  at = DELIVERED_AT,
} = {}) {
  const content = isIos ? { data } : { dataString: JSON.stringify(data) };
  return { date: isIos ? at / 1000 : at, request: { identifier: id, content } };
}

function buildResponse(actionIdentifier = 'taken', notification = buildNotification()) {
  return { actionIdentifier, notification };
}

function emitResponse(response = buildResponse()) {
  native.notificationEmitter.emit('onDidReceiveNotificationResponse', response);
}

function recordResponses(notifications = createNotifications()) {
  const responses = [];
  notifications.subscribeToResponses((response) => responses.push(response));
  return responses;
}

describe('status', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('reads %j as %s', async (nativeStatus, expected) => {
    getPermissionsAsync.mockResolvedValue(nativeStatus);

    expect((await createNotifications().getStatus()).permission).toBe(expected);
  });

  test('reports a refused permission request', async () => {
    getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

    expect((await createNotifications().requestPermission()).permission).toBe('denied');
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  describeOnIos('on iOS', () => {
    test('exact alarms are not applicable', async () => {
      expect((await createNotifications().getStatus()).exactAlarms).toBe('not-applicable');
    });
  });

  describeOnAndroid('on Android', () => {
    test('a blocked channel counts as denied', async () => {
      native.notificationChannels.getNotificationChannelAsync.mockResolvedValue({
        importance: AndroidImportance.NONE,
      });

      expect((await createNotifications().getStatus()).permission).toBe('denied');
    });

    test.each([
      [true, 'granted'],
      [false, 'denied'],
    ])('reads canScheduleExactAlarms %s as %s', async (canSchedule, expected) => {
      native.permissions.canScheduleExactAlarms.mockResolvedValue(canSchedule);

      expect((await createNotifications().getStatus()).exactAlarms).toBe(expected);
    });

    test('opens the exact-alarm settings', async () => {
      await createNotifications().openExactAlarmSettings();

      expect(native.permissions.openSettings).toHaveBeenCalledWith('alarms');
    });
  });
});

describe('schedule', () => {
  const channelId = 'dose_reminders';
  const dateTrigger = { type: 'date', timestamp: FUTURE_INSTANT, channelId };
  const calendarTrigger = {
    type: 'calendar',
    year: 2099,
    month: 5,
    day: 4,
    hour: 8,
    minute: 30,
    repeats: false,
  };

  test.each([
    [
      { type: 'daily', time: '08:30' },
      { type: 'daily', hour: 8, minute: 30, channelId },
    ],
    [
      { type: 'weekly', weekday: 1, time: '23:05' },
      { type: 'weekly', weekday: 1, hour: 23, minute: 5, channelId },
    ],
    [{ type: 'instant', at: FUTURE_INSTANT }, dateTrigger],
    [
      { type: 'calendar', day: '2099-05-04', time: '08:30', at: FUTURE_INSTANT },
      isIos ? calendarTrigger : dateTrigger,
    ],
  ])('converts the trigger %j', async (trigger, expected) => {
    await createNotifications().schedule(buildRequest({ trigger }));

    expect(scheduleNotificationAsync).toHaveBeenCalledWith('round', expect.anything(), expected);
  });

  test('gives a round Taken and Snooze actions that open the app', async () => {
    await createNotifications().schedule(buildRequest());

    const [categoryId, actions] =
      native.notificationCategories.setNotificationCategoryAsync.mock.calls[0];
    expect(scheduleNotificationAsync.mock.calls[0][1].categoryIdentifier).toBe(categoryId);
    expect(actions).toMatchObject([
      { buttonTitle: 'Taken', options: { opensAppToForeground: true } },
      { buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
    ]);
  });

  test('gives no actions to a request without a round', async () => {
    await createNotifications().schedule(buildRequest({ roundTime: null }));

    expect(scheduleNotificationAsync.mock.calls[0][1]).not.toHaveProperty('categoryIdentifier');
  });

  test('ignores a one-off request whose time has passed', async () => {
    const trigger = { type: 'instant', at: Date.now() };
    await createNotifications().schedule(buildRequest({ trigger }));

    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('rejects when the system refuses the request', async () => {
    scheduleNotificationAsync.mockRejectedValue(new Error('refused'));

    await expect(createNotifications().schedule(buildRequest())).rejects.toThrow('refused');
  });

  describeOnAndroid('on Android', () => {
    test('creates a high-importance channel', async () => {
      await createNotifications().schedule(buildRequest());

      expect(native.notificationChannels.setNotificationChannelAsync).toHaveBeenCalledWith(
        channelId,
        expect.objectContaining({ importance: AndroidImportance.HIGH }),
      );
    });
  });
});

describe('delivered notifications', () => {
  test('a reminder is presented while the app is open', async () => {
    createNotifications();
    native.notificationHandler.emit('onHandleNotification', {
      id: 'round',
      notification: buildNotification(),
    });
    await flushPromises();

    expect(native.notificationHandler.handleNotificationAsync).toHaveBeenCalledWith(
      'round',
      expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true }),
    );
  });

  test('dismissRound leaves other rounds', async () => {
    native.notificationPresenter.getPresentedNotificationsAsync.mockResolvedValue([
      buildNotification({ id: 'morning' }),
      buildNotification({ id: 'noon', data: { roundTime: '12:00' } }),
    ]);
    await createNotifications().dismissRound('12:00');

    expect(dismissNotificationAsync.mock.calls).toEqual([['noon']]);
  });
});

describe('responses', () => {
  test.each([
    ['taken', 'taken'],
    ['snooze', 'snooze'],
    [DEFAULT_ACTION_ID, 'open'],
  ])('delivers %s as %s, with the time in milliseconds', (actionId, action) => {
    const responses = recordResponses();
    emitResponse(buildResponse(actionId));

    expect(responses).toEqual([{ action, roundTime: '08:00', deliveredAt: DELIVERED_AT }]);
  });

  test('delivers the launch response to the first subscriber only', () => {
    native.notificationEmitter.getLastNotificationResponse.mockReturnValue(buildResponse());
    const notifications = createNotifications();

    expect(recordResponses(notifications)).toHaveLength(1);
    expect(recordResponses(notifications)).toHaveLength(0);
  });

  test('delivers the launch response once when it also arrives as an event', () => {
    native.notificationEmitter.getLastNotificationResponse.mockReturnValue(buildResponse());
    const responses = recordResponses();
    emitResponse();

    expect(responses).toHaveLength(1);
  });

  test('delivers a response to the same daily reminder on the next day', () => {
    const responses = recordResponses();
    emitResponse();
    emitResponse(buildResponse('taken', buildNotification({ at: DELIVERED_AT + 86_400_000 })));

    expect(responses).toHaveLength(2);
  });

  test('ignores a notification without a round', () => {
    const responses = recordResponses();
    emitResponse(buildResponse(DEFAULT_ACTION_ID, buildNotification({ data: {} })));

    expect(responses).toEqual([]);
  });

  test('dismisses the notification whose action was pressed', () => {
    createNotifications();
    emitResponse();

    expect(dismissNotificationAsync).toHaveBeenCalledWith('round');
  });

  test('cancelAll discards an undelivered response', async () => {
    const notifications = createNotifications();
    emitResponse();
    await notifications.cancelAll();

    expect(recordResponses(notifications)).toEqual([]);
  });
});
