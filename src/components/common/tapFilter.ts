import { REPEAT_RADIUS, REPEAT_WINDOW_MS, SLIDE_TOLERANCE } from '../../constants/motion';

interface Control {
  id: string;
  repeatWindowMs: number;
  activate: () => void;
}

/** `timestamp` is the hardware time of the touch, so a busy JavaScript thread cannot skew it. */
interface TouchPoint {
  pageX: number;
  pageY: number;
  timestamp: number;
}

interface Touch {
  start: TouchPoint;
  endedAt: number;
  /** Time since the last touch of the current burst. */
  gapMs: number;
  isNearBurst: boolean;
  /** The finger has moved beyond `REPEAT_RADIUS`, in any direction. */
  isSwipe: boolean;
  /** The control under the finger, until its press is resolved. */
  control: Control | null;
}

function getDistance(first: TouchPoint, second: TouchPoint): number {
  return Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);
}

/**
 * Reduces a burst of tremor taps to one press. A burst starts with an accepted press, and lasts
 * while touches keep landing nearby or on the same control. It is tracked by screen position, so
 * a repeat cannot fall through to a control that has appeared under the finger.
 */
export function createTapFilter() {
  let touch: Touch | null = null;
  let burst: { controlId: string; lastTouch: Touch } | null = null;
  let lastKeyPress: { controlId: string; timestamp: number } | null = null;

  function startTouch({ pageX, pageY, timestamp }: TouchPoint, fingerCount: number) {
    // Nested observers report the same touch twice.
    if (touch?.start.timestamp === timestamp) return;
    // A second finger joins the press in progress, which keeps its responder.
    if (fingerCount > 1 && touch?.control) return;
    const start = { pageX, pageY, timestamp };
    const previous = burst?.lastTouch;
    const gapMs = previous ? timestamp - previous.endedAt : Infinity;
    const distance = previous ? getDistance(start, previous.start) : Infinity;
    const isNearBurst = gapMs < REPEAT_WINDOW_MS && distance <= REPEAT_RADIUS;
    touch = { start, endedAt: timestamp, gapMs, isNearBurst, isSwipe: false, control: null };
    if (burst && isNearBurst) burst.lastTouch = touch;
  }

  /** `timestamp` is undefined for a key press. */
  function claimTouch(timestamp: number | undefined, control: Control) {
    if (touch) touch.control = timestamp === undefined ? null : control;
  }

  function moveTouch(point: TouchPoint) {
    if (touch && getDistance(point, touch.start) > REPEAT_RADIUS) touch.isSwipe = true;
  }

  /** Android cancels a touch that stops a fling at its start time, then reports an empty drag. */
  function cancelTouch(timestamp: number) {
    if (touch && timestamp <= touch.start.timestamp) touch.control = null;
  }

  function endTouch(timestamp: number) {
    if (touch && timestamp > touch.endedAt) touch.endedAt = timestamp;
  }

  function resolveTouchPress(pressedTouch: Touch, control: Control) {
    pressedTouch.control = null;
    const isSameControl = burst?.controlId === control.id;
    const isRepeat = isSameControl
      ? pressedTouch.gapMs < control.repeatWindowMs
      : pressedTouch.isNearBurst;
    if (burst && isRepeat) {
      burst.lastTouch = pressedTouch;
      return;
    }
    burst = { controlId: control.id, lastTouch: pressedTouch };
    control.activate();
  }

  /** A keyboard, switch or screen reader has no position: only the same control can repeat. */
  function resolveKeyPress(control: Control) {
    const timestamp = performance.now();
    const isRepeat =
      lastKeyPress?.controlId === control.id &&
      timestamp - lastKeyPress.timestamp < control.repeatWindowMs;
    lastKeyPress = { controlId: control.id, timestamp };
    if (!isRepeat) control.activate();
  }

  function resolvePress(control: Control) {
    if (touch?.control?.id === control.id) resolveTouchPress(touch, control);
    else resolveKeyPress(control);
  }

  /** A scroll view cancels the press under a sliding finger. A short slide still counts. */
  function resolveDrag(distance: number) {
    const isShortSlide = distance < SLIDE_TOLERANCE && !touch?.isSwipe;
    if (touch?.control && isShortSlide) resolveTouchPress(touch, touch.control);
    else touch = null;
  }

  return { startTouch, claimTouch, moveTouch, cancelTouch, endTouch, resolvePress, resolveDrag };
}

/** One filter serves the whole app, because a burst can span two screens. */
export const tapFilter = createTapFilter();
