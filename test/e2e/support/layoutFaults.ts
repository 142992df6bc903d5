// These functions run inside the page, so each must be self-contained.

/** Returns how much taller the window must be for the front screen to need no scrolling. */
export function measureHiddenHeight(): number {
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const scrollers = [...scope.querySelectorAll(':not([aria-hidden=true] *, textarea)')].filter(
    (element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
  );
  return Math.max(
    ...[...scrollers, document.documentElement].map(
      (element) => element.scrollHeight - element.clientHeight,
    ),
  );
}

/** Lists small targets, clipped or split text, and sideways scrolling on the front screen. */
export function findLayoutFaults(minTargetSize: number): string[] {
  const TOLERANCE = 1;
  /** A longer word cannot fit a narrow phone at the largest text size. */
  const MAX_UNBROKEN_LENGTH = 12;
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const elements = [
    ...scope.querySelectorAll(':not([aria-hidden=true], [aria-hidden=true] *)'),
  ].filter((element) => element.checkVisibility());
  const faults: string[] = [];
  const getName = (element: Element) =>
    (element.ariaLabel ?? element.textContent ?? '').slice(0, 40);

  function checkTarget(element: Element) {
    if (
      !element.matches(
        'a, button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]',
      )
    )
      return;
    const { width, height } = element.getBoundingClientRect();
    if (Math.min(width, height) < minTargetSize - 0.5)
      faults.push(`Target of ${width}×${height}: ${getName(element)}`);
  }

  function isClipped(text: DOMRect, element: Element): boolean {
    let canScrollVertically = false;
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, position } = getComputedStyle(ancestor);
      const box = ancestor.getBoundingClientRect();
      canScrollVertically ||= ['auto', 'scroll'].includes(overflowY);
      const isControl = ancestor.matches('button, [role=radio], [role=tab]');
      const isTooWide = text.left < box.left - TOLERANCE || text.right > box.right + TOLERANCE;
      const isTooTall = text.top < box.top - TOLERANCE || text.bottom > box.bottom + TOLERANCE;
      if (isTooWide && (overflowX !== 'visible' || isControl)) return true;
      if (isTooTall && !canScrollVertically && (overflowY === 'hidden' || isControl)) return true;
      if (position === 'fixed') break;
    }
    return text.right > innerWidth + TOLERANCE;
  }

  function checkText(node: Text, element: Element) {
    const range = document.createRange();
    range.selectNodeContents(node);
    if (isClipped(range.getBoundingClientRect(), element)) {
      // A trailing space may hang past the edge, so only the words themselves count.
      for (const word of node.data.matchAll(/\S+/g)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (isClipped(range.getBoundingClientRect(), element))
          faults.push(`Clipped text: ${word[0]}`);
      }
    }
    for (const word of node.data.matchAll(/[A-Za-z0-9:]+/g)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lineTops = new Set(
        [...range.getClientRects()].filter((line) => line.width > 0).map((line) => line.top),
      );
      if (lineTops.size > 1 && word[0].length <= MAX_UNBROKEN_LENGTH)
        faults.push(`Split word: ${word[0]}`);
    }
  }

  for (const element of elements) {
    checkTarget(element);
    const canScrollSideways = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
    if (canScrollSideways && element.scrollWidth > element.clientWidth + TOLERANCE)
      faults.push(`Sideways scrolling: ${getName(element)}`);
    for (const node of element.matches('textarea') ? [] : element.childNodes) {
      if (node instanceof Text) checkText(node, element);
    }
  }
  return [...new Set(faults)];
}
