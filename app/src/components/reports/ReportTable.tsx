import { nameSearch } from '@sunday-school/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useSchool } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import {
  inOrder,
  showFigures,
  titleOf,
  type Order,
  type PeriodLine,
  type PeriodTable,
  type ReportKind,
} from '../../utils/periodTable';
import { EmptyState, SearchField, Txt } from '../UI';
import { Table, type TableColumn, type TableRow } from '../UI/Table';

interface Props {
  title: string;
  by: ReportKind;
  table: PeriodTable;
  order: Order;
  onOrder(order: Order): void;
}

/** A period's lines. A heading sorts them, a name opens its class or person, and students can be searched. */
export function ReportTable({ title, by, table, order, onOrder }: Props): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { currency } = useSchool().school;
  const [query, setQuery] = useState('');
  const { all, search, total } = useMemo(() => {
    const rowOf = (line: PeriodLine): TableRow => ({
      key: line.id,
      title: line.name,
      detail: line.classes,
      cells: showFigures(table, line, currency),
    });
    const open = (id: string): void =>
      by === 'class'
        ? navigation.navigate('ClassDetail', { classId: id, tab: 'report' })
        : navigation.navigate('Person', { personId: id });
    const all = table.lines.map((line) => ({
      ...line,
      ...rowOf(line),
      onPress: () => open(line.id),
    }));
    return { all, search: nameSearch(all, ({ name }) => name), total: rowOf(table.total) };
  }, [table, by, currency, navigation]);
  const rows = useMemo(() => inOrder(search(query), order), [search, query, order]);

  function heading(column: Order['by'], text: string): TableColumn {
    const isSorted = order.by === column;
    return {
      title: text,
      label: t('report.sortBy', { column: text }),
      sorted: isSorted ? (order.descending ? 'descending' : 'ascending') : undefined,
      onPress: () =>
        onOrder({ by: column, descending: isSorted ? !order.descending : column !== 'name' }),
    };
  }

  return (
    <>
      {by === 'student' && (
        <SearchField label={t('report.search')} value={query} onChange={setQuery} />
      )}
      {rows.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('common.nothingFound')}
          text={t('common.tryOtherSearch')}
        />
      ) : (
        <Table
          label={title}
          columns={[
            heading('name', table.headings[0] ?? ''),
            ...table.columns.map((column) => heading(column, titleOf(table, column))),
          ]}
          rows={rows}
          totals={rows.length === all.length ? [total] : undefined}
        />
      )}
      {!!table.note && <Txt kind="small">{table.note}</Txt>}
    </>
  );
}
