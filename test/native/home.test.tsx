import { act, screen } from '@testing-library/react-native';

import { factory, TEST_USER_ID } from '../support/createTestPlatform';
import { buildFourMedications } from '../support/fourMedications';
import { pressControl, renderApp } from '../support/renderApp';

const medications = buildFourMedications(factory);
const [levodopa] = medications;

function renderHome(time, records = []) {
  return renderApp({
    now: `2026-05-20T${time}`,
    zone: 'UTC',
    records: [...medications, ...records],
  });
}

function expectTimelineRow(...texts) {
  expect(screen.getByTestId('today')).toHaveTextContent(texts.join(''), { exact: false });
}

describe('off periods', () => {
  test('a start is confirmed by haptics and an announcement', async () => {
    const { platform } = await renderHome('10:00');
    await pressControl('Off started');
    expect(platform.feedback.vibrate).toHaveBeenCalledWith('success');
    expect(platform.feedback.announce).toHaveBeenCalledWith('Off period started at 10:00');
  });

  test('an earlier start counts in the total', async () => {
    await renderHome('10:00');
    await pressControl('Off started');
    await pressControl('Began 30 min ago');
    await pressControl('Off ended');
    expect(screen.getByTestId('today-off-total')).toHaveTextContent('0:30');
  });

  test('ending within a minute asks first', async () => {
    await renderHome('10:00:40', [factory.buildOffPeriod('2026-05-20T10:00Z', null)]);
    await pressControl('Off ended');
    await pressControl('Keep it running');
    expectTimelineRow('Off period', 'Ongoing');
  });

  test('ending after a night asks for the real end', async () => {
    await renderHome('07:00', [factory.buildOffPeriod('2026-05-19T23:30Z', null)]);
    await pressControl('Off ended');
    await pressControl('After 1 h');
    expect(screen.getByTestId('today-off-total')).toHaveTextContent('0:30');
  });

  test('a forgotten period can be discarded', async () => {
    await renderHome('10:00', [factory.buildOffPeriod('2026-02-10T09:00Z', null)]);
    await pressControl('Discard');
    await pressControl('Discard it');
    expect(screen.getByRole('button', { name: 'Off started' })).toBeOnTheScreen();
  });

  test('a start after the clock explains why it cannot end', async () => {
    await renderHome('10:00', [factory.buildOffPeriod('2026-05-20T11:00Z', null)]);
    await pressControl('Off ended');
    expect(screen.getByText(/starts at 11:00, which is later/)).toBeOnTheScreen();
  });

  test('a failed save is reported and starts nothing', async () => {
    const { platform } = await renderHome('10:00');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(platform.storage, 'setMany').mockRejectedValue(new Error('Disk is full'));
    await pressControl('Off started');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Off ended' })).toBeNull();
  });

  test('"No off time today" appears in the timeline', async () => {
    await renderHome('22:00');
    await pressControl('No off time today');
    expectTimelineRow('No off time');
  });
});

describe('the dose sheet', () => {
  test('logs a whole round at another time', async () => {
    await renderHome('08:10');
    await pressControl('Took dose');
    await pressControl('Other time');
    await pressControl('2 h ago');
    await pressControl('Log all 4 as taken');
    expect(screen.getByText('4 medications logged at 06:10')).toBeOnTheScreen();
  });

  test('keeps a medication in a back-dated round after its next dose was logged', async () => {
    await renderHome('09:10', [factory.buildDose(levodopa, '2026-05-20T09:00Z')]);
    await pressControl('Took dose');
    await pressControl('Other time');
    await pressControl('2 h ago');
    expect(screen.getByRole('button', { name: 'Log all 4 as taken' })).toBeOnTheScreen();
  });

  test('refuses a future time', async () => {
    await renderHome('08:10');
    await pressControl('Took dose');
    await pressControl('Other time');
    await pressControl('Exact time: 1 hour later');
    await pressControl('Continue with 09:10');
    expect(screen.getByText(/That time is in the future/)).toBeOnTheScreen();
  });

  test('keeps the chosen time after a failed save', async () => {
    const { platform } = await renderHome('09:30');
    await pressControl('Took dose');
    await pressControl('Other time');
    await pressControl('30 min ago');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(platform.storage, 'setMany').mockRejectedValueOnce(new Error('Disk is full'));
    await pressControl(/^Log Levodopa/);
    await pressControl('Try again');
    expectTimelineRow('09:00', 'Levodopa 100 mg');
  });

  test('keeps the chosen time when the month ends', async () => {
    const { platform, controls } = await renderApp({
      now: '2026-05-31T23:59',
      records: medications,
    });
    await pressControl('Took dose');
    await pressControl('Other time');
    await pressControl('2 h ago');

    platform.clock.setTime('2026-06-01T00:00');
    await act(async () => controls.setVisibility('active'));

    expect(screen.getByText('Taken at 21:59 yesterday')).toBeOnTheScreen();
  });

  test('logs another amount', async () => {
    await renderHome('09:00');
    await pressControl('Took dose');
    await pressControl(/^More for Levodopa/);
    await pressControl('Smaller amount');
    await pressControl('Log ¾ tablet');
    expectTimelineRow('09:00', 'Levodopa 100 mg', '¾ tablet');
  });

  test('marks an earlier dose as skipped', async () => {
    await renderHome('11:00');
    await pressControl('Took dose');
    await pressControl(/^More for Levodopa/);
    await pressControl('Skipped 09:00');
    expectTimelineRow('09:00', 'Levodopa 100 mg', 'Skipped');
  });

  test('shows when a medication was last logged', async () => {
    await renderHome('05:00', [factory.buildDose(levodopa, '2026-05-19T21:04Z')]);
    await pressControl('Took dose');
    expect(screen.getByText('Last logged 21:04 yesterday')).toBeOnTheScreen();
  });

  test('logs a duplicate only after the question', async () => {
    await renderHome('09:08', [factory.buildDose(levodopa, '2026-05-20T09:01Z')]);
    await pressControl('Took dose');
    await pressControl(/^Log Levodopa/);
    expect(screen.getByText('Already logged at 09:01 — log again?')).toBeOnTheScreen();
    await pressControl('Log again');
    expectTimelineRow('09:08', 'Levodopa 100 mg');
  });
});

test('Home turns over to the new day on return to the foreground', async () => {
  const { platform, controls } = await renderHome('23:50', [
    factory.buildOffPeriod('2026-05-20T20:00Z', '2026-05-20T21:00Z'),
  ]);
  platform.clock.setTime('2026-05-21T00:01');
  await act(async () => controls.setVisibility('active'));
  expect(screen.getByTestId('today-off-total')).toHaveTextContent('0:00');
});

describe('while the current month is damaged', () => {
  async function renderDamagedHome() {
    const { platform, server, relaunchApp } = await renderHome('03:00', [
      factory.buildDose(levodopa, '2026-04-30T21:04Z'),
      factory.buildDose(levodopa, '2026-05-20T02:30Z'),
    ]);
    await platform.storage.setMany([[`diary/${TEST_USER_ID}/records/2026-05`, '{"len']]);
    server.setReachable(false);
    await relaunchApp();
  }

  test('Home does not name a dose of the previous month as the last', async () => {
    await renderDamagedHome();
    expect(screen.queryAllByText(/^Last dose logged/).length).toBe(0);
  });

  test('the dose sheet does not name a dose of the previous month as the last', async () => {
    await renderDamagedHome();
    await pressControl('Took dose');
    expect(screen.queryAllByText(/^Last logged/).length).toBe(0);
  });

  test('the dose sheet names a dose logged since the damage', async () => {
    await renderDamagedHome();
    await pressControl('Took dose');
    await pressControl(/^Log Levodopa/);
    await pressControl('Took dose');
    expect(screen.getByText('Last logged 03:00')).toBeOnTheScreen();
  });
});
