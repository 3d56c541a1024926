import { AccessibilityInfo, Keyboard, type View } from 'react-native';

/** Takes the focus from whatever has it. Returns how to give it back. */
export function borrowFocus(): () => void {
  // The keyboard would go on typing into a field that is covered.
  Keyboard.dismiss();
  return () => undefined;
}

/** Brings the screen reader to this view. */
export function focusOn(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
