import {
  isSameValue,
  LIMITS,
  signedCents,
  type FinanceSummary,
  type Period,
  type StatementLine,
} from '@sunday-school/core';
import { call } from '../../api/client';
import { Failure } from '../../api/failure';
import { translate } from '../../i18n';

export interface Statement extends FinanceSummary {
  /** Every entry of the period, oldest first. */
  lines: StatementLine[];
}

async function fetchLines(period: Period): Promise<StatementLine[]> {
  const lines: StatementLine[] = [];
  let cursor: string | undefined;
  do {
    const page = await call('listFinance', {
      query: { ...period, limit: LIMITS.pageSize, cursor },
    });
    lines.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return lines.reverse();
}

function addsUp({ lines, openingBalanceCents, runningBalanceCents }: Statement): boolean {
  let balance = openingBalanceCents;
  for (const line of lines) {
    balance += signedCents(line);
    if (balance !== line.balanceAfterCents) return false;
  }
  return balance === runningBalanceCents;
}

/** It takes several requests, so it fails where a colleague's change between them would show. */
export async function fetchStatement(period: Period): Promise<Statement> {
  const before = await call('getFinanceSummary', { query: period });
  const statement = { ...before, lines: await fetchLines(period) };
  const after = await call('getFinanceSummary', { query: period });
  if (isSameValue(before, after) && addsUp(statement)) return statement;
  const message = translate('finance.changedMeanwhile');
  throw new Failure('refused', { code: 'changed_meanwhile', message });
}
