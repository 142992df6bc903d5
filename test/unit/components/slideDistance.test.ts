import { estimateSlideDistance } from '../../../src/components/common/slideDistance';

test.each([
  ['a slow drag within the content', 100, 106, 0, 900, 6],
  ['a flick', 100, 106, 0.8, 40, Infinity],
  ['a brief bounce at the top on iOS', 0, -3, 0, 150, 6],
  ['a brief drag at the top on Android', 0, 0, 0, 150, 0],
  ['a long pull at the top on Android', 0, 0, 0, 900, Infinity],
  ['a long pull at the bottom on Android', 400, 400, 0, 900, Infinity],
])(
  'estimates the distance of %s',
  (_title, startOffset, endOffset, velocity, durationMs, expected) => {
    const dragEnd = {
      contentOffset: { y: endOffset },
      contentSize: { height: 1000 },
      layoutMeasurement: { height: 600 },
      velocity: { x: 0, y: velocity },
    };
    expect(estimateSlideDistance(startOffset, dragEnd, durationMs)).toBe(expected);
  },
);
