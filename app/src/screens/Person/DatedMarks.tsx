import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Group, Pill, Skeleton, Stack, Tap, Txt } from '../../components/UI';
import { TARGET } from '../../constants/shape';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePages } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { showDay } from '../../utils/dates';

const SHOWN_AT_FIRST = 5;

/** A person's mark on every roll, newest first. A tap opens that sheet. */
export function DatedMarks({
  personId,
  namesClass,
}: {
  personId: string;
  namesClass: boolean;
}): ReactElement | null {
  const t = useText();
  const navigation = useStackNavigation();
  const [opened, setOpened] = useState(false);
  const { data, error, more } = usePages('listPersonMarks', {
    params: { id: personId },
    query: { limit: 52 },
  });
  if (!data) return error ? null : <Skeleton cards={1} />;
  const shown = opened ? data : data.slice(0, SHOWN_AT_FIRST);
  const showMore = shown.length < data.length ? () => setOpened(true) : more;
  return (
    <Group title={t('people.attendance')}>
      {shown.map(({ classId, className, date, present }) => (
        <Tap
          key={classId + date}
          style={styles.row}
          onPress={() => navigation.navigate('Sheet', { classId, date })}
        >
          <Stack grow gap={0}>
            <Txt>{showDay(date)}</Txt>
            {namesClass && <Txt kind="small">{className}</Txt>}
          </Stack>
          <Pill
            mood={present ? 'success' : 'error'}
            text={t(present ? 'people.present' : 'people.absent')}
          />
        </Tap>
      ))}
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
