import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps, type ListRenderItem } from 'react-native';
import { COLUMN, GUTTER } from '../../constants/shape';
import type { PagedReading } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { BottomRoom } from './bottomRoom';
import { Unanswered } from './Loaded';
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
}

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
  ...list
}: Props<T>): ReactElement {
  const t = useText();
  const paddingBottom = useContext(BottomRoom);
  const { data, more } = reading;
  const header =
    repeatsAction && data?.length && empty?.action ? <Button {...empty.action} /> : given;
  const prompt: EmptyProps | undefined = narrowed
    ? { icon: 'search', title: t('common.nothingFound'), text: t('common.tryOtherSearch') }
    : empty;
  return (
    <FlatList
      windowSize={5}
      {...list}
      data={data}
      renderItem={renderItem}
      keyExtractor={keyOf}
      onEndReached={more}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      contentContainerStyle={[styles.content, flush && styles.flush, { paddingBottom }]}
      ListHeaderComponent={header ? <Stack style={!flush && styles.header}>{header}</Stack> : null}
      ListEmptyComponent={
        !data ? <Unanswered reading={reading} /> : prompt && <EmptyState {...prompt} />
      }
      ListFooterComponent={
        <Stack>
          {more && <Button kind="bare" label={t('common.showMore')} onPress={more} />}
          {footer}
        </Stack>
      }
      ItemSeparatorComponent={flush ? undefined : Gap}
    />
  );
}

const Gap = (): ReactElement => <Stack style={styles.gap} />;

const styles = StyleSheet.create({
  content: { ...COLUMN, paddingHorizontal: GUTTER, paddingTop: 8 },
  flush: { paddingTop: 0 },
  header: { paddingBottom: 12 },
  gap: { height: 8 },
});
