import { deviceClock } from '../../src/adapters/device/clock';
import type { Clock } from '../../src/types/clock';
import { getDeviceState } from './deviceState';

export const browserClock: Clock = {
  ...deviceClock,
  now: () => getDeviceState().fixedTime ?? deviceClock.now(),
};
