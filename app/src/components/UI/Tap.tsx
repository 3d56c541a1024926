import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PressProps } from '../../types/press';
import { Press } from './Primitives';
import { isStrayTap } from './secondTap';

interface Props extends PressProps {
  onPress(): void;
  /** What a tap does, where it can change and no `aria-label` says it. */
  meaning?: string;
}

/** Whatever can be pressed. */
export function Tap({ role = 'button', style, onPress, meaning, ...rest }: Props): ReactElement {
  const control = useId() + (meaning ?? rest['aria-label']);
  return (
    <Press
      {...rest}
      role={role}
      onPress={(event) => isStrayTap(control, event) || onPress()}
      style={[style, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });
