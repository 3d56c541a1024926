import type { AccessibilityProps, GestureResponderEvent, ViewProps } from 'react-native';

type Aria = Pick<AccessibilityProps, Extract<keyof AccessibilityProps, 'role' | `aria-${string}`>>;

export interface PressProps extends Aria, Pick<ViewProps, 'style' | 'children'> {
  disabled?: boolean;
  onPress(event: GestureResponderEvent): void;
}
