import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DASHED, FLOATING_TABS_HEIGHT } from '../constants/shape';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import { paletteStyles, usePalette } from '../hooks/usePalette';
import { Icon, Tap, Txt, View, type IconName } from '../components/UI';
import { Slide } from '../components/UI/Motion';

export interface TabLook {
  label: string;
  /** The filled icon. Its outline is used while the tab is not active. */
  icon: IconName;
  /** How many things wait behind it, and that number in words for a screen reader. */
  badge?: { count: number; spoken: string };
}

function TabPill({
  label,
  icon,
  badge,
  active,
  onPress,
}: TabLook & { active: boolean; onPress(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      role="tab"
      aria-selected={active}
      aria-label={badge?.count ? `${label}, ${badge.spoken}` : label}
      onPress={onPress}
      style={[styles.pill, active && styles.active]}
    >
      <Icon
        name={active ? icon : (`${icon}-outline` as IconName)}
        tone={active ? 'primary' : 'quiet'}
        size={24}
      />
      <Slide aria-hidden maxWidth={active ? 130 : 0} style={styles.slot}>
        <Txt
          kind="label"
          tone="primary"
          numberOfLines={1}
          ellipsizeMode="clip"
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </Txt>
      </Slide>
      {!!badge?.count && (
        <Txt aria-hidden allowFontScaling={false} style={styles.badge}>
          {badge.count > 99 ? '99+' : badge.count}
        </Txt>
      )}
    </Tap>
  );
}

export function FloatingTabs({
  state,
  navigation,
  insets,
  looks,
}: BottomTabBarProps & { looks: Record<string, TabLook> }): ReactElement | null {
  const styles = useStyles();
  const { background } = usePalette();
  if (useKeyboardOpen()) return null;
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { height: FLOATING_TABS_HEIGHT + insets.bottom, paddingBottom: insets.bottom },
      ]}
    >
      <LinearGradient
        colors={[`${background}00`, `${background}f0`, background]}
        locations={[0, 0.3, 0.6]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const look = looks[name];
          return (
            look && (
              <TabPill
                key={key}
                {...look}
                active={index === state.index}
                onPress={() => navigation.navigate(name)}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  tabs: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginTop: 8,
  },
  pill: {
    height: 46,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    borderRadius: 23,
    borderWidth: DASHED.borderWidth,
    borderColor: 'transparent',
  },
  active: { ...DASHED, borderColor: palette.primary, backgroundColor: palette.background },
  slot: { overflow: 'hidden' },
  label: { paddingLeft: 8 },
  badge: {
    position: 'absolute',
    top: 0,
    left: 26,
    minWidth: 18,
    paddingHorizontal: 4,
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: palette.accent,
    color: palette.background,
    fontSize: 12,
    lineHeight: 18,
    fontWeight: '700',
    textAlign: 'center',
  },
}));
