import { useEffect, useState } from 'react';

/** Runs once the frame that is being made is on screen. */
export const afterPaint = (work: () => void): void =>
  void requestAnimationFrame(() => setTimeout(work));

/** A value one frame late, for what must not hold up the rows. React's own deferring still runs before the paint. */
export function useAfterPaint<T>(value: T): T {
  const [late, setLate] = useState(value);
  useEffect(() => afterPaint(() => setLate(value)), [value]);
  return late;
}
