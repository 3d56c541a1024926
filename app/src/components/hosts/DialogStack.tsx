import { Component, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  View,
  type ModalProps,
  type ViewStyle,
} from 'react-native';
import { paletteStyles } from '../../hooks/usePalette';
import { useDialogs, type OpenDialog } from '../../state/dialogs';

const IOS = Platform.OS === 'ios';

/** Hands a crash to the screen that opened the dialog, whose guard offers a way back. */
class Contained extends Component<Pick<OpenDialog, 'content' | 'onCrash'>, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  render(): ReactNode {
    return this.state.crashed ? null : this.props.content;
  }
}

/**
 * iOS drops whatever is presented while a modal is leaving, be it this one again or a share sheet.
 * So there it leaves without a fade, and comes back only once it has gone.
 */
function usePresentation(wanted: boolean): ModalProps {
  const [phase, setPhase] = useState<'away' | 'shown' | 'leaving'>('away');
  if (!IOS) return { animationType: 'fade' };
  if (phase === 'shown' && !wanted) setPhase('leaving');
  return {
    animationType: 'none',
    visible: wanted && phase !== 'leaving',
    onShow: () => setPhase('shown'),
    onDismiss: () => setPhase('away'),
  };
}

/** The app's only modal. It shows the top dialog; those below stay mounted, with what was typed. */
export function DialogStack(): ReactElement | null {
  const styles = useStyles();
  const stack = useDialogs((state) => state.stack);
  const top = stack.at(-1);
  const presentation = usePresentation(!!top);
  // iOS tells that a modal has gone only while it is still mounted.
  if (!top && !IOS) return null;
  return (
    <Modal
      {...presentation}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => top?.onClose()}
      aria-label={top?.title}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, top && styles.overlay]}>
        <View style={styles.fill}>
          {stack.map(({ id, content, onCrash }) => (
            <View
              key={id}
              collapsable={false}
              aria-hidden={id !== top?.id}
              style={[styles.layer, id !== top?.id && styles.covered]}
            >
              <Contained content={content} onCrash={onCrash} />
            </View>
          ))}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = paletteStyles((palette) => ({
  fill: { flex: 1 },
  overlay: { backgroundColor: palette.overlay },
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
  // `display: none` would lose how far it is scrolled.
  covered: Platform.select<ViewStyle>({
    web: { visibility: 'hidden' } as ViewStyle,
    default: { opacity: 0, pointerEvents: 'none' },
  }),
}));
