import type { Problem, RefusalCode } from '@sunday-school/core';

/** A request that is turned down. The error handler gives it its status and its words. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly values: Record<string, string | number> = {},
  ) {
    super(code);
  }
}

/** A refusal that shows the caller what is stored, so that they can decide. */
export class Conflict extends Refusal {
  constructor(
    code: RefusalCode,
    readonly stored: unknown,
  ) {
    super(code);
  }
}

export class InvalidInput extends Error {
  constructor(readonly problems: Record<string, Problem>) {
    super('invalid_input');
  }
}

/**
 * Returns a row that a scoped query found. An id of another school, one that the caller may not
 * see and one that does not exist all get the same refusal.
 */
export function permitted<T>(row: T | undefined | null | false): T {
  if (!row) throw new Refusal('forbidden');
  return row;
}

/** A cause that the operator can mend. The command prints it without a stack trace. */
export class OperatorError extends Error {}
