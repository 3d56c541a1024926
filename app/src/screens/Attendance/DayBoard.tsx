import type { Day, SchoolClass } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { DayChips } from '../../components/sheets/DayChips';
import { byId, List } from '../../components/page/List';
import { Screen } from '../../components/page/Screen';
import { showStatus } from '../../components/sheets/sheetStatus';
import {
  Badge,
  Button,
  Chips,
  Inline,
  ItemCard,
  Notice,
  SearchField,
  Txt,
} from '../../components/UI';
import { useUnsavedNotices } from '../../components/sheets/UnsavedSheets';
import { useNoClassesPrompt } from '../../components/classes/useNoClassesPrompt';
import { useClassSearch } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Reading } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { LAST_CHECK } from '../../state/registers';
import { showDay } from '../../utils/dates';
import { dotted } from '../../utils/wording';
import { DayTally } from './DayTally';
import { useDaySummaries } from './useDaySummaries';

interface Props {
  classes: Reading<SchoolClass[]>;
  date: Day;
  onDate(day: Day): void;
}

const SEARCH_FROM = 9;

/** The day's classes, so that a secretary sees who has not reported. */
export function DayBoard({ classes, date, onDate }: Props): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const [filter, setFilter] = useState<'all' | 'untaken' | 'taken'>('all');
  const [query, setQuery] = useState('');
  const { summaries, recent } = useDaySummaries(useClassSearch(classes.data, query), date);
  const unsavedElsewhere = useUnsavedNotices(date);
  const noClasses = useNoClassesPrompt();
  const all = summaries ?? [];
  const groups = {
    all,
    untaken: all.filter(({ taken }) => !taken),
    taken: all.filter(({ taken }) => taken),
  };
  const count = classes.data?.length ?? 0;

  return (
    <Screen
      list
      title={t('sheet.title')}
      subtitle={showDay(date, 'long')}
      pinned={<DayChips value={date} onChange={onDate} recent={recent} />}
    >
      <List
        reading={{ ...classes, data: summaries && groups[filter], queryKey: LAST_CHECK }}
        rowHeight={110}
        keyOf={byId}
        narrowed={query !== ''}
        empty={
          count > 0
            ? {
                icon: 'checkmark-done',
                title: t(filter === 'untaken' ? 'sheet.allReported' : 'sheet.noneReported'),
              }
            : noClasses
        }
        header={
          count > 0 && (
            <>
              {unsavedElsewhere.map((notice) => (
                <Notice key={notice.text} {...notice} />
              ))}
              <DayTally date={date} />
              <Inline wrap>
                <Button
                  grow
                  low
                  kind="main"
                  label={t('day.title')}
                  onPress={() => navigation.navigate('DayReport', { date })}
                />
                <Button
                  grow
                  label={t('absent.title')}
                  onPress={() => navigation.navigate('Absentees')}
                />
              </Inline>
              {count >= SEARCH_FROM && (
                <SearchField label={t('class.search')} value={query} onChange={setQuery} />
              )}
              <Chips
                label={t('common.filter')}
                options={(['all', 'untaken', 'taken'] as const).map((value) => ({
                  value,
                  label: t(value === 'all' ? 'sheet.allClasses' : `sheet.${value}`),
                  count: groups[value].length,
                }))}
                value={filter}
                onChange={setFilter}
              />
            </>
          )
        }
        renderItem={({ item }) => {
          const { id, name, taken, unsaved, teacherNames, present, expected } = item;
          const { text, ...look } = showStatus(item);
          return (
            <ItemCard
              lead={<Badge {...look} />}
              title={name}
              detail={dotted(text, unsaved && t('sheet.unsaved'), teacherNames.join(', '))}
              {...(taken && {
                trail: <Txt kind="strong" tone="success">{`${present}/${expected}`}</Txt>,
              })}
              onPress={() => navigation.navigate('Sheet', { classId: id, date })}
            />
          );
        }}
      />
    </Screen>
  );
}
