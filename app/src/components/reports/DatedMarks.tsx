import type { PersonMark } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Group, Pill, Skeleton, Stack, Tap, Txt, View } from '../UI';
import { TARGET } from '../../constants/shape';
import type { PagedReading } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { showDay } from '../../utils/dates';

const SHOWN_AT_FIRST = 5;
export const MARKS_PER_PAGE = 52;

/** A person's mark on every roll, newest first. */
export function DatedMarks({
  marks: { data, error, more },
  namesClass,
  onOpen,
}: {
  marks: PagedReading<PersonMark>;
  namesClass?: boolean;
  onOpen?(sheet: Pick<PersonMark, 'classId' | 'date'>): void;
}): ReactElement | null {
  const t = useText();
  const [opened, setOpened] = useState(false);
  if (!data) return error ? null : <Skeleton cards={1} />;
  const shown = opened ? data : data.slice(0, SHOWN_AT_FIRST);
  const showMore = shown.length < data.length ? () => setOpened(true) : more;
  return (
    <Group title={t('people.attendance')}>
      {shown.map(({ classId, className, date, present }) => {
        const row = (
          <View key={classId + date} style={styles.row}>
            <Stack grow gap={0}>
              <Txt>{showDay(date)}</Txt>
              {namesClass && <Txt kind="small">{className}</Txt>}
            </Stack>
            <Pill
              mood={present ? 'success' : 'error'}
              text={t(present ? 'people.present' : 'people.absent')}
            />
          </View>
        );
        return onOpen ? (
          <Tap key={row.key} onPress={() => onOpen({ classId, date })}>
            {row}
          </Tap>
        ) : (
          row
        );
      })}
      {showMore && <Button kind="bare" label={t('common.showMore')} onPress={showMore} />}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
});
