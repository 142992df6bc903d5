import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import { EMPTY_EVENTS } from '../../../../src/domain/records/events';
import { sliceEvents } from '../../../../src/domain/records/sliceEvents';

const factory = createRecordFactory('user-1');

function sliceTimes(times) {
  const symptoms = times.map((time) => factory.buildSymptom(time, { note: time }).record);
  return sliceEvents(
    { ...EMPTY_EVENTS, symptoms },
    { from: '2026-05-10', to: '2026-05-10' },
  ).symptoms.map(({ note }) => note);
}

test('keeps only the nearest event on each side of the range', () => {
  const times = [
    '2026-01-01T00:00Z',
    '2026-02-01T00:00Z',
    '2026-07-01T00:00Z',
    '2026-08-01T00:00Z',
  ];
  expect(sliceTimes(times)).toEqual(['2026-02-01T00:00Z', '2026-07-01T00:00Z']);
});

test('keeps every event of the range at extreme offsets', () => {
  const times = [
    '2026-05-10T00:00+14:00',
    '2026-05-10T00:01+14:00',
    '2026-05-10T23:58-12:00',
    '2026-05-10T23:59-12:00',
  ];
  expect(sliceTimes(times)).toEqual(times);
});
