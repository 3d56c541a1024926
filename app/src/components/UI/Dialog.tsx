import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { QueryClientContext } from '@tanstack/react-query';
import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, RADIUS } from '../../constants/shape';
import { borrowFocus, focusOn } from '../../device/focus';
import { AccountContext } from '../../hooks/useAccount';
import { paletteStyles } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import { removeDialog, showDialog } from '../../state/dialogs';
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

function DialogCard({
  title,
  children,
  onClose,
  closeLabel,
  action,
  error,
  giveFocusBack,
}: Props & { giveFocusBack(): void }): ReactElement {
  const t = useText();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const card = useRef<View>(null);
  useEffect(() => {
    if (card.current) focusOn(card.current);
    return giveFocusBack;
  }, [giveFocusBack]);
  return (
    <View
      ref={card}
      tabIndex={-1}
      style={[styles.dialog, { marginTop: top + 16, marginBottom: bottom + 16 }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Txt kind="heading" role="heading" aria-level={2}>
          {title}
        </Txt>
        {children}
      </ScrollView>
      {!!error && (
        <View style={styles.failure}>
          <Notice mood="error" text={error} />
        </View>
      )}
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
  );
}

/** The host stands at the app's root, so what a screen's components expect around them goes along. */
function useInPlace(content: ReactElement): ReactElement {
  return (
    <QueryClientContext value={useContext(QueryClientContext)}>
      <AccountContext value={useContext(AccountContext)}>
        <NavigationContext value={useContext(NavigationContext)}>
          <NavigationRouteContext value={useContext(NavigationRouteContext)}>
            {content}
          </NavigationRouteContext>
        </NavigationContext>
      </AccountContext>
    </QueryClientContext>
  );
}

/**
 * Open for as long as it is rendered, in the app's one dialog host and over any that is open already.
 * A tap outside leaves it open, so that no typing is lost.
 */
export function Dialog(props: Props): null {
  const id = useId();
  const [crash, setCrash] = useState<{ error: unknown }>();
  const focus = useRef<() => void>(undefined);
  const [giveFocusBack] = useState(() => () => focus.current?.());
  const content = useInPlace(<DialogCard {...props} giveFocusBack={giveFocusBack} />);
  useLayoutEffect(() => {
    focus.current = borrowFocus();
    return () => removeDialog(id);
  }, [id]);
  useLayoutEffect(() => {
    const { title, onClose } = props;
    showDialog({ id, title, content, onClose, onCrash: (error) => setCrash({ error }) });
  });
  if (crash) throw crash.error;
  return null;
}

const useStyles = paletteStyles((palette) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: RADIUS.summary,
    borderWidth: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  content: { gap: GAP, padding: 20, paddingBottom: 8 },
  failure: { paddingHorizontal: 20, paddingTop: 4 },
  buttons: { padding: 20, paddingTop: 8 },
}));
