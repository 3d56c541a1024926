import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { Flash } from '../../state/prompts';
import { Badge, Card, Line, Stack } from '../UI';

const ICONS = { success: 'checkmark', primary: 'notifications' } as const;

function FlashCard({
  text1 = '',
  text2,
  isVisible,
  hide,
  props,
}: ToastConfigParams<Flash>): ReactElement | null {
  const { tone = 'success', onPress } = props;
  if (!isVisible) return null;
  return (
    <Stack role="status" aria-live="polite" style={styles.frame}>
      <Card
        onPress={() => {
          hide();
          onPress?.();
        }}
        style={styles.card}
      >
        <Line title={text1} detail={text2} lead={<Badge icon={ICONS[tone]} mood={tone} />} />
      </Card>
    </Stack>
  );
}

const config: ToastConfig = { flash: (params) => <FlashCard {...params} /> };

/** Shows what `flash` says. */
export function ToastHost(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 8} />;
}

const styles = StyleSheet.create({
  // Narrow enough to leave the header's buttons free.
  frame: { width: '68%', maxWidth: 420 },
  card: {
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: 26,
    boxShadow: '0 4px 16px #00000040',
  },
});
