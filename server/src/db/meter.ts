import { SqliteQueryCompiler, type CompiledQuery, type KyselyPlugin, type QueryId } from 'kysely';

/** About what a row takes besides its text: its numbers, and its entries in indexes. */
export const ROW_BYTES = 100;

const WRITES = /^\s*(insert into|update) "?(\w+)/;

const textBytes = (values: readonly unknown[]): number =>
  values.reduce<number>(
    (sum, one) => sum + (typeof one === 'string' ? Buffer.byteLength(one) : 0),
    0,
  );

/** Reports what each statement stored: its text, and its new rows. A report that throws fails it. */
export function meter(report: (table: string, bytes: number) => void): KyselyPlugin {
  const statements = new WeakMap<QueryId, CompiledQuery>();
  return {
    transformQuery({ node, queryId }) {
      statements.set(queryId, new SqliteQueryCompiler().compileQuery(node, queryId));
      return node;
    },
    async transformResult({ result, queryId }) {
      const { sql = '', parameters = [] } = statements.get(queryId) ?? {};
      const [, verb, table] = WRITES.exec(sql) ?? [];
      const rows = Number(result.numAffectedRows ?? result.rows.length);
      if (table && rows > 0)
        report(table, textBytes(parameters) + (verb === 'update' ? 0 : rows * ROW_BYTES));
      return result;
    },
  };
}
