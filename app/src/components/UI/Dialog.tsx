import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, RADIUS } from '../../constants/shape';
import { paletteStyles } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import { Button, type ButtonProps } from './Button';
import { Inline } from './Layout';
import { Notice } from './Notice';
import { Txt } from './Txt';

interface Props {
  title: string;
  children?: ReactNode;
  onClose(): void;
  closeLabel?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'danger' | 'disabled'>;
  error?: string;
}

/** Open for as long as it is rendered. A tap outside leaves it open, so that no typing is lost. */
export function Dialog({
  title,
  children,
  onClose,
  closeLabel,
  action,
  error,
}: Props): ReactElement {
  const t = useText();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={[styles.dialog, { marginTop: top + 16, marginBottom: bottom + 16 }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Txt kind="heading" role="heading" aria-level={2}>
              {title}
            </Txt>
            {children}
            {!!error && <Notice mood="error" text={error} />}
          </ScrollView>
          <Inline wrap style={styles.buttons}>
            <Button
              grow
              kind={action ? 'bare' : 'plain'}
              label={closeLabel ?? t(action ? 'common.cancel' : 'common.close')}
              onPress={onClose}
            />
            {action && <Button grow kind="main" {...action} />}
          </Inline>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = paletteStyles((palette) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    backgroundColor: palette.overlay,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: RADIUS.summary,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  content: { gap: GAP, padding: 20, paddingBottom: 8 },
  buttons: { padding: 20, paddingTop: 8 },
}));
