import { createRecordFactory } from '../../../dev/sample/recordFactory';
import { listHistoryRows } from '../../../src/domain/history';
import { describeEntry } from '../../../src/domain/timeline';

const factory = createRecordFactory('user-1');
const MAY = { from: '2026-05-01', to: '2026-05-31' };

function listRows(entries, filter = 'all') {
  const events = { doseLogs: [], offPeriods: [], symptoms: [], noOffDays: [] };
  for (const { entity, record } of entries) events[entity].push(record);
  return listHistoryRows(events, MAY, filter);
}

function listRowTitles(entries, filter) {
  return listRows(entries, filter).map((row) => row.day ?? describeEntry(row.entry).title);
}

const entries = [
  factory.buildDose(factory.buildMedication(), '2026-05-04T08:00Z'),
  factory.buildOffPeriod('2026-05-04T10:00Z', '2026-05-04T11:00Z'),
  factory.buildSymptom('2026-05-05T09:00Z'),
];

test('entries are grouped by day, latest first', () => {
  expect(listRowTitles(entries)).toEqual([
    '2026-05-05',
    'Tremor',
    '2026-05-04',
    'Off period',
    'Levodopa',
  ]);
});

test('a filter omits the other types and their days', () => {
  expect(listRowTitles(entries, 'doseLogs')).toEqual(['2026-05-04', 'Levodopa']);
});

test('a day has one heading after travel across the date line', () => {
  const times = ['2026-05-04T23:00+12:00', '2026-05-05T09:00+12:00', '2026-05-04T20:00-10:00'];
  expect(listRowTitles(times.map((time) => factory.buildSymptom(time)))).toEqual([
    '2026-05-05',
    'Tremor',
    '2026-05-04',
    'Tremor',
    'Tremor',
  ]);
});

test('a period that overlaps one from the previous month is flagged and counted once', () => {
  const rows = listRows([
    factory.buildOffPeriod('2026-04-30T23:30Z', '2026-05-01T00:30Z'),
    factory.buildOffPeriod('2026-05-01T00:15Z', '2026-05-01T00:45Z'),
  ]);
  expect(rows).toMatchObject([{ day: '2026-05-01', offMinutes: 45 }, { isOverlapping: true }]);
});

test('an off period hides a "No off time" entry of the same day', () => {
  expect(
    listRowTitles([...entries, factory.buildNoOffDay('2026-05-04T09:00Z')], 'offPeriods'),
  ).toEqual(['2026-05-04', 'Off period']);
});

test('an overnight period states its elapsed time and its end in the offset then in force', () => {
  const period = factory.buildOffPeriod('2026-03-28T23:30+00:00', '2026-03-29T02:15+01:00');
  expect(describeEntry(period).detail).toBe('1 h 45 min, overnight until 02:15');
});
