let isPatched = false;

function noteTaps() {
  addEventListener('click', ({ x, y, timeStamp }) => (window.lastTap = { x, y, timeStamp }), true);
}

function waitIfSameSpot(element) {
  const { x, y, timeStamp } = window.lastTap ?? {};
  const box = element.getBoundingClientRect();
  const [middle, centre] = [box.top + box.height / 2, box.left + box.width / 2];
  // A control that is covered or out of view may yet come to that spot.
  const isInView = element.contains(document.elementFromPoint(centre, middle));
  const isNear = !isInView || Math.hypot(centre - x, middle - y) < 40;
  const left = isNear ? timeStamp + 410 - performance.now() : 0;
  return left > 0 && new Promise((resolve) => setTimeout(resolve, left));
}

/**
 * The app takes a quick second tap at one spot for a slip. A flow taps faster than any hand, so
 * `locator.click()` waits that time out. `page.mouse` does not.
 */
export async function tapDeliberately(page) {
  await page.addInitScript(noteTaps);
  if (isPatched) return;
  isPatched = true;
  const locators = Object.getPrototypeOf(page.locator('html'));
  const { click } = locators;
  locators.click = async function (options) {
    await this.evaluate(waitIfSameSpot);
    return click.call(this, options);
  };
}
