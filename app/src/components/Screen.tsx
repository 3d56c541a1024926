import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, FLOATING_TABS_HEIGHT, GAP, GUTTER } from '../constants/shape';
import { useFailedReads } from '../hooks/useFailedReads';
import { useGo } from '../hooks/useGo';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import { useText } from '../hooks/useText';
import { showMoment } from '../utils/dates';
import { BottomRoom } from './bottomRoom';
import { SyncBanner, useSyncLine } from './SyncBanner';
import { IconButton, Inline, Notice, Stack, Txt } from './UI';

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
}

/** A screen's scrolling content, kept to the column and clear of what lies below. */
function Scroller({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useContext(BottomRoom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.column, styles.content, { paddingBottom }]}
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
  children,
}: ScreenFrame & { children: ReactNode }): ReactElement {
  const t = useText();
  const go = useGo();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const keyboardOpen = useKeyboardOpen();
  const focused = useIsFocused();
  const failedReads = useFailedReads();
  const syncLine = useSyncLine(needsConnection);
  useEffect(() => go.setOptions({ title }), [go, title]);

  const below = keyboardOpen ? 8 : insets.bottom + (inTabs ? FLOATING_TABS_HEIGHT - 8 : GAP);
  // The banner is at the bottom because at the top it would push the rows from under a finger.
  const docked = !!(dock || failure || syncLine || failedReads);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role={focused ? 'main' : undefined}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Stack gap={8} style={[styles.column, styles.top]}>
        <Inline gap={0} style={styles.header}>
          {!inTabs && go.canGoBack() && (
            <View style={styles.back}>
              <IconButton
                icon="arrow-back"
                tone="text"
                label={t('common.back')}
                onPress={go.goBack}
              />
            </View>
          )}
          <Stack grow gap={0}>
            <Txt
              kind={greeting ? 'greeting' : 'title'}
              role="heading"
              aria-level={1}
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Txt>
            {!!subtitle && (
              <Txt kind="small" numberOfLines={2}>
                {subtitle}
              </Txt>
            )}
          </Stack>
          {actions}
        </Inline>
        {pinned}
      </Stack>
      <BottomRoom value={GUTTER + (docked ? 0 : below)}>
        {list ? children : <Scroller>{children}</Scroller>}
      </BottomRoom>
      {docked && (
        <Stack gap={8} style={[styles.column, { paddingTop: 8, paddingBottom: below }]}>
          {focused && syncLine && <SyncBanner {...syncLine} />}
          {failure ? (
            <Notice mood="error" text={failure} />
          ) : (
            failedReads && (
              <Notice
                mood="warning"
                text={
                  failedReads.since
                    ? t('common.stale', { time: showMoment(failedReads.since) })
                    : t('common.partlyLoaded')
                }
                action={t('common.refresh')}
                onPress={failedReads.retry}
              />
            )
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
  top: { paddingTop: 8, paddingBottom: 4 },
  header: { minHeight: 52 },
  back: { marginLeft: -10, marginRight: 2 },
  content: { gap: GAP, paddingTop: 8 },
});
