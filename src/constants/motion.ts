/** A touch this soon after the previous one, in the same area, is a tremor's repeat. */
export const REPEAT_WINDOW_MS = 700;

/** Step buttons are tapped in series on purpose. Their window covers a 4–6 Hz tremor only. */
export const STEP_REPEAT_WINDOW_MS = 250;

/** Maximum distance between a touch and its repeat, in points. */
export const REPEAT_RADIUS = 32;

/** A drag shorter than this, in points, is a tap by an unsteady finger. */
export const SLIDE_TOLERANCE = 16;

export const TOAST_DURATION_MS = 6_000;
export const ACTION_TOAST_DURATION_MS = 20_000;
