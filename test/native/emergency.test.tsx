import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/time/calendar';
import { eraseAccountData } from '../../src/services/account';
import { LOCK_TIMEOUT_MINUTES } from '../../src/services/session/backgroundTimer';
import { factory, TEST_USER_ID } from '../support/createTestPlatform';
import { pressControl, renderApp, waitForStoredText } from '../support/renderApp';

const FIRST_PHRASE = "I have Parkinson's. I am not drunk. Please give me time.";

const card = factory.buildEmergencyCard({
  allergies: 'Penicillin',
  emergencyNumber: '999',
  hospitalPhone: '+442079460500',
});
const levodopa = factory.buildMedication({ scheduledTimes: ['06:00', '09:00'] });
const records = [
  card,
  levodopa,
  factory.buildMedication({ name: 'Amantadine', endDate: '2026-03-01' }),
  factory.buildDose(levodopa, '2026-05-04T09:10+01:00'),
  factory.buildContact({ name: 'Tom', phone: '+442079460456' }),
  factory.buildContact({ name: 'Helen', isEmergency: true, order: 1 }),
  factory.buildContact({ name: 'Ann', phone: '+442079460789', isEmergency: true, order: 2 }),
];

const createRejectingMock = () => jest.fn().mockRejectedValue(new Error('Native module failed'));

async function openCard(options = {}) {
  const device = await renderApp({ records, ...options });
  await pressControl('Emergency card');
  return device;
}

async function openSpeakScreen(options = {}) {
  const device = await openCard(options);
  await pressControl('Speak for me');
  return device;
}

function openCardBeforeRestore() {
  return openCard({
    async beforeLaunch({ platform, server }) {
      await eraseAccountData(platform.storage, TEST_USER_ID);
      server.setReachable(false);
    },
  });
}

function failMonthReads(storage) {
  const { getMany } = storage;
  storage.getMany = async (keys) => {
    if (keys.some((key) => key.endsWith('2026-05'))) throw new Error('Month read failed');
    return getMany(keys);
  };
}

async function reconnectNetwork(controls) {
  await act(async () => {
    controls.setConnected(false);
    controls.setConnected(true);
  });
}

describe('emergency card', () => {
  test('a card that was never saved gives the account name and the diagnosis', async () => {
    await openCard({ records: [] });
    expect(screen.getByText('My name is Alex Morgan')).toBeOnTheScreen();
    expect(screen.getByText("I have Parkinson's disease")).toBeOnTheScreen();
  });

  test('empty allergies read "Not entered"', async () => {
    await openCard({ records: [] });
    expect(screen.getByTestId('card-entry-Allergies')).toHaveTextContent('AllergiesNot entered');
  });

  test('stopped medications and ordinary contacts are omitted', async () => {
    await openCard();
    expect(screen.getByText('1 tablet at 06:00, 09:00')).toBeOnTheScreen();
    expect(screen.queryByText(/Amantadine|Tom/)).toBeNull();
  });

  test('the last logged dose shows its elapsed time', async () => {
    await openCard();
    expect(screen.getByText('09:10 (50 min ago)')).toBeOnTheScreen();
  });

  test('the card opens after the sign-in has expired', async () => {
    await openCard({ beforeLaunch: ({ controls }) => controls.setTokenUserId(null) });
    expect(screen.getByText('Penicillin')).toBeOnTheScreen();
  });

  test('a failed dose read leaves the rest of the card readable', async () => {
    await openCard({ beforeLaunch: ({ platform }) => failMonthReads(platform.storage) });
    expect(await screen.findByText('The last logged dose could not be read.')).toBeOnTheScreen();
    expect(screen.getByText('Penicillin')).toBeOnTheScreen();
  });

  test.each([
    [/^Call 999/, '999'],
    [/^Call the hospital/, '+442079460500'],
    [/^Call Ann/, '+442079460789'],
  ])('the button %s dials %s', async (name, expectedPhone) => {
    const { platform } = await openCard();
    await pressControl(name);
    expect(platform.telephony.startCall).toHaveBeenCalledWith(expectedPhone);
  });

  test.each([
    ['unavailable', async () => 'unavailable'],
    ['throwing', createRejectingMock()],
  ])('a dialler that is %s shows the number', async (_outcome, startCall) => {
    await openCard({ platform: { telephony: { startCall } } });
    await pressControl(/^Call 999/);
    expect(screen.getByText(/The number is 999/)).toBeOnTheScreen();
  });
});

