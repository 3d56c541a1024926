import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { TIGHT_GAP } from '../../../components/page/Screen';
import { Button, Inline, SearchField, Stack } from '../../../components/UI';
import { useText } from '../../../hooks/useText';

interface Props {
  search: StoreApi<string>;
  field: Ref<TextInput>;
  onEnter(): void;
  onAllPresent(): void;
}

/** The search, and "All present", which makes way for it: it would mark rows that are not in view. */
export function Tools({ search, field, onEnter, onAllPresent }: Props): ReactElement {
  const t = useText();
  const typed = useStore(search);
  return (
    <Inline gap={TIGHT_GAP}>
      <Stack grow>
        <SearchField
          low
          ref={field}
          label={t('sheet.search')}
          value={typed}
          onChange={(text) => search.setState(text)}
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={onEnter}
        />
      </Stack>
      {typed === '' && (
        <Stack style={{ maxWidth: '50%' }}>
          <Button label={t('sheet.allPresent')} onPress={onAllPresent} />
        </Stack>
      )}
    </Inline>
  );
}
