import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/time/calendar';
import { LOCK_TIMEOUT_MINUTES } from '../../src/services/session/backgroundTimer';
import {
  createRejectingMock,
  FIRST_PHRASE,
  openCard,
  openSpeakScreen,
  records,
} from '../support/emergencyCard';
import { pressControl, renderApp } from '../support/renderApp';

function failMonthReads(storage) {
  const { getMany } = storage;
  storage.getMany = async (keys) => {
    if (keys.some((key) => key.endsWith('2026-05'))) throw new Error('Month read failed');
    return getMany(keys);
  };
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
