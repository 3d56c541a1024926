import type { RollBook } from '@sunday-school/core';
import { memo } from 'react';
import { Icon, Inline, Stack, Txt, type IconName, type Tone } from '../../../components/UI';
import { Table } from '../../../components/UI/Table';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useText } from '../../../hooks/useText';
import { showDay } from '../../../utils/dates';
import { CELL_KINDS, distinctNames, kindOf, showTally, totalLines, type CellKind } from './entries';

const SIGNS: Record<CellKind, { icon?: IconName; tone?: Tone }> = {
  present: { icon: 'checkmark-circle', tone: 'success' },
  absent: { icon: 'close', tone: 'error' },
  notOnRoll: {},
  figuresOnly: { icon: 'remove' },
};

interface Props {
  book: RollBook;
  classId: string;
  currency: string;
}

/** The period's totals stand under the names, where they stay in view. */
export const Grid = memo(function Grid({ book, classId, currency }: Props) {
  const t = useText();
  const navigation = useStackNavigation();
  const { dates, students } = book;
  const nameOf = distinctNames(students);
  const spansYears = new Set(dates.map(({ date }) => date.slice(0, 4))).size > 1;
  const signs = new Map(
    CELL_KINDS.map((kind) => [kind, { ...SIGNS[kind], label: t(`rollBook.${kind}`) }]),
  );
  return (
    <Stack>
      <Table
        label={t('rollBook.title')}
        columns={[
          { title: t('term.student') },
          ...dates.map(({ date }) => ({
            title: showDay(date, spansYears ? 'full' : 'short').replace(/ (?=\S+$)/, '\n'),
            label: t('rollBook.openSheet', { date: showDay(date) }),
            onPress: () => navigation.navigate('Sheet', { classId, date }),
          })),
        ]}
        rows={students.map((student) => ({
          key: student.personId,
          title: nameOf(student),
          detail: showTally(student),
          onPress: () => navigation.navigate('Person', { personId: student.personId }),
          cells: dates.map((one, at) => signs.get(kindOf(student.marks[at], one)) ?? ''),
        }))}
        totals={totalLines(currency).map(({ title, show }) => ({
          key: title,
          title,
          detail: show(book),
          cells: dates.map(show),
        }))}
      />
      <Inline wrap gap={12}>
        {[...signs.values()].map(({ icon, tone, label }) => (
          <Inline key={label} gap={4}>
            {icon && <Icon name={icon} tone={tone} size={16} />}
            <Txt kind="caption">{icon ? label : `${t('rollBook.emptyCell')}: ${label}`}</Txt>
          </Inline>
        ))}
      </Inline>
    </Stack>
  );
});
