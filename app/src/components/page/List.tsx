import { memo, useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  type FlatListProps,
  type ListRenderItem,
  type ListRenderItemInfo,
} from 'react-native';
import { COLUMN, GUTTER, LEAST_CARD_WIDTH, WIDE } from '../../constants/shape';
import type { PagedReading } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { useWideRoom } from '../../hooks/useWideRoom';
import { useDialogs } from '../../state/dialogs';
import { ContentFrame } from './contentFrame';
import { Unanswered } from './Loaded';
import { PullToRefresh } from './PullToRefresh';
import { Updated } from './Updated';
import { Button, EmptyState, Stack, View, type EmptyProps } from '../UI';

interface Props<T> extends Pick<FlatListProps<T>, 'windowSize' | 'onViewableItemsChanged'> {
  ref?: Ref<FlatList<T>>;
  reading: PagedReading<T>;
  renderItem: ListRenderItem<NoInfer<T>>;
  keyOf(item: NoInfer<T>): string;
  /** The prompt for a list without items. */
  empty?: EmptyProps;
  /** Keeps the prompt's button above the items once there are some. */
  repeatsAction?: boolean;
  /** Shows "nothing found" in its place: the list is empty only because it is narrowed. */
  narrowed?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  /** The rows touch each other and what is above them. */
  flush?: boolean;
  /** Each item takes the whole width, on a wide screen too. */
  oneColumn?: boolean;
  /** About what a row takes, with its share of the header. The first paint only fills the window. */
  rowHeight?: number;
}

const CARD_GAP = 8;
const ITEM_CARD_HEIGHT = 80;
/** What a screen's title and tools take at least. */
const ABOVE = 120;

export const byId = ({ id }: { id: string }): string => id;

/** Other columns make a new list, which would close a row's dialog. So a turned phone waits for that. */
function useColumns(wanted: number): number {
  const [columns, setColumns] = useState(wanted);
  if (useDialogs(({ stack }) => wanted !== columns && stack.length === 0)) setColumns(wanted);
  return columns;
}

/** A list of any length, with its loading, failed and empty states. It fetches more as it is scrolled. */
export function List<T>({
  reading,
  renderItem,
  keyOf,
  empty,
  repeatsAction,
  narrowed,
  header: given,
  footer,
  flush,
  oneColumn,
  rowHeight = ITEM_CARD_HEIGHT,
  ...list
}: Props<T>): ReactElement {
  const t = useText();
  const { paddingBottom, wide, refreshes } = useContext(ContentFrame);
  const { height, fontScale } = useWindowDimensions();
  const fitting = Math.floor(useWideRoom() / (LEAST_CARD_WIDTH * fontScale));
  const columns = useColumns(wide && !oneColumn ? Math.max(1, fitting) : 1);
  const { data, more } = reading;
  const header =
    repeatsAction && data?.length && empty?.action ? <Button {...empty.action} /> : given;
  const prompt: EmptyProps | undefined = narrowed
    ? { icon: 'search', title: t('common.nothingFound'), text: t('common.tryOtherSearch') }
    : empty;
  return (
    <FlatList
      // A FlatList cannot change its number of columns.
      key={columns}
      windowSize={5}
      {...list}
      data={data}
      initialNumToRender={Math.max(1, Math.ceil((height - ABOVE) / rowHeight))}
      renderItem={(info) => <Cell {...info} {...{ renderItem, columns }} />}
      {...(columns > 1 && { numColumns: columns, columnWrapperStyle: styles.cells })}
      keyExtractor={keyOf}
      onEndReached={more}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      refreshControl={refreshes ? <PullToRefresh /> : undefined}
      contentContainerStyle={[
        styles.content,
        wide && styles.wide,
        flush && styles.flush,
        { paddingBottom },
      ]}
      ListHeaderComponent={header ? <Stack style={!flush && styles.header}>{header}</Stack> : null}
      ListEmptyComponent={
        !data ? <Unanswered reading={reading} /> : prompt && <EmptyState {...prompt} />
      }
      ListFooterComponent={
        <Stack style={!flush && styles.footer}>
          {more && <Button kind="bare" label={t('common.showMore')} onPress={more} />}
          {footer}
          {!!data?.length && reading.queryKey && <Updated of={reading} />}
        </Stack>
      }
      ItemSeparatorComponent={flush ? undefined : Gap}
    />
  );
}

type CellProps<T> = ListRenderItemInfo<T> & { renderItem: ListRenderItem<T>; columns: number };

/** A FlatList asks for all its rows again whenever it measures or adds some. */
const Cell = memo(function Cell<T>({ renderItem, columns, ...info }: CellProps<T>) {
  if (columns === 1) return renderItem(info);
  return <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderItem(info)}</View>;
}) as <T>(props: CellProps<T>) => ReactNode;

const Gap = memo(function Gap() {
  return <Stack style={styles.gap} />;
});

const styles = StyleSheet.create({
  content: { ...COLUMN, paddingHorizontal: GUTTER, paddingTop: 8 },
  wide: WIDE,
  flush: { paddingTop: 0 },
  header: { paddingBottom: 12 },
  footer: { paddingTop: 12 },
  gap: { height: CARD_GAP },
  cells: { marginHorizontal: -CARD_GAP / 2 },
  cell: { paddingHorizontal: CARD_GAP / 2 },
});
