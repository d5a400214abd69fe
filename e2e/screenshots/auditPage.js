// Each `find…` function is serialised into the page, so it can use nothing from this module.

const DISPLAYED_SELECTOR = ':not([aria-hidden="true"], [aria-hidden="true"] *):visible';
const CONTROL_SELECTOR =
  ':is(input, [tabindex="0"]:not(:empty), [role="button"], [role="radio"], [role="slider"], [role="switch"], [role="tab"])';
const TEXT_SELECTOR = '[dir="auto"]:not(input)';

function findControlViolations(controls) {
  const MIN_TOUCH_SIZE = 44;
  const STATE_ATTRIBUTES = {
    radio: 'aria-checked',
    slider: 'aria-valuetext',
    switch: 'aria-checked',
    tab: 'aria-selected',
  };
  return controls.flatMap(control => {
    const { role, offsetWidth, offsetHeight } = control;
    // Icon glyphs are private-use characters.
    const label = control.ariaLabel ?? control.textContent.replace(/\p{Co}/gu, '');
    const stateAttribute = STATE_ATTRIBUTES[role];
    return [
      !role && control.tagName !== 'INPUT' && 'has no role',
      !label && 'has no label',
      stateAttribute && !control.hasAttribute(stateAttribute) && `has no ${stateAttribute}`,
      Math.min(offsetWidth, offsetHeight) < MIN_TOUCH_SIZE && `is under ${MIN_TOUCH_SIZE} dp`,
    ]
      .filter(Boolean)
      .map(violation => `${role ?? 'control'} "${label}" ${violation}`);
  });
}

function findTextViolations(elements) {
  const UNRESOLVED_TEXT_PATTERN = /\{\{|undefined|NaN|\[object|^[a-z]\w+(\.\w+)+$/;
  // An email address or an alarm code can be wider than any screen.
  const IDENTIFIER_PATTERN = /[@_]/;

  function hasSplitWord(textNode) {
    return [...textNode.data.matchAll(/[\p{L}’]{2,}|\d[\d.,:–\u2060]*\d/gu)].some(match => {
      const range = new Range();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  }

  function isInHorizontalList(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInHorizontalList(element.parentElement))
    );
  }

  return elements.flatMap(element => {
    const { left, right } = element.getBoundingClientRect();
    const textNodes = [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE);
    return [
      UNRESOLVED_TEXT_PATTERN.test(element.textContent) && 'has an unresolved key or value',
      element.scrollWidth > element.clientWidth + 1 && 'is truncated',
      (left < 0 || right > innerWidth) && !isInHorizontalList(element) && 'leaves the screen',
      !IDENTIFIER_PATTERN.test(element.textContent) &&
        textNodes.some(hasSplitWord) &&
        'breaks inside a word',
    ]
      .filter(Boolean)
      .map(violation => `text "${element.textContent}" ${violation}`);
  });
}

function findClippedLabels(labels) {
  // The bounding box of SVG text includes blank space above and below its digits.
  const VERTICAL_TOLERANCE = 3;
  return labels
    .filter(label => {
      const box = label.getBoundingClientRect();
      const frame = label.ownerSVGElement.getBoundingClientRect();
      return (
        Math.max(frame.left - box.left, box.right - frame.right) > 1 ||
        Math.max(frame.top - box.top, box.bottom - frame.bottom) > VERTICAL_TOLERANCE
      );
    })
    .map(label => `chart label "${label.textContent}" is clipped`);
}

/** Lists the displayed controls that are inaccessible and the texts that do not fit or resolve. */
export async function auditPage(page) {
  const sheet = page.locator('[aria-modal]');
  const root = (await sheet.count()) > 0 ? sheet : page;
  const violations = await Promise.all([
    root.locator(CONTROL_SELECTOR + DISPLAYED_SELECTOR).evaluateAll(findControlViolations),
    root.locator(TEXT_SELECTOR + DISPLAYED_SELECTOR).evaluateAll(findTextViolations),
    root.locator('svg text:visible').evaluateAll(findClippedLabels),
  ]);
  return violations.flat();
}
