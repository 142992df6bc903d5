import fc from 'fast-check';

import { createTapFilter } from '../../../src/components/common/tapFilter';
import { REPEAT_WINDOW_MS, STEP_REPEAT_WINDOW_MS } from '../../../src/constants/motion';

function createControl(id, repeatWindowMs = REPEAT_WINDOW_MS) {
  return { id, repeatWindowMs, activate: jest.fn() };
}

function startTouch(filter, control, { at, x = 100 }) {
  filter.startTouch({ pageX: x, pageY: 100, timestamp: at }, 1);
  if (control) filter.claimTouch(at, control);
}

function tapControl(filter, control, { at, x = 100, durationMs = 20 }) {
  startTouch(filter, control, { at, x });
  filter.endTouch(at + durationMs);
  if (control) filter.resolvePress(control);
}

test('a burst activates only its first control, whatever appears under the finger', () => {
  const repeat = fc.record({
    gapMs: fc.integer({ min: 50, max: 600 }),
    drift: fc.integer({ min: -12, max: 12 }),
    targetIndex: fc.nat(3),
  });
  fc.assert(
    fc.property(fc.array(repeat, { minLength: 1, maxLength: 6 }), (repeats) => {
      const filter = createTapFilter();
      const controls = [
        createControl('first'),
        createControl('other'),
        createControl('step', STEP_REPEAT_WINDOW_MS),
      ];
      let touch = { at: 0, x: 100 };
      tapControl(filter, controls[0], touch);
      for (const { gapMs, drift, targetIndex } of repeats) {
        touch = { at: touch.at + gapMs, x: touch.x + drift };
        tapControl(filter, controls[targetIndex], touch);
      }
      expect(controls.map(({ activate }) => activate.mock.calls.length)).toEqual([1, 0, 0]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

describe('after one accepted tap', () => {
  let filter, control;
  beforeEach(() => {
    filter = createTapFilter();
    control = createControl('first');
    tapControl(filter, control, { at: 0, durationMs: 3000 });
  });

  test('the window starts when a resting finger lifts', () => {
    tapControl(filter, control, { at: 3200 });
    expect(control.activate).toHaveBeenCalledTimes(1);
  });

  test('a repeat on a distant part of the same control is ignored', () => {
    tapControl(filter, control, { at: 3200, x: 250 });
    expect(control.activate).toHaveBeenCalledTimes(1);
  });

  test('a tap after a pause is accepted', () => {
    tapControl(filter, control, { at: 3000 + REPEAT_WINDOW_MS });
    expect(control.activate).toHaveBeenCalledTimes(2);
  });

  test('a quick tap on a distant control is accepted', () => {
    const distantControl = createControl('distant');
    tapControl(filter, distantControl, { at: 3100, x: 250 });
    expect(distantControl.activate).toHaveBeenCalledTimes(1);
  });
});

test('a tap that follows a near miss is accepted', () => {
  const filter = createTapFilter();
  const control = createControl('first');
  tapControl(filter, undefined, { at: 0 });
  tapControl(filter, control, { at: 200, x: 110 });
  expect(control.activate).toHaveBeenCalledTimes(1);
});

test.each([
  [400, 4],
  [200, 1],
])('four taps on a step button, %i ms apart, make %i steps', (intervalMs, expectedCount) => {
  const filter = createTapFilter();
  const control = createControl('step', STEP_REPEAT_WINDOW_MS);
  for (const index of [0, 1, 2, 3]) tapControl(filter, control, { at: index * intervalMs });
  expect(control.activate).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [10, 1],
  [60, 0],
])('a scroll of %i pt that began on a control makes %i presses', (distance, expectedCount) => {
  const filter = createTapFilter();
  const control = createControl('first');
  startTouch(filter, control, { at: 0 });
  filter.resolveDrag(distance);
  expect(control.activate).toHaveBeenCalledTimes(expectedCount);
});

test('a repeated key press is ignored', () => {
  jest.useFakeTimers();
  const filter = createTapFilter();
  const control = createControl('first');
  filter.resolvePress(control);
  jest.advanceTimersByTime(200);
  filter.resolvePress(control);
  jest.useRealTimers();
  expect(control.activate).toHaveBeenCalledTimes(1);
});
