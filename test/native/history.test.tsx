import { act, fireEvent, screen } from '@testing-library/react-native';

import { factory } from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

const levodopa = factory.buildMedication({
  scheduledTimes: ['08:00', '10:00'],
  scheduledAmounts: [1.5, 0.5],
});

async function openHistory(records = []) {
  const app = await renderApp({ records });
  await pressControl('History', 'tab');
  return app;
}

async function openNewEntry(kind, records) {
  const app = await openHistory(records);
  await pressControl('Add entry');
  await pressControl(kind);
  return app;
}

test('an empty History offers to add a past entry', async () => {
  await openHistory();
  expect(await screen.findByText('No records to show')).toBeOnTheScreen();
});

test('History reaches a record across years with no records', async () => {
  await openHistory([factory.buildSymptom('2021-02-03T09:00Z', { type: 'pain' })]);
  expect(await screen.findByText('Wed 3 Feb 2021')).toBeOnTheScreen();
});

test('Go to date refuses a future day', async () => {
  await openHistory();
  await pressControl('Go to date');
  await pressControl('Date: 1 day later');
  expect(screen.getByRole('button', { name: 'That day is in the future' })).toBeDisabled();
});

test('a past dose starts with the amount scheduled for its time', async () => {
  await openNewEntry('Dose', [levodopa]);
  await pressControl('Time: 1 hour earlier');
  await pressControl('Time: 1 hour earlier');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.5');
});

test('a past dose near another is saved after the duplicate question', async () => {
  await openNewEntry('Dose', [levodopa, factory.buildDose(levodopa, '2026-05-04T09:55+01:00')]);
  await pressControl('Save');
  expect(await screen.findByText('Already logged at 09:55 — log again?')).toBeOnTheScreen();
  await pressControl('Log again');
  expect(await screen.findByText('Dose saved')).toBeOnTheScreen();
});

test('Undo removes an entry that a form added', async () => {
  await openNewEntry('Off period');
  await pressControl('Save');
  await pressControl('Undo');
  await screen.findByText('Undone');
  expect(await screen.findByText('No records to show')).toBeOnTheScreen();
});

test('a failed save says so and keeps the typed note', async () => {
  const { platform } = await openNewEntry('Off period');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'In the shop');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(platform.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await pressControl('Save');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('In the shop');
});

test('Back asks before discarding a typed note', async () => {
  await openNewEntry('Symptom');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Left hand');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Left hand');
});

test('a "No off time" entry can be deleted', async () => {
  await openHistory([factory.buildNoOffDay('2026-05-02T21:00+01:00')]);
  await pressControl('No off time');
  await pressControl('Delete');
  await pressControl('Yes, delete');
  expect(await screen.findByText('No records to show')).toBeOnTheScreen();
});

test.each(['2026-05-04', '2026-05-31'])(
  'a first symptom added offline on %s appears in the Symptoms list',
  async (today) => {
    const { controls } = await renderApp({ now: `${today}T10:00` });
    await act(async () => controls.setConnected(false));
    await pressControl('Health', 'tab');
    await pressControl(/^Symptoms/);
    await screen.findByText('No symptoms logged yet');
    await pressControl('Add a symptom');
    await pressControl('Freezing');
    await pressControl('4 – Severe');
    expect(await screen.findByText('Severity 4 of 5')).toBeOnTheScreen();
  },
);
