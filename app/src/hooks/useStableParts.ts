import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';

/** The same value, in which every part that has not changed is the object that it was before. */
export function useStableParts<T>(value: T): T {
  const last = useRef(value);
  last.current = replaceEqualDeep(last.current, value);
  return last.current;
}
