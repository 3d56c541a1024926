import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, FLOATING_TABS_HEIGHT, GAP, GUTTER, TARGET, WIDE } from '../../constants/shape';
import { namePage } from '../../device/page';
import { useFailedReads } from '../../hooks/useFailedReads';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { useText } from '../../hooks/useText';
import { showMoment } from '../../utils/dates';
import { ContentFrame } from './contentFrame';
import { PullToRefresh } from './PullToRefresh';
import { useSyncLine } from './SyncBanner';
import { IconButton, Inline, Notice, NoticeLine, Stack, Txt, View, type NoticeProps } from '../UI';

export interface ScreenFrame {
  title: string;
  subtitle?: string;
  /** Sets the title in the app's own typeface. */
  greeting?: boolean;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Stays under the title while the rest scrolls. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  dock?: ReactNode;
  /** Why the dock's action did not work. It stands right above it. */
  failure?: string;
  /** Its work cannot be queued, so offline it says that a connection is needed. */
  needsConnection?: boolean;
  /** The content scrolls by itself, as a `List` does. */
  list?: boolean;
  /** Uses a laptop's width, where a `List` sets its cards in columns. A `list` does, unless told. */
  wide?: boolean;
  /** Whether a pull fetches its data again. */
  refreshes?: boolean;
  /**
   * Gives the content all the height that there is: the header is low, and these notices, most
   * pressing first, share one line with the app's own.
   */
  notices?: readonly NoticeProps[];
}

/** Between the parts of a screen that keeps its notices to one line. */
export const TIGHT_GAP = 4;

/** A screen's scrolling content, kept to the column and clear of what lies below. */
export function Scroller({ children }: { children: ReactNode }): ReactElement {
  const { paddingBottom, wide, refreshes } = useContext(ContentFrame);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshControl={refreshes ? <PullToRefresh /> : undefined}
      contentContainerStyle={[
        styles.column,
        wide && styles.wide,
        styles.content,
        { paddingBottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

export function Screen({
  title,
  subtitle,
  greeting,
  actions,
  pinned,
  dock,
  failure,
  needsConnection,
  list,
  wide = !!list,
  refreshes = true,
  notices,
  children,
}: ScreenFrame & { children: ReactNode }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const keyboardOpen = useKeyboardOpen();
  const focused = useIsFocused();
  const failedReads = useFailedReads();
  const syncLine = useSyncLine(needsConnection);
  const pageName = `${title} – ${t('term.appName')}`;
  useEffect(() => {
    if (focused) namePage(pageName);
  }, [focused, pageName]);

  const below = keyboardOpen ? 8 : insets.bottom + (inTabs ? FLOATING_TABS_HEIGHT - 8 : GAP);
  // The banner is at the bottom because at the top it would push the rows from under a finger.
  const docked = !!(dock || failure || syncLine || failedReads);
  const stale: NoticeProps | undefined = failedReads && {
    mood: 'warning',
    text: failedReads.since
      ? t('common.stale', { time: showMoment(failedReads.since) })
      : t('common.partlyLoaded'),
    action: t('common.refresh'),
    onPress: failedReads.retry,
  };
  const banner = focused ? syncLine : undefined;
  const line =
    notices &&
    (banner?.pressing ? [banner, ...notices, stale] : [...notices, stale, banner]).filter(
      (notice) => !!notice,
    );
  const gap = line ? TIGHT_GAP : 8;
  // The content keeps the room of a line that is away, so its end stays put when the line goes.
  const paddingBottom = GUTTER + (docked ? 0 : below) + (line?.length === 0 ? TARGET + gap : 0);
  const frame = useMemo(
    () => ({ paddingBottom, wide, refreshes }),
    [paddingBottom, wide, refreshes],
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Stack
        gap={gap}
        style={[styles.column, wide && styles.wide, styles.top, line && styles.lowTop]}
      >
        <Inline gap={0} style={line ? styles.lowHeader : styles.header}>
          {!inTabs && navigation.canGoBack() && (
            <View style={styles.back}>
              <IconButton
                icon="arrow-back"
                tone="text"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
            </View>
          )}
          <Stack grow gap={0}>
            <Txt
              kind={greeting ? 'greeting' : line ? 'heading' : 'title'}
              role="heading"
              aria-level={1}
              numberOfLines={line ? 1 : 2}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Txt>
            {!!subtitle && (
              <Txt kind="small" numberOfLines={line ? 1 : 2} maxFontSizeMultiplier={line && 1.3}>
                {subtitle}
              </Txt>
            )}
          </Stack>
          {actions}
        </Inline>
        {pinned}
      </Stack>
      <ContentFrame value={frame}>{list ? children : <Scroller>{children}</Scroller>}</ContentFrame>
      {docked && (
        <Stack gap={gap} style={[styles.column, { paddingTop: gap, paddingBottom: below }]}>
          {line ? <NoticeLine notices={line} /> : banner && <Notice {...banner} />}
          {failure ? (
            <Notice mood="error" text={failure} />
          ) : (
            !line && stale && <Notice {...stale} />
          )}
          {dock}
        </Stack>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { ...COLUMN, paddingHorizontal: GUTTER },
  wide: WIDE,
  top: { paddingTop: 8, paddingBottom: 4 },
  header: { minHeight: 52 },
  lowTop: { paddingTop: TIGHT_GAP },
  lowHeader: { minHeight: TARGET },
  back: { marginLeft: -10, marginRight: 2 },
  content: { gap: GAP, paddingTop: 8 },
});
