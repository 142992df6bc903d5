import { parseCase } from '../../../dev/replay/caseFile';
import { replayCase, selectFigures } from '../../../dev/replay/replayCase';

const formatTime = (time: string) => `2026-09-15T${time}:00+02:00`;

function buildCaseText(steps: object[], zone = 'Europe/Madrid') {
  const view = { at: formatTime('23:00'), from: '2026-09-15', to: '2026-09-15' };
  return JSON.stringify({ zone, steps, view });
}

test('replays every kind of step into the figures of Consultation', async () => {
  const name = 'Madopar';
  const text = buildCaseText([
    {
      at: formatTime('06:00'),
      do: 'addMedication',
      name,
      amount: '1',
      times: ['07:00', '13:00', '19:00'],
    },
    { at: formatTime('07:05'), do: 'logDose', name },
    { at: formatTime('07:06'), do: 'logDose', name },
    { at: formatTime('09:00'), do: 'startOff' },
    { at: formatTime('09:25'), do: 'endOff' },
    {
      at: formatTime('12:00'),
      do: 'addOff',
      startAt: formatTime('11:00'),
      endAt: formatTime('11:40'),
    },
    { at: formatTime('12:10'), do: 'logSymptom', type: 'pain', severity: 2 },
    { at: formatTime('12:30'), do: 'changeMedication', name, amount: '2' },
    { at: formatTime('13:30'), do: 'logDose', name, takenAt: formatTime('13:00') },
    { at: formatTime('15:00'), do: 'stopMedication', name },
  ]);

  expect(selectFigures(await replayCase(parseCase(text)))).toEqual({
    refused: { 2: 'duplicate' },
    offMinutes: { '2026-09-15': 65 },
    monthlyAverage: { '2026-09': '1:05' },
    yearlyAverage: { 2026: '1:05' },
    adherence: { scheduled: 2, matched: 2, unscheduled: 0 },
    doseAmounts: [1, 2],
  });
});

test('an unknown action is reported with its step index', () => {
  const text = buildCaseText([{ at: formatTime('06:00'), do: 'sleep' }]);
  expect(() => parseCase(text)).toThrow('steps[0].do');
});

test('an unknown time zone is reported', () => {
  expect(() => parseCase(buildCaseText([], 'Mars/Olympus'))).toThrow('Unknown IANA time zone');
});

test('a dose of a medication that was never added is reported by name', async () => {
  const text = buildCaseText([{ at: formatTime('06:00'), do: 'logDose', name: 'Sinemet' }]);
  await expect(replayCase(parseCase(text))).rejects.toThrow('"Sinemet"');
});
