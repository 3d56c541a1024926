import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from '../../constants/shape';
import { usePalette } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import { dotted } from '../../utils/wording';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Notice, type NoticeProps } from './Notice';
import { View } from './Primitives';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** Any number of notices in the height of one: the first is shown, and a tap opens all in full. */
export function NoticeLine({ notices }: { notices: readonly NoticeProps[] }): ReactElement | null {
  const t = useText();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const [first, ...others] = notices;
  if (!first) return null;
  const more = others.length > 0 && `+${others.length}`;
  const { mood = 'primary', onPress = () => setOpen(true) } = first;
  return (
    <View style={[styles.line, { backgroundColor: palette[`${mood}Tint`] }]}>
      <View style={styles.first}>
        <Notice {...first} brief onPress={onPress} />
      </View>
      <Tap
        aria-label={dotted(more, t('sheet.showNotices', { count: notices.length }))}
        onPress={() => setOpen(true)}
        style={[styles.opener, { borderColor: palette.background }]}
      >
        {more ? (
          <Txt kind="label" tone={mood}>
            {more}
          </Txt>
        ) : (
          <Icon name="chevron-up" tone={mood} size={18} />
        )}
      </Tap>
      {open && (
        <Dialog title={t('sheet.notices')} onClose={() => setOpen(false)}>
          {notices.map(({ onPress: act, ...notice }, place) => (
            <Notice
              key={place}
              {...notice}
              onPress={
                act &&
                (() => {
                  setOpen(false);
                  act();
                })
              }
            />
          ))}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', borderRadius: 10 },
  first: { flex: 1, minWidth: 0 },
  opener: { minWidth: TARGET, alignItems: 'center', justifyContent: 'center', borderLeftWidth: 2 },
});
