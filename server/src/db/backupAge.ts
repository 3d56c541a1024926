import { DAY, HOUR } from '@sunday-school/core';

/** From one daily backup to the next, with time to spare. */
const ORDINARY_STEP = DAY + 2 * HOUR;
/** Some servers are switched on only once a week. */
const LONGEST_PAUSE = 8 * DAY;

/** Whether the clock went on from here on two more days, without turning back. */
function keptOn(steps: number[]): boolean {
  const setBack = steps.findIndex((step) => step < 0);
  return (
    steps.slice(0, setBack < 0 ? undefined : setBack).filter((step) => step >= DAY).length >= 2
  );
}

/**
 * How old a backup is at least, from what the clock read when it and each later one was made, and
 * reads now. A leap may be a wrong clock or a server that was off, so it counts only once the clock
 * has kept to it, or where the server is known to pause so.
 */
export function provenAge(readings: number[]): number {
  const steps = readings.slice(1).map((reading, index) => reading - (readings[index] ?? reading));
  let [age, byClock, pauses] = [0, 0, false];
  for (const [index, step] of steps.entries()) {
    byClock += step;
    const later = steps.slice(index + 1);
    const isPause = step <= LONGEST_PAUSE && (later[0] ?? 0) >= 0;
    if (step <= ORDINARY_STEP) age += Math.max(step, 0);
    else if (keptOn(later) || (isPause && pauses)) {
      // The leap may only undo one back, which the date shows, unless it lies ahead itself.
      age = byClock < 0 && isPause ? age + step : Math.max(age, byClock);
      pauses ||= isPause;
    }
  }
  return age;
}
