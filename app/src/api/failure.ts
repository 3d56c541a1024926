import { errorAnswer, type ErrorAnswer } from '@sunday-school/core';

/**
 * - `offline`: no answer came from our server, whatever else may have answered.
 * - `busy`: our server could not do it now. The same request may work later.
 * - `signedOut`: the token is no longer good.
 * - `refused`: our server understood, and said no.
 */
export type FailureKind = 'offline' | 'busy' | 'signedOut' | 'refused';

/** The only error that leaves `api/`. Unlike axios's, it holds neither the token nor the request. */
export class Failure extends Error {
  override name = 'Failure';

  constructor(
    readonly kind: FailureKind,
    readonly answer?: ErrorAnswer,
  ) {
    super(answer?.code ?? kind);
  }
}

export const failedWith = (error: unknown, code: string): boolean =>
  error instanceof Failure && error.message === code;

/** The record that a refusal with this code says is stored. */
export function storedIn<Stored>(error: unknown, code: string): Stored | undefined {
  return failedWith(error, code) ? ((error as Failure).answer?.stored as Stored) : undefined;
}

export interface Reply {
  status: number;
  contentType: string;
  data: unknown;
}

/** A reply's data, if it is our server's yes. A Wi-Fi login page can answer with any status. */
export function readReply(
  { status, contentType, data }: Reply,
  expectedType = 'application/json',
): unknown {
  if (status === 200 && contentType.startsWith(expectedType)) {
    if (expectedType !== 'application/json' || (typeof data === 'object' && data !== null))
      return data;
  }
  const { data: answer } = errorAnswer.safeParse(data);
  if (!answer || status < 400) throw new Failure('offline');
  if (status === 401) throw new Failure('signedOut', answer);
  throw new Failure(status === 408 || status === 429 || status >= 500 ? 'busy' : 'refused', answer);
}
