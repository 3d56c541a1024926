import type { FinanceEntry } from '@sunday-school/core';
import { translate as t } from '../../i18n';
import type { PrintedPage } from '../../types/files';
import { showDay } from '../../utils/dates';
import { reportCsv } from '../../utils/reportCsv';
import { reportPage } from '../../utils/reportPage';
import { dotted, showCurrency, showMoney } from '../../utils/wording';
import type { Statement } from './statement';
import { describeEntry } from './wording';

type Amount = Pick<FinanceEntry, 'type' | 'amountCents'>;

const moneyColumns = (): string[] => [
  t('finance.income'),
  t('finance.expense'),
  t('finance.balanceColumn'),
];

/** The cells under Income and Expense. */
const sides = <Cell>(
  { type, amountCents }: Amount,
  write: (cents: number) => Cell,
): (Cell | '')[] => (type === 'income' ? [write(amountCents), ''] : ['', write(amountCents)]);

export function statementPage(
  statement: Statement,
  subtitle: string,
  currency: string,
): PrintedPage {
  const { lines, byCategory, incomeCents, expenseCents } = statement;
  const money = (cents: number): string => showMoney(cents, currency);
  const sums = [money(incomeCents), money(expenseCents)];
  const entries = {
    columns: [t('common.date'), t('finance.description'), ...moneyColumns()],
    wordColumns: 2,
    rows: [
      ['', t('finance.opening'), '', '', money(statement.openingBalanceCents)],
      ...lines.map((line) => [
        showDay(line.date),
        dotted(t(`finance.${line.category}`), describeEntry(line)),
        ...sides(line, money),
        money(line.balanceAfterCents),
      ]),
    ],
    totals: [['', t('finance.closing'), ...sums, money(statement.runningBalanceCents)]],
  };
  const categories = {
    heading: t('finance.byCategory'),
    columns: [t('finance.category'), t('finance.income'), t('finance.expense')],
    rows: byCategory.map((total) => [t(`finance.${total.category}`), ...sides(total, money)]),
    totals: [[t('report.total'), ...sums]],
  };
  const balance = `${t('finance.balance')}: ${money(statement.balanceCents)}`;
  return reportPage({
    title: t('finance.statement'),
    subtitle,
    parts: [entries, categories, balance],
  });
}

/** Bare numbers, with the currency in the headings, so that a spreadsheet can add them up. */
export function statementCsv(statement: Statement, currency: string): string {
  const { lines, byCategory, incomeCents, expenseCents, runningBalanceCents } = statement;
  const units = (cents: number): number => cents / 100;
  const headings = moneyColumns().map((name) => `${name} (${showCurrency(currency)})`);
  return reportCsv([
    [t('common.date'), t('finance.category'), t('finance.description'), ...headings],
    ['', '', t('finance.opening'), '', '', units(statement.openingBalanceCents)],
    ...lines.map((line) => [
      { day: line.date },
      t(`finance.${line.category}`),
      describeEntry(line),
      ...sides(line, units),
      units(line.balanceAfterCents),
    ]),
    ['', '', t('finance.closing'), ...[incomeCents, expenseCents, runningBalanceCents].map(units)],
    [],
    ...byCategory.map((total) => [
      '',
      t(`finance.${total.category}`),
      t('report.total'),
      ...sides(total, units),
      '',
    ]),
    ['', '', t('finance.balance'), '', '', units(statement.balanceCents)],
  ]);
}
