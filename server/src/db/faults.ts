const codeOf = (error: unknown): string => String((error as { code?: unknown }).code);

export const isDamage = (error: unknown): boolean => /^SQLITE_(CORRUPT|NOTADB)/.test(codeOf(error));

export const isLocked = (error: unknown): boolean => codeOf(error) === 'SQLITE_BUSY';

/** The database's disk is full, failing or read-only. The numbers are PostgreSQL's for the same. */
export const isRefusedWrite = (error: unknown): boolean =>
  /^(SQLITE_(FULL|IOERR|READONLY)|53100$|58030$|25006$)/.test(codeOf(error));

/** For a failure of a disk or a file, whose message quotes no user's data. */
export function causeOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return isDamage(error) ? `the database is damaged (${message})` : message || String(code);
}
