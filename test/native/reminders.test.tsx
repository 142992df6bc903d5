import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveReminderPreferences } from '../../src/services/reminders/reminderPreferences';
import { factory, TEST_USER_ID } from '../support/createTestPlatform';
import { pressControl, renderApp, renderMedications } from '../support/renderApp';

const levodopa = factory.buildMedication({ scheduledTimes: ['08:00', '12:00'] });

describe('the reminder offer on a new phone', () => {
  const OFFER_TITLE = 'Reminders are off on this phone';

  async function signInOnNewPhone(medication = levodopa) {
    const app = await renderApp({
      signedIn: false,
      beforeLaunch: ({ server }) => server.seedRecords(TEST_USER_ID, [medication]),
    });
    await pressControl('Sign in');
    await pressControl('Not now');
    return app;
  }

  /** The service reads its stored values on the next lifecycle event. */
  async function loadReminderState({ controls }) {
    await act(async () => controls.setVisibility('active'));
  }

  test('schedules the restored times when accepted', async () => {
    const { platform } = await signInOnNewPhone();
    await pressControl('Turn them on');
    expect(platform.notifications.schedule).toHaveBeenCalledWith(
      expect.objectContaining({ roundTime: '08:00' }),
    );
  });

  test('outlasts a relaunch while unanswered', async () => {
    const app = await signInOnNewPhone();
    await app.relaunchApp();
    await loadReminderState(app);
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('does not return once declined', async () => {
    const app = await signInOnNewPhone();
    await pressControl('Keep them off');
    await app.relaunchApp();
    await loadReminderState(app);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('is absent when no medication has times', async () => {
    await loadReminderState(await signInOnNewPhone(factory.buildMedication()));
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('the Reminders screen', () => {
  async function enableReminders(permission: string, exactAlarms: string) {
    const getStatus = jest.fn().mockResolvedValue({ permission, exactAlarms });
    const app = await renderMedications({
      records: [levodopa],
      platform: { notifications: { getStatus } },
    });
    await pressControl(/^Reminders/);
    await pressControl(/^Dose reminders/, 'switch');
    return app.platform;
  }

  test('links to the app settings when permission is denied', async () => {
    const { system } = await enableReminders('denied', 'granted');
    await pressControl('Open phone settings');
    expect(system.openAppSettings).toHaveBeenCalled();
  });

  test('links to the exact-alarm setting when it is denied', async () => {
    const { notifications } = await enableReminders('granted', 'denied');
    await pressControl('Allow exact times');
    expect(notifications.openExactAlarmSettings).toHaveBeenCalled();
  });

  test('schedules a test reminder without actions', async () => {
    const { notifications } = await enableReminders('granted', 'granted');
    await pressControl('Send a test reminder');
    expect(notifications.schedule).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Test reminder', roundTime: null }),
    );
  });
});

describe('a response to the 08:00 reminder', () => {
  const deliveredAt = Date.parse('2026-05-04T08:00+01:00');
  const takenResponse = { action: 'taken', roundTime: '08:00', deliveredAt } as const;

  function launchByTaken(now: string, responseCount = 1) {
    return renderApp({
      now,
      records: [levodopa],
      beforeLaunch: ({ controls }) =>
        Array(responseCount).fill(takenResponse).forEach(controls.respondToReminder),
    });
  }

  test('Taken delivered twice logs the round once', async () => {
    const { platform } = await launchByTaken('2026-05-04T08:02', 2);
    await screen.findByRole('button', { name: 'Undo' });
    expect(platform.feedback.announce.mock.calls).toEqual([['Levodopa logged at 08:02']]);
  });

  test('Taken hours later logs the time that the user chooses', async () => {
    await launchByTaken('2026-05-04T11:45');
    await pressControl('At 08:00');
    expect(await screen.findByText('Levodopa logged at 08:00')).toBeOnTheScreen();
  });

  test('Taken a day later is refused', async () => {
    await launchByTaken('2026-05-05T08:02');
    expect(await screen.findByText(/out of date/)).toBeOnTheScreen();
  });

  test.each([
    ['19:45', /Snoozed until 19:55/],
    ['19:55', /could not be snoozed/],
  ])("Snooze at %s never repeats as the next day's reminder", async (time, expectedText) => {
    await renderApp({
      now: `2026-05-04T${time}`,
      records: [levodopa],
      async beforeLaunch({ platform, controls }) {
        const preferences = { isEnabled: true, showsNames: false, hasChosen: true };
        await saveReminderPreferences(platform.storage, TEST_USER_ID, preferences);
        controls.respondToReminder({ ...takenResponse, action: 'snooze' });
      },
    });
    expect(await screen.findByTestId('toast')).toHaveTextContent(expectedText);
  });

  test('a question left open for a day logs nothing', async () => {
    const { platform } = await launchByTaken('2026-05-04T11:45');
    await screen.findByText('When did you take it?');
    platform.clock.setTime('2026-05-05T08:02');

    await pressControl('Just now');

    expect(await screen.findByTestId('toast')).toHaveTextContent(/out of date/);
  });

  test('"Open it" on a refused Taken shows the logged dose, not an open form’s draft', async () => {
    const noonFields = { scheduledDay: '2026-05-04', scheduledTime: '12:00', note: 'Early' };
    const { controls } = await renderApp({
      now: '2026-05-04T08:10',
      records: [levodopa, factory.buildDose(levodopa, '2026-05-04T08:05+01:00', noonFields)],
    });
    await pressControl('History', 'tab');
    await pressControl('Add entry');
    await pressControl('Dose');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Typed'));
    await act(async () => controls.respondToReminder(takenResponse));

    await pressControl('Open it');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Early');
  });

  test('Taken that arrives just before the app locks is handled after the unlock', async () => {
    const { platform, controls } = await renderApp({
      now: '2026-05-04T07:00',
      records: [levodopa],
      sessionRecord: { isQuickUnlockEnabled: true },
    });
    await screen.findByRole('tab', { name: 'Home' });
    await act(async () => controls.setVisibility('background'));
    platform.clock.setTime('2026-05-04T10:00');

    await act(async () => controls.respondToReminder(takenResponse));
    await act(async () => controls.setVisibility('active'));

    expect(await screen.findByText('When did you take it?')).toBeOnTheScreen();
  });

  test('the question about a late Taken does not cover the emergency card', async () => {
    const { controls } = await launchByTaken('2026-05-04T11:45');
    await screen.findByText('When did you take it?');
    await act(async () => controls.openEmergencyShortcut());
    expect(screen.queryAllByText('When did you take it?').length).toBe(0);
  });

  test('a tap on the reminder opens Home', async () => {
    const { controls } = await renderMedications({ records: [levodopa] });
    await act(async () => controls.respondToReminder({ ...takenResponse, action: 'open' }));
    expect(await screen.findByRole('button', { name: /^Took dose/ })).toBeOnTheScreen();
  });
});
