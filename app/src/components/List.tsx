import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps, type ListRenderItem } from 'react-native';
import { COLUMN, GUTTER } from '../constants/shape';
import type { PagedReading } from '../hooks/useRead';
import { useText } from '../hooks/useText';
import { BottomRoom } from './bottomRoom';
import { Unanswered } from './Loaded';
import { Button, EmptyState, Stack, type EmptyProps } from './UI';

interface Props<T> extends Pick<FlatListProps<T>, 'windowSize'> {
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
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={
        !data ? <Unanswered reading={reading} /> : prompt && <EmptyState {...prompt} />
      }
      ListFooterComponent={
        <Stack>
          {more && <Button kind="bare" label={t('common.showMore')} onPress={more} />}
          {footer}
        </Stack>
      }
      ItemSeparatorComponent={Gap}
    />
  );
}

const Gap = (): ReactElement => <Stack style={styles.gap} />;

const styles = StyleSheet.create({
  content: { ...COLUMN, paddingHorizontal: GUTTER, paddingTop: 8 },
  header: { paddingBottom: 12 },
  gap: { height: 8 },
});
