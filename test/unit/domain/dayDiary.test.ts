import { createRecordFactory } from '../../../dev/sample/recordFactory';
import { selectDayDiary } from '../../../src/domain/dayDiary';
import { EMPTY_EVENTS } from '../../../src/domain/records/events';

const factory = createRecordFactory('user');

test('includes the overnight period that accounts for its minutes', () => {
  const evening = factory.buildOffPeriod('2027-05-31T20:00Z', '2027-05-31T21:00Z').record;
  const overnight = factory.buildOffPeriod('2027-05-31T23:30Z', '2027-06-01T00:20Z').record;
  const diary = selectDayDiary({ ...EMPTY_EVENTS, offPeriods: [evening, overnight] }, '2027-06-01');
  expect(diary).toMatchObject({ offMinutes: 20, events: { offPeriods: [overnight] } });
});

test('selects events by their own local day', () => {
  const included = factory.buildSymptom('2027-06-01T00:10+09:00').record;
  const excluded = factory.buildSymptom('2027-05-31T23:50-04:00').record;
  const diary = selectDayDiary({ ...EMPTY_EVENTS, symptoms: [included, excluded] }, '2027-06-01');
  expect(diary.events.symptoms).toEqual([included]);
});
