import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Tap, Txt, View } from '../../../components/UI';
import { DASHED, RADIUS, TARGET } from '../../../constants/shape';
import { paletteStyles } from '../../../hooks/usePalette';
import { useText } from '../../../hooks/useText';
import { useWideRoom } from '../../../hooks/useWideRoom';
import { CLASS_TABS, type ClassTab } from '../../../types/routes';

interface Props {
  value: ClassTab;
  onChange(tab: ClassTab): void;
}

/** The largest type in which all five names fit, in Portuguese too. */
const fontSizeFor = (room: number): number => (room < 320 ? 12 : room < 350 ? 13 : 14);

/** A class's sections on one line. With large text, the line scrolls. */
export function SectionTabs({ value, onChange }: Props): ReactElement {
  const t = useText();
  const styles = useStyles();
  const line = useRef<ScrollView>(null);
  const fontSize = fontSizeFor(useWideRoom());
  // A line that fits shares out its spare room, and one that scrolls has none.
  const paddingHorizontal = useWindowDimensions().fontScale > 1 ? 8 : 1;
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    line.current?.scrollTo({ x: Math.max(0, layout.x - TARGET), animated: false });
  return (
    <ScrollView
      ref={line}
      horizontal
      role="radiogroup"
      aria-label={t('class.sections')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.fill}
    >
      {CLASS_TABS.map((tab) => (
        <View key={tab} onLayout={tab === value ? reveal : undefined} style={styles.fill}>
          <Tap
            role="radio"
            aria-checked={tab === value}
            onPress={() => onChange(tab)}
            style={[styles.tab, { paddingHorizontal }, tab === value && styles.chosen]}
          >
            <Txt
              kind="label"
              tone={tab === value ? 'primary' : 'quiet'}
              centred
              style={{ fontSize, fontWeight: '500' }}
            >
              {t(`class.${tab}`)}
            </Txt>
          </Tap>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = paletteStyles((palette) => ({
  line: { borderRadius: RADIUS.group, backgroundColor: palette.surface },
  fill: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS.group,
    borderWidth: DASHED.borderWidth,
    borderColor: palette.surface,
  },
  chosen: { ...DASHED, borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
