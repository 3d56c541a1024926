import { useId, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isStrayTap } from './secondTap';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** What a tap does, where it can change and no `aria-label` says it. */
  meaning?: string;
}

/** Whatever can be pressed. It shows the press, and takes the space bar whatever its role. */
export function Tap({
  role = 'button',
  style,
  disabled,
  onPress,
  meaning,
  ...rest
}: TapProps): ReactElement {
  const control = useId() + (meaning ?? rest['aria-label']);
  // On the web, only a button answers the space bar by itself.
  const keys = role !== 'button' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...keys}
      role={role}
      disabled={disabled}
      onPress={(event) => isStrayTap(control, event) || onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });
