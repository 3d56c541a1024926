import { expect } from '@playwright/test';

const painted = (page) =>
  page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );

/** Runs in the page. An answer may add or remove a tick's row at any time, but only a tap flips one. */
function countFlips() {
  window.flips = 0;
  new MutationObserver((changes) => (window.flips += changes.length)).observe(document.body, {
    subtree: true,
    attributeFilter: ['aria-checked'],
  });
}

const stateOf = (page) =>
  page.evaluate(() => [
    location.href,
    document.querySelector('[aria-modal]')?.ariaLabel,
    window.flips,
  ]);

/**
 * Taps a control, waits for `landed`, and taps the same spot again, which must change nothing. The taps
 * bear times 0.2 s apart, however slow the machine is.
 */
export async function doubleTap(page, control, landed, line?) {
  await expect(control).toBeEnabled();
  await control.scrollIntoViewIfNeeded();
  await page.waitForFunction(() => performance.now() > (window.lastTap?.timeStamp ?? 0) + 410);
  const box = await control.boundingBox();
  const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2, button: 'left' };
  const input = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  async function tap(timestamp) {
    for (const type of ['mousePressed', 'mouseReleased'])
      await input.send('Input.dispatchMouseEvent', { type, ...spot, clickCount: 1, timestamp });
  }
  await tap(start);
  await landed();
  await painted(page);
  await page.evaluate(countFlips);
  const before = [await stateOf(page), line?.writes.length];
  await tap(start + 0.2);
  await painted(page);
  expect([await stateOf(page), line?.writes.length], 'the second tap').toEqual(before);
}
