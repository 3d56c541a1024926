// react-native-web's RefreshControl does nothing, so the gesture is followed here.
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { paletteStyles, usePalette } from '../../hooks/usePalette';
import { useRefresh } from '../../hooks/useRefresh';
import { useText } from '../../hooks/useText';
import { Icon } from '../UI';

/** How far a finger travels for a whole pull. */
const REACH = 110;
const DISC = 40;
const DISC_TRAVEL = DISC + 16;

const isScrolled = (element: Element | null): boolean =>
  !!element && (element.scrollTop > 0 || isScrolled(element.parentElement));

/** Tells the share of a whole pull as the finger moves, and as it lifts. Any other gesture ends at 0. */
function followPull(
  { touches: [start, second] }: TouchEvent,
  onMove: (share: number) => void,
  onEnd: (share: number) => void,
): void {
  // A touch keeps reporting to its first element, even once that has left the page.
  const target = start?.target as HTMLElement;
  if (!start || second || isScrolled(target)) return;
  const listening = new AbortController();
  const options = { passive: true, signal: listening.signal };
  let share = 0;

  function end(reached: number): void {
    listening.abort();
    onEnd(reached);
  }

  const move = ({ touches: [finger, other] }: TouchEvent): void => {
    if (!finger || other || isScrolled(target)) return end(0);
    const [across, down] = [finger.clientX - start.clientX, finger.clientY - start.clientY];
    share = down > Math.abs(across) ? Math.min(down / REACH, 1) : 0;
    onMove(share);
  };
  target.addEventListener('touchmove', move, options);
  target.addEventListener('touchend', () => end(share), options);
  target.addEventListener('touchcancel', () => end(0), options);
}

/** The disc comes down over the content, so that no row moves under the finger. */
export function PullToRefresh({ children }: ViewProps): ReactElement {
  const t = useText();
  const styles = useStyles();
  const { primary } = usePalette();
  const { refreshing, onRefresh } = useRefresh();
  const [pulled, setPulled] = useState(0);
  const share = refreshing ? 1 : pulled;

  function onTouchStart({ nativeEvent }: GestureResponderEvent): void {
    if (refreshing) return;
    followPull(nativeEvent as unknown as TouchEvent, setPulled, (reached) => {
      setPulled(0);
      if (reached === 1) onRefresh();
    });
  }

  return (
    <View onTouchStart={onTouchStart} style={styles.frame}>
      {children}
      {share > 0 && (
        <View style={[styles.disc, { transform: [{ translateY: share * DISC_TRAVEL }] }]}>
          {refreshing ? (
            <ActivityIndicator color={primary} aria-label={t('common.loading')} />
          ) : (
            <Icon
              name="refresh"
              tone={share === 1 ? 'primary' : 'quiet'}
              style={{ opacity: share, transform: [{ rotate: `${share * 360}deg` }] }}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  frame: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    top: -DISC,
    alignSelf: 'center',
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC / 2,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 8px ${palette.shadow}`,
    pointerEvents: 'none',
  },
}));
