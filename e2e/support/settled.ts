import { expect } from '@playwright/test';

/** Runs in the page. Notes its requests, and the short timers that wait for typing to pause. */
export function noteWork() {
  const LONGEST_PAUSE = 400;
  const work = (window.work = new Map());
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (method, url, ...rest) {
    // The feed always waits for the next change.
    if (!url.includes('/api/changes'))
      this.addEventListener('loadstart', () => work.set(this, url));
    this.addEventListener('loadend', () => work.delete(this));
    open.call(this, method, url, ...rest);
  };
  const { setTimeout, clearTimeout } = window;
  window.setTimeout = (run, delay = 0, ...rest) => {
    const timer = setTimeout(() => {
      work.delete(timer);
      run(...rest);
    }, delay);
    if (delay <= LONGEST_PAUSE) work.set(timer, `a timer of ${delay} ms`);
    return timer;
  };
  window.clearTimeout = (timer) => {
    work.delete(timer);
    clearTimeout(timer);
  };
}

/** Gives nothing after three calm frames: an answer is drawn, and may start more, a frame later. */
async function unfinished() {
  const ends = (one) => one.playState === 'running' && one.effect.getTiming().iterations < Infinity;
  const until = performance.now() + 2000;
  for (let calm = 0; calm < 3;) {
    await new Promise(requestAnimationFrame);
    const moving = document.getAnimations().filter(ends);
    for (const animation of moving) animation.finish();
    const work = [
      ...window.work.values(),
      ...(document.fonts.status === 'loading' ? ['a font'] : []),
      ...(moving.length > 0 ? ['an animation'] : []),
    ];
    if (work.length > 0 && performance.now() > until) return work;
    calm = work.length > 0 ? 0 : calm + 1;
  }
  return [];
}

/** Waits until a page that notes its work has drawn its data and nothing moves. */
export async function settled(page) {
  await expect(
    page.getByRole('heading', { level: 1 }).or(page.getByRole('dialog')).first(),
  ).toBeVisible();
  await expect.poll(() => page.evaluate(unfinished)).toEqual([]);
  await expect(page.getByRole('progressbar', { name: /Loading|Carregando/ })).toHaveCount(0);
}