describe('diary toasts', () => {
  test('opening the card dismisses a toast with Undo', async () => {
    await renderApp({ records });
    await pressControl('Off started');
    await screen.findByRole('button', { name: 'Undo' });
    await pressControl('Emergency card');
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('a dose logged from a reminder is confirmed over the card without Undo', async () => {
    const { controls, platform } = await openCard({ now: '2026-05-05T06:02' });
    const response = { action: 'taken', roundTime: '06:00', deliveredAt: platform.clock.now() };
    await act(async () => controls.respondToReminder(response));
    expect(await screen.findByText('Levodopa logged at 06:02')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('card form', () => {
  test('a save keeps a field that another device changed while the form was open', async () => {
    const { server, controls, platform } = await openCard();
    await pressControl('Edit card');
    fireEvent.changeText(screen.getByLabelText('Blood type'), 'O+');
    const remoteFields = { ...card.record, allergies: 'Latex', updatedAt: platform.clock.now() };
    server.seedRecords(TEST_USER_ID, [factory.buildEmergencyCard(remoteFields)]);
    await reconnectNetwork(controls);
    await waitForStoredText(platform, 'Latex');

    await pressControl('Save');

    expect(await screen.findByText('O+')).toBeOnTheScreen();
    expect(screen.getByText('Latex')).toBeOnTheScreen();
  });

  test('a date of birth from the platform picker is saved', async () => {
    const { platform } = await openCard();
    await pressControl('Edit card');
    await pressControl('Date of birth: Use the calendar');
    fireEvent(screen.UNSAFE_getByType(platform.picker.Component), 'change', '1950-03-07');
    await pressControl('Done');
    await pressControl('Save');
    expect(await screen.findByTestId('card-entry-Date of birth')).toHaveTextContent(/7 March 1950/);
  });

  test('an incomplete date of birth is refused beside its field', async () => {
    await openCard();
    await pressControl('Edit card');
    fireEvent.changeText(screen.getByLabelText('Year of birth'), '1950');
    await pressControl('Save');
    expect(await screen.findByText('Enter the day, the month and the year.')).toBeOnTheScreen();
  });
});

describe('before the restore', () => {
  test('the card does not claim that allergies were not entered', async () => {
    await openCardBeforeRestore();
    expect(screen.getByTestId('card-entry-Allergies')).toHaveTextContent(/Not on this phone yet/);
  });

  test('the waiting form links to the cause of the delay', async () => {
    await openCardBeforeRestore();
    await pressControl('Edit card');
    await pressControl('Open Backup');
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('the form waits, then opens with the restored card', async () => {
    const { controls } = await openCardBeforeRestore();
    await pressControl('Edit card');
    expect(screen.queryByLabelText('Allergies')).toBeNull();
    await reconnectNetwork(controls);
    expect(await screen.findByLabelText('Allergies')).toHaveDisplayValue('Penicillin');
  });
});

describe('wallet card', () => {
  test('printing passes the card to the printer', async () => {
    const { platform } = await openCard();
    await pressControl('Print wallet card');
    expect(platform.documents.printHtml).toHaveBeenCalledWith(
      expect.stringContaining('Penicillin'),
    );
  });

  test('a cancelled print shows no message', async () => {
    await openCard({ platform: { documents: { printHtml: async () => 'cancelled' } } });
    await pressControl('Print wallet card');
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test.each([
    ['Print wallet card', { printHtml: createRejectingMock() }, /could not be prepared/],
    ['Share as PDF', { sharePdf: createRejectingMock() }, /could not be prepared/],
    ['Share as PDF', { sharePdf: async () => 'unavailable' }, /Sharing is not available/],
  ])('%s reports failure %#', async (name, documents, expectedText) => {
    await openCard({ platform: { documents } });
    await pressControl(name);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Speak for me', () => {
  test('a tap reads the phrase aloud', async () => {
    const { platform } = await openSpeakScreen();
    await pressControl(/I am not drunk/);
    expect(platform.speech.speak).toHaveBeenCalledWith(FIRST_PHRASE);
  });

  test('an interrupted phrase leaves its successor marked as speaking', async () => {
    let finishUtterance = () => undefined;
    function startUtterance() {
      finishUtterance();
      return new Promise((resolve) => (finishUtterance = resolve));
    }
    await openSpeakScreen({ platform: { speech: { speak: startUtterance } } });
    await pressControl(/I am not drunk/);
    await pressControl(/sit down/);
    expect(screen.getByRole('button', { name: /sit down/ })).toHaveTextContent(/Speaking/);
  });

  test('a speech failure suggests showing the words', async () => {
    await openSpeakScreen({ platform: { speech: { speak: createRejectingMock() } } });
    await pressControl(/I am not drunk/);
    expect(screen.getByText(/show the words instead/)).toBeOnTheScreen();
  });

  test('leaving stops the speech', async () => {
    const { platform } = await openSpeakScreen();
    await pressControl('Back');
    expect(platform.speech.stop).toHaveBeenCalled();
  });

  test('the display stays on until the screen closes', async () => {
    const { platform } = await openSpeakScreen();
    const releaseScreen = platform.system.keepScreenAwake.mock.results.at(-1).value;
    expect(releaseScreen).not.toHaveBeenCalled();
    await pressControl('Back');
    expect(releaseScreen).toHaveBeenCalled();
  });

  test('Call dials the first emergency contact', async () => {
    const { platform } = await openSpeakScreen();
    await pressControl('Call Helen');
    expect(platform.telephony.startCall).toHaveBeenCalledWith('+442079460123');
  });

  test('Text addresses the first emergency contact', async () => {
    const { platform } = await openSpeakScreen();
    await pressControl('Text Helen');
    expect(platform.telephony.composeSms).toHaveBeenCalledWith(
      '+442079460123',
      expect.stringContaining('I need help'),
    );
  });

  test('an edited phrase replaces the default', async () => {
    await openSpeakScreen();
    await pressControl('Edit phrases');
    fireEvent.changeText(screen.getByLabelText('Phrase 1'), 'パーキンソン病です。');
    await pressControl('Save');
    expect(await screen.findByText('パーキンソン病です。')).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_PHRASE)).toBeNull();
  });
});

describe('on the lock screen', () => {
  const lockedOptions = {
    sessionRecord: { isQuickUnlockEnabled: true, isLockScreenCardEnabled: true },
    platform: { deviceLock: { authenticate: async () => 'cancelled' } },
  };

  test('the card is read-only', async () => {
    await openCard(lockedOptions);
    expect(await screen.findByText('Penicillin')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Print|Share/ })).toBeNull();
  });

  test('a toast left by the diary is not shown', async () => {
    const { controls, platform } = await renderApp({ sessionRecord: lockedOptions.sessionRecord });
    await pressControl('Off started');
    await screen.findByRole('button', { name: 'Undo' });
    await act(async () => controls.setVisibility('background'));
    platform.clock.advance(LOCK_TIMEOUT_MINUTES * MINUTE_MS);
    await act(async () => controls.openEmergencyShortcut());
    expect(screen.getByText("I have Parkinson's disease")).toBeOnTheScreen();
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('Speak for me is read-only', async () => {
    await openSpeakScreen(lockedOptions);
    expect(screen.getByText(FIRST_PHRASE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit/ })).toBeNull();
  });
});
