import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from '../../constants/shape';
import { usePalette } from '../../hooks/usePalette';
import { IconButton, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { View } from './Primitives';
import { Tap } from './Tap';
import { Txt, type Mood } from './Txt';

const ICONS: Record<Mood, IconName> = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

export interface NoticeProps {
  text: string;
  mood?: Mood;
  icon?: IconName;
  onPress?(): void;
  /** Names what a tap does, in place of the arrow. */
  action?: string;
  /** Adds a button that closes it. */
  dismiss?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Keeps to the height of one target, and cuts what does not fit. */
  brief?: boolean;
}

/** A line in a tinted box: an error, a warning or a hint. */
export function Notice({
  text,
  mood = 'primary',
  icon = ICONS[mood],
  onPress,
  action,
  dismiss,
  brief,
}: NoticeProps): ReactElement {
  const tint = { backgroundColor: usePalette()[`${mood}Tint`] };
  if (dismiss) {
    return (
      <View style={[styles.closable, tint]}>
        <View style={styles.text}>
          <Notice {...{ text, mood, icon, onPress, action, brief }} />
        </View>
        <IconButton icon="close" tone={mood} {...dismiss} />
      </View>
    );
  }
  const box = [styles.box, brief && styles.brief, tint];
  const content = (
    <>
      <Icon name={icon} tone={mood} size={18} />
      <Txt
        kind="small"
        tone={mood}
        numberOfLines={brief ? 2 : undefined}
        style={[styles.text, brief && styles.briefText]}
        aria-live="polite"
        role={mood === 'error' && !onPress ? 'alert' : undefined}
      >
        {text}
      </Txt>
    </>
  );
  if (!onPress) return <View style={box}>{content}</View>;
  return (
    <Tap onPress={onPress} meaning={text} style={[box, styles.tappable]}>
      {content}
      {action ? (
        <Txt kind="label" tone={mood} style={styles.action}>
          {action}
        </Txt>
      ) : (
        !brief && <Icon name="chevron-forward" tone={mood} size={16} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 10,
  },
  brief: { minHeight: TARGET, paddingVertical: 4, paddingRight: 6 },
  briefText: { fontSize: 13 },
  closable: { flexDirection: 'row', alignItems: 'center', borderRadius: 10 },
  tappable: { minHeight: TARGET },
  text: { flex: 1 },
  action: { maxWidth: '40%', textDecorationLine: 'underline' },
});
