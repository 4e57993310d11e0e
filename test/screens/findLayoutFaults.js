/** Runs in the page. Returns one description per layout fault. */
export function findLayoutFaults() {
  const MIN_TARGET_SIZE = 44;
  const MIN_FONT_SIZE = 12;
  const MAX_FONT_SCALE = 2;
  const MAX_FIXED_FONT_SCALE = 1.3;
  const faults = [];
  const queryVisible = selector =>
    [...document.body.querySelectorAll(selector)].filter(element =>
      element.checkVisibility({ opacityProperty: true }),
    );

  for (const control of queryVisible(
    '[role=button], [role=radio], [role=switch], input',
  )) {
    // A switch is also pressed through its row.
    const target =
      control.role === 'switch' ? control.closest('[tabindex]') : control;
    const { width, height } = (target ?? control).getBoundingClientRect();
    // Seven calendar columns cannot each be 44 points wide on a 320-point screen.
    const minSize = control.closest('[data-testid=calendar]')
      ? 40
      : MIN_TARGET_SIZE;
    if (Math.round(Math.min(width, height)) < minSize) {
      faults.push(
        `Target of ${width} × ${height}: ${control.ariaLabel ?? control.textContent}`,
      );
    }
  }

  const textNodes = queryVisible('*').flatMap(element =>
    [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE),
  );
  for (const node of textNodes) {
    if (
      parseFloat(getComputedStyle(node.parentElement).fontSize) < MIN_FONT_SIZE
    ) {
      faults.push(`Text under ${MIN_FONT_SIZE} points: ${node.data}`);
    }
    const mayOverflow =
      node.parentElement.closest('[role=table]') ||
      getComputedStyle(node.parentElement).textOverflow === 'ellipsis';
    for (const { 0: word, index } of node.data.matchAll(/\w+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      const lineTops = new Set(
        [...range.getClientRects()].map(({ top }) => top),
      );
      if (lineTops.size > 1) {
        faults.push(`Word broken across lines: ${word}`);
      } else if (!mayOverflow && (left < 0 || right > window.innerWidth)) {
        faults.push(`Word outside the screen: ${word}`);
      }
    }
  }

  const isInScrollView = element =>
    element !== null &&
    (getComputedStyle(element).overflowY === 'auto' ||
      isInScrollView(element.parentElement));
  // Only `?largeText` sets this attribute.
  for (const text of queryVisible('[data-font-scale]')) {
    const { fontScale } = text.dataset;
    // Calendars and wheels scroll, but have a fixed size.
    const canGrow =
      isInScrollView(text) &&
      !text.closest('[data-testid=calendar], [role=slider]');
    const maxScale = canGrow ? MAX_FONT_SCALE : MAX_FIXED_FONT_SCALE;
    if (Number(fontScale) > maxScale) {
      faults.push(
        `Font scale of ${fontScale} exceeds ${maxScale}: ${text.textContent}`,
      );
    }
  }

  for (const bar of queryVisible(
    '[data-testid=header], [data-testid=footer]',
  )) {
    const { top, bottom } = bar.getBoundingClientRect();
    if (top < 0 || Math.floor(bottom) > window.innerHeight) {
      faults.push(`Fixed bar outside the screen: ${bar.dataset.testid}`);
    }
  }
  return faults;
}
