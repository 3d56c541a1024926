import type { View } from 'react-native';

/** Notes what has the focus. Returns how to give it back. */
export function borrowFocus(): () => void {
  const holder = document.activeElement as HTMLElement | null;
  return () => holder?.focus();
}

/** Moves the focus to this view, unless something in it has taken it. */
export function focusOn(view: View): void {
  const element = view as unknown as HTMLElement;
  if (!element.contains(document.activeElement)) element.focus();
}
