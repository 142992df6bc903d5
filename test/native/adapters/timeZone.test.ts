import './nativeModules';

import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { createDeviceServices } from '../../../src/adapters/device/createDeviceServices';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const WINTER = Date.parse('2026-01-15T12:00Z');
const SUMMER = Date.parse('2026-07-15T12:00Z');
const TOKYO_OFFSET_MINUTES = 540;
const { DateTimeFormat } = Intl;

function setSystemZone(timeZone: string) {
  getCalendars.mockReturnValue([{ timeZone }]);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone, ...options }));
}

/** As in Hermes, `Date` keeps the zone of the launch. */
function launchInTokyo() {
  setSystemZone('Asia/Tokyo');
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-TOKYO_OFFSET_MINUTES);
  return createDeviceServices();
}

function resumeInZone(timeZone: string) {
  setSystemZone(timeZone);
  for (const [, handleChange] of AppState.addEventListener.mock.calls) handleChange('active');
}

test.each([
  ['Europe/London', 0],
  ['Asia/Kathmandu', 345],
  ['America/St_Johns', -210],
])('after the app resumes in %s, the offset is %i minutes', (timeZone, expected) => {
  const { clock } = launchInTokyo();

  resumeInZone(timeZone);

  expect(clock.getOffsetMinutes(WINTER)).toBe(expected);
});

test('the clock follows daylight saving in the new zone', () => {
  const { clock } = launchInTokyo();

  resumeInZone('Europe/London');

  expect(clock.getOffsetMinutes(SUMMER)).toBe(60);
});

test('the clock follows a return to the zone of the launch', () => {
  const { clock } = launchInTokyo();
  resumeInZone('Europe/London');

  resumeInZone('Asia/Tokyo');

  expect(clock.getOffsetMinutes(WINTER)).toBe(TOKYO_OFFSET_MINUTES);
});

test('a lifecycle listener already sees the new zone', () => {
  const { clock, lifecycle } = launchInTokyo();
  const listener = jest.fn(() => clock.getOffsetMinutes(WINTER));
  lifecycle.subscribe(listener);

  resumeInZone('America/New_York');

  expect(listener).toHaveLastReturnedWith(-300);
});

test('Intl is not used while the zone is unchanged', () => {
  const { clock } = launchInTokyo();

  resumeInZone('Asia/Tokyo');
  clock.getOffsetMinutes(WINTER);

  expect(Intl.DateTimeFormat).not.toHaveBeenCalled();
});
