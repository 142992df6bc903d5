import { act, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';

import { Tappable } from '../../src/components/common/Tappable';
import { TouchObserver } from '../../src/components/common/TouchObserver';
import { useSlideTolerance } from '../../src/components/common/useSlideTolerance';

// The tap filter is a module singleton, so each test starts a minute after the previous one.
let timeOrigin = 0;
let onPress;

function ScrollingButton() {
  return (
    <TouchObserver>
      <ScrollView testID="scroll-view" {...useSlideTolerance()}>
        <Tappable onPress={onPress}>
          <Text>Log</Text>
        </Tappable>
      </ScrollView>
    </TouchObserver>
  );
}

function createTouchEvent(elapsedMs, { pageX = 100, fingerCount = 1 } = {}) {
  const touch = { pageX, pageY: 100, timestamp: timeOrigin + elapsedMs };
  return {
    nativeEvent: { ...touch, touches: Array(fingerCount).fill(touch) },
    currentTarget: { measure: jest.fn() },
    persist: jest.fn(),
  };
}

function dispatchEvent(element, handlerName, event) {
  act(() => void element.props[handlerName](event));
}

function startTouch(elapsedMs) {
  dispatchEvent(screen.root, 'onStartShouldSetResponderCapture', createTouchEvent(elapsedMs));
  dispatchEvent(screen.getByRole('button'), 'onResponderGrant', createTouchEvent(elapsedMs));
}

function releaseTouch(elapsedMs) {
  dispatchEvent(screen.getByRole('button'), 'onResponderRelease', createTouchEvent(elapsedMs));
  dispatchEvent(screen.root, 'onTouchEnd', createTouchEvent(elapsedMs));
}

/** Dispatches the events of a scroll view that takes over the touch and moves by 4 pt. */
function dragScrollView({ startMs, endMs, velocityX = 0 }) {
  const createScrollEvent = (elapsedMs, offset) => ({
    nativeEvent: {
      timestamp: timeOrigin + elapsedMs,
      contentOffset: { y: offset },
      contentSize: { height: 2000 },
      layoutMeasurement: { height: 600 },
      velocity: { x: velocityX, y: 0 },
    },
  });
  const scrollView = screen.getByTestId('scroll-view');
  dispatchEvent(screen.getByRole('button'), 'onResponderTerminate', createTouchEvent(startMs));
  dispatchEvent(screen.root, 'onTouchCancel', createTouchEvent(startMs));
  dispatchEvent(scrollView, 'onScrollBeginDrag', createScrollEvent(startMs, 300));
  dispatchEvent(scrollView, 'onScrollEndDrag', createScrollEvent(endMs, 304));
}

beforeEach(() => {
  timeOrigin += 60_000;
  onPress = jest.fn();
  render(<ScrollingButton />);
});

test('a short slide presses the control', () => {
  startTouch(0);
  dragScrollView({ startMs: 60, endMs: 120 });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a touch that stops a fling presses nothing', () => {
  startTouch(0);
  dragScrollView({ startMs: 0, endMs: 120 });
  expect(onPress).not.toHaveBeenCalled();
});

test('a slow sideways swipe presses nothing', () => {
  startTouch(0);
  dispatchEvent(screen.root, 'onTouchMove', createTouchEvent(400, { pageX: 250 }));
  dragScrollView({ startMs: 450, endMs: 600 });
  expect(onPress).not.toHaveBeenCalled();
});

test('a sideways flick presses nothing', () => {
  startTouch(0);
  dragScrollView({ startMs: 20, endMs: 120, velocityX: 1 });
  expect(onPress).not.toHaveBeenCalled();
});

test('the repeat window of a slide starts when the finger lifts', () => {
  startTouch(0);
  dragScrollView({ startMs: 60, endMs: 2000 });
  startTouch(2200);
  releaseTouch(2250);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a repeat of a press made with two fingers is ignored', () => {
  const secondFinger = createTouchEvent(30, { pageX: 160, fingerCount: 2 });
  startTouch(0);
  dispatchEvent(screen.root, 'onStartShouldSetResponderCapture', secondFinger);
  releaseTouch(80);
  startTouch(250);
  releaseTouch(300);
  expect(onPress).toHaveBeenCalledTimes(1);
});
