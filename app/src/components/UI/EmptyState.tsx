import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from './Avatar';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Stack } from './Layout';
import { Txt, type Mood } from './Txt';

export interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  mood?: Mood;
  /** Leaves the picture out, where height is scarce. */
  low?: boolean;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'busy'>;
}

export function EmptyState({ icon, title, text, mood, action, low }: EmptyProps): ReactElement {
  return (
    <Stack style={styles.empty}>
      {!low && <Badge icon={icon} mood={mood} size={72} />}
      <Txt kind="heading" centred aria-live="polite">
        {title}
      </Txt>
      {!!text && (
        <Txt kind="small" centred>
          {text}
        </Txt>
      )}
      {action && <Button kind="main" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: 16 },
});
