import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import * as summaryModule from '../../src/domain/summary/summary';
import { factory } from '../support/createTestPlatform';
import { createDiaryArbitrary } from '../support/diaryArbitrary';
import { pressControl, renderApp } from '../support/renderApp';

const levodopa = factory.buildMedication({
  enteredAt: '2026-05-19T00:00Z',
  scheduledTimes: ['08:00'],
});
const RECORDS = [
  levodopa,
  factory.buildDose(levodopa, '2026-05-20T08:40Z'),
  factory.buildOffPeriod('2026-05-20T10:00Z', '2026-05-20T10:45Z'),
  factory.buildSymptom('2026-05-20T11:00Z', { type: 'falls', severity: 2 }),
];

async function openConsultation(options = {}) {
  const app = await renderApp({
    now: '2026-05-20T12:00Z',
    zone: 'UTC',
    records: RECORDS,
    ...options,
  });
  await pressControl('Consultation', 'tab');
  await screen.findByText(/^All figures are self-recorded/);
  return app;
}

async function selectEarlierFirstDay(yearCount) {
  await pressControl('Custom', 'radio');
  for (let index = 0; index < yearCount; index++) await pressControl('First day: 1 year earlier');
  await pressControl('Show this period');
}

function getLabel(element) {
  return element.props['aria-label'] ?? element.props.accessibilityLabel;
}

afterEach(() => jest.restoreAllMocks());

test('a period without records shows the empty state', async () => {
  await openConsultation();
  await pressControl('Earlier period');
  expect(await screen.findByText('No records in this period')).toBeOnTheScreen();
});

test('the headline figures state their denominators', async () => {
  await openConsultation();
  expect(screen.getAllByTestId(/^(average-|adherence|days-logged)/).map(getLabel)).toEqual([
    'Monthly average, May 2026: 0:45 per day, over 1 logged day',
    'Yearly average, 2026: 0:45 per day, over 1 logged day',
    'Dose adherence, Within 90 min: 50%, 1 of 2 doses',
    'Days logged, In this period: 1, of 14 days',
  ]);
});

test.each([
  ['Off time each day', /The most was 45 min/, 'Wed 20 May. Off time: 0:45'],
  ['Day by day', /45 min off, 1 dose taken, 1 fall/, /10:00–10:45. Doses: 08:40. Falls: 11:00/],
  ['Typical day', /most off time was at 10:00–10:59/, '10:00–10:59. Off minutes: 45.0'],
])('the chart "%s" has a spoken summary and a table', async (title, description, rowLabel) => {
  await openConsultation();
  expect(screen.getByLabelText(description)).toBeOnTheScreen();
  await pressControl(`${title}: Table`);
  expect(screen.getByLabelText(rowLabel)).toBeOnTheScreen();
});

test('a custom period over ten years is refused', async () => {
  await openConsultation();
  await selectEarlierFirstDay(10);
  expect(screen.getByText(/ten years at most/)).toBeOnTheScreen();
});

test('the bars of a nine-year period page by three months', async () => {
  await openConsultation();
  await selectEarlierFirstDay(9);
  await pressControl('Earlier daily totals');
  expect(screen.getByLabelText(/^Off time each day, 18 Nov 2025 – 17 Feb 2026/)).toBeOnTheScreen();
});

test('the grid of a long period pages by two weeks', async () => {
  await openConsultation();
  await pressControl('3 months', 'radio');
  await pressControl('Earlier days');
  expect(screen.getByLabelText(/^Day by day, 23 Apr – 6 May 2026/)).toBeOnTheScreen();
});

test('the medication changes stay visible when their last page is removed', async () => {
  const medications = [11, 12, 13, 14, 15, 16].map((dayOfMonth) =>
    factory.buildMedication({
      name: `Drug ${dayOfMonth}`,
      enteredAt: `2026-05-${dayOfMonth}T08:00Z`,
    }),
  );
  await openConsultation({ records: [...RECORDS, ...medications] });
  await pressControl('Medication changes');
  await pressControl('Earlier changes');

  await pressControl('Health', 'tab');
  await pressControl(/^Medications/);
  await pressControl(/^Drug 11/);
  await pressControl(/^Delete/);
  await pressControl('Yes, delete');
  await pressControl('Back');
  await pressControl('Consultation', 'tab');

  expect(await screen.findByText('Entered in the diary: Levodopa.')).toBeOnTheScreen();
});

test('deselecting a medication removes its doses from dose timing', async () => {
  await openConsultation();
  await pressControl('Dose timing');
  expect(screen.getByTestId('dose-to-off-start')).toHaveTextContent(/1 off period;/);
  await pressControl('Choose medications');
  await pressControl('Levodopa', 'switch');
  await pressControl('Done');
  expect(screen.getByTestId('dose-to-off-start')).toHaveTextContent(/0 off periods;/);
});

test('a second toggle keeps the first, even before the screen shows it', async () => {
  const entacapone = factory.buildMedication({ name: 'Entacapone' });
  await openConsultation({ records: [...RECORDS, entacapone] });
  await pressControl('Dose timing');
  await pressControl('Choose medications');

  // Nothing renders until `act` ends.
  await act(async () => {
    for (const control of screen.getAllByRole('switch')) {
      fireEvent.press(control);
      await new Promise(setImmediate);
    }
  });

  expect(screen.getAllByRole('switch', { checked: false }).length).toBe(2);
});

test('Show to doctor keeps the screen awake until it closes', async () => {
  const releaseScreen = jest.fn();
  await openConsultation({ platform: { system: { keepScreenAwake: () => releaseScreen } } });
  await pressControl('Show to doctor');
  expect(releaseScreen).not.toHaveBeenCalled();
  await pressControl('Back');
  expect(releaseScreen).toHaveBeenCalledTimes(1);
});

test('a saved question appears in the list', async () => {
  await openConsultation();
  await pressControl('Add a question');
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Question for my doctor'), 'Can I drive?'),
  );
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Can I drive?' })).toBeOnTheScreen();
});

test.each([
  ['is unavailable', async () => 'unavailable', /cannot share files/],
  ['throws', () => Promise.reject(new Error('Disk full')), /could not be made/],
])('a share that %s shows a message', async (_outcome, sharePdf, expectedMessage) => {
  jest.spyOn(console, 'warn').mockImplementation();
  await openConsultation({ platform: { documents: { sharePdf } } });
  await pressControl('Print or share');
  await pressControl('Share as PDF');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a step to an earlier period announces its dates', async () => {
  const announce = jest.fn();
  await openConsultation({ platform: { feedback: { announce } } });
  await pressControl('Earlier period');
  expect(screen.getByText(announce.mock.lastCall[0])).toBeOnTheScreen();
});

test('logging on Home does not recompute the summary', async () => {
  const buildSummary = jest.spyOn(summaryModule, 'buildSummary');
  await openConsultation();
  await pressControl('Home', 'tab');
  expect(buildSummary).toHaveBeenCalledTimes(1);
  await pressControl('Off started');
  await screen.findByRole('button', { name: /Off ended/ });
  expect(buildSummary).toHaveBeenCalledTimes(1);
});

/** Returns the figures and table rows on screen, without the labels that the report places elsewhere. */
function listScreenTexts() {
  const figures = screen
    .getAllByTestId(/^(average-|adherence|days-logged)/)
    .map((figure) => getLabel(figure).replace(/^.*?, |[:,](?= )/g, ''));
  const listRows = (label) =>
    screen.getAllByLabelText(label).map((row) => getLabel(row).split(/\. [\w ]+: /));
  const dailyTotals = listRows(/Off time: \d/).map((cells) => cells.join(' '));
  const doseCounts = listRows(/Scheduled: /).map(([_name, ...cells]) => cells.join(' '));
  // The report transposes the symptom table.
  const symptomColumns = [0, 1, 2].map((index) =>
    listRows(/Count: /)
      .map((cells) => cells[index])
      .join(' '),
  );
  return [...figures, ...dailyTotals, ...doseCounts, ...symptomColumns];
}

test('the screen and the printed report show the same figures for any diary', () =>
  fc.assert(
    fc.asyncProperty(createDiaryArbitrary(factory), async (records) => {
      const { platform } = await openConsultation({ records });
      await pressControl('Off time each day: Table');
      await pressControl('Doses by medication');
      const screenTexts = listScreenTexts();

      await pressControl('Print or share');
      await pressControl('Print');
      const [reportHtml] = platform.documents.printHtml.mock.lastCall;
      const reportText = reportHtml.replace(/(<[^>]*>|\s)+/g, ' ');
      await screen.unmountAsync();
      for (const text of screenTexts) expect(reportText).toContain(text);
    }),
    { seed: 6, numRuns: 3, endOnFailure: true },
  ));

test('touching the tab starts reading the year before the finger lifts', async () => {
  const { platform } = await renderApp({ now: '2026-05-20T12:00Z', zone: 'UTC' });
  const getMany = jest.spyOn(platform.storage, 'getMany');

  await act(async () => fireEvent(screen.getByRole('tab', { name: 'Consultation' }), 'touchStart'));

  expect(getMany).toHaveBeenCalledWith(expect.arrayContaining([expect.stringMatching(/2026-01$/)]));
});
