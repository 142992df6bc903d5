import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/time/calendar';
import { LOCK_TIMEOUT_MINUTES } from '../../src/services/session/backgroundTimer';
import { factory } from '../support/createTestPlatform';
import { pressControl, renderApp, waitForStoredText } from '../support/renderApp';

const TYPED_ALLERGY = 'Penicillin';
const HIDDEN = { includeHiddenElements: true };
const card = factory.buildEmergencyCard();

function renderUnlockedApp(records = [card]) {
  return renderApp({ records, sessionRecord: { isQuickUnlockEnabled: true } });
}

async function renderDirtyCardForm() {
  const app = await renderUnlockedApp();
  await pressControl('Emergency card');
  await pressControl('Edit card');
  await typeText('Allergies', TYPED_ALLERGY);
  return app;
}

function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function suspendApp({ platform, controls }, minutes) {
  await act(async () => controls.setVisibility('background'));
  platform.clock.advance(minutes * MINUTE_MS);
  await act(async () => controls.setVisibility('active'));
}

function lockApp(app) {
  app.platform.deviceLock.authenticate.mockResolvedValueOnce('cancelled');
  return suspendApp(app, LOCK_TIMEOUT_MINUTES);
}

async function lockAndUnlockApp(app) {
  await lockApp(app);
  await pressControl('Unlock');
}

test('the lock does not mount a dirty form', async () => {
  await lockApp(await renderDirtyCardForm());

  expect(screen.queryByDisplayValue(TYPED_ALLERGY, HIDDEN)).toBeNull();
});

describe('a form that was dirty at the lock', () => {
  test('saves its values after two locks', async () => {
    const app = await renderDirtyCardForm();
    await lockAndUnlockApp(app);
    await lockAndUnlockApp(app);

    await pressControl('Save');

    expect(await screen.findByText(TYPED_ALLERGY)).toBeOnTheScreen();
  });

  test('shows a field error when it is refused', async () => {
    const app = await renderDirtyCardForm();
    await typeText('Year of birth', '1950');
    await lockAndUnlockApp(app);

    await pressControl('Save');

    expect(await screen.findByText(/check the marked field/)).toBeOnTheScreen();
  });

  test('is restored beneath the form that it opened', async () => {
    const app = await renderDirtyCardForm();
    await pressControl('Add an emergency contact');
    await lockAndUnlockApp(app);

    await pressControl('Back');

    expect(screen.getByLabelText('Allergies')).toHaveDisplayValue(TYPED_ALLERGY);
  });

  test('is restored beneath the card that the shortcut opens', async () => {
    const app = await renderDirtyCardForm();
    await lockApp(app);
    await act(async () => app.controls.openEmergencyShortcut());
    await pressControl('Unlock');
    expect(await screen.findByText('Speak for me')).toBeOnTheScreen();

    await pressControl('Back');

    expect(screen.getByLabelText('Allergies')).toHaveDisplayValue(TYPED_ALLERGY);
  });

  test('does not overwrite a field that was pulled while it was open', async () => {
    const app = await renderDirtyCardForm();
    const updatedAt = app.platform.clock.now();
    const record = { ...card.record, doctorName: 'Dr Okafor', updatedAt };
    app.server.seedRecords(record.userId, [{ ...card, record }]);
    await suspendApp(app, 1);
    await lockAndUnlockApp(app);

    await pressControl('Save');

    expect(await screen.findByText('Dr Okafor')).toBeOnTheScreen();
  });

  test('keeps the rows of a field array', async () => {
    const medication = factory.buildMedication({ scheduledTimes: ['08:00', '12:00'] });
    const app = await renderUnlockedApp([medication]);
    await pressControl('Health', 'tab');
    await pressControl(/^Medications/);
    await pressControl(/^Levodopa/);
    await pressControl('Amount differs by time', 'switch');
    await typeText('Amount at 12:00', '2');

    await lockAndUnlockApp(app);

    expect(screen.getByLabelText('Amount at 12:00')).toHaveDisplayValue('2');
  });

  test('keeps the default time that it showed', async () => {
    const app = await renderUnlockedApp();
    await pressControl('History', 'tab');
    await pressControl('Add entry');
    await pressControl('Off period');
    await typeText('Note (optional)', 'In the shop');
    await lockAndUnlockApp(app);

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /09:30/ })).toBeOnTheScreen();
  });

  test('does not survive an account switch', async () => {
    const app = await renderDirtyCardForm();
    const identity = { userId: 'user-2', accountId: 'PQRS', displayName: 'Sam Lee' };
    app.server.createAccount(identity);
    app.controls.setHostedIdentity(identity);
    app.platform.deviceLock.isAvailable.mockResolvedValue(false);
    await lockApp(app);

    await pressControl('Sign in again');
    await pressControl('Sign in');
    await pressControl('Switch account');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('an entry that another phone changed before the lock', () => {
  const startTime = '2026-05-04T09:00+01:00';
  const ending = { endAt: Date.parse('2026-05-04T09:45+01:00'), endOffsetMinutes: 60 };

  test.each([
    ['Off period', '09:45', factory.buildOffPeriod(startTime, null), ending],
    [
      'Levodopa',
      '2 tablets',
      factory.buildDose(factory.buildMedication(), startTime),
      { amount: 2 },
    ],
    ['Tremor', 'Severity 5', factory.buildSymptom(startTime), { severity: 5 }],
  ])('%s keeps "%s" when its note is saved', async (title, expectedText, entry, pulledFields) => {
    const app = await renderUnlockedApp([entry]);
    await pressControl(new RegExp(title));
    await typeText('Note (optional)', 'In the shop');
    const updatedAt = entry.record.updatedAt + 1;
    const record = { ...entry.record, ...pulledFields, updatedAt };
    app.server.seedRecords(record.userId, [{ ...entry, record }]);
    await suspendApp(app, 1);
    await waitForStoredText(app.platform, `"updatedAt":${updatedAt}`);
    await lockAndUnlockApp(app);

    await pressControl('Save');

    const row = await screen.findByRole('button', { name: /In the shop/ });
    expect(row).toHaveTextContent(expectedText, { exact: false });
  });
});

describe('unlock opens Home', () => {
  test('after the changes to a form were reverted', async () => {
    const app = await renderDirtyCardForm();
    await typeText('Allergies', '');

    await lockAndUnlockApp(app);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('after a restored form was discarded', async () => {
    const app = await renderDirtyCardForm();
    await lockAndUnlockApp(app);
    await pressControl('Back');
    await pressControl('Discard');

    await lockAndUnlockApp(app);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
