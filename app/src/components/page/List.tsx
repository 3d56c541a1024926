import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatListProps,
  type ListRenderItem,
} from 'react-native';
import { COLUMN, GUTTER, LEAST_CARD_WIDTH, WIDE } from '../../constants/shape';
import type { PagedReading } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { useWideRoom } from '../../hooks/useWideRoom';
import { ContentFrame } from './contentFrame';
import { Unanswered } from './Loaded';
import { PullToRefresh } from './PullToRefresh';
import { Updated } from './Updated';
import { Button, EmptyState, Stack, type EmptyProps } from '../UI';

interface Props<T> extends Pick<
  FlatListProps<T>,
  'windowSize' | 'initialNumToRender' | 'onViewableItemsChanged'
> {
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
}

const CARD_GAP = 8;

export const byId = ({ id }: { id: string }): string => id;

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
  ...list
}: Props<T>): ReactElement {
  const t = useText();
  const { paddingBottom, wide, refreshes } = useContext(ContentFrame);
  const fitting = Math.floor(useWideRoom() / (LEAST_CARD_WIDTH * useWindowDimensions().fontScale));
  const columns = wide && !oneColumn ? Math.max(1, fitting) : 1;
  const renderCell: ListRenderItem<T> = (info) => (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderItem(info)}</View>
  );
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
      renderItem={renderItem}
      {...(columns > 1 && {
        numColumns: columns,
        columnWrapperStyle: styles.cells,
        renderItem: renderCell,
      })}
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

const Gap = (): ReactElement => <Stack style={styles.gap} />;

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
