const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio]';

/**
 * Presses a control when the finger lifts, as a phone does. By default, a browser first replays
 * the touch as mouse events, which hover and focus the control and blur the active text field.
 */
export function emulatePhoneTouch(): void {
  let hasMoved = false;
  addEventListener('touchstart', () => (hasMoved = false));
  addEventListener('touchmove', () => (hasMoved = true));
  addEventListener('touchend', (event) => {
    const control = (event.target as Element).closest<HTMLElement>(CONTROL_SELECTOR);
    if (!control || hasMoved || !event.cancelable) return;
    event.preventDefault();
    control.click();
  });
}
