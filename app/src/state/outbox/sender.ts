import { LIMITS, toInstant, type Day, type QueueEntry } from '@sunday-school/core';
import type { Output } from '../../api/client';
import { Failure } from '../../api/failure';
import type { Parts } from '../parts';
import type { Entry } from './entries';
import { toWire } from './requests';

/** Of a request's JSON. More could not arrive on a slow line before the request is given up. */
const MOST_CHARACTERS = 500_000;
/** A request that fails after this long was too large for the line, rather than without one. */
const SLOW_MS = 10_000;

export interface Receipt extends Output<'sendQueue'> {
  sent: Entry[];
}

/** Sends the first of these entries. It throws where they must wait for another try. */
export type Sender = (
  waiting: Entry[],
  date: Day | undefined,
  signal: AbortSignal,
) => Promise<Receipt>;

/**
 * After a request that the line or the server could not take, the next is smaller. So a backlog gets
 * through the slowest line, and an entry that makes the server fail holds up none before it.
 */
export function createSender({ call, now }: Pick<Parts, 'call' | 'now'>): Sender {
  let most: number = LIMITS.entriesPerRequest;

  function pack(waiting: Entry[]): QueueEntry[] {
    const packed: QueueEntry[] = [];
    let characters = 0;
    for (const entry of waiting.slice(0, most)) {
      const wire = toWire(entry);
      characters += JSON.stringify(wire).length;
      if (characters > MOST_CHARACTERS && packed.length > 0) break;
      packed.push(wire);
    }
    return packed;
  }

  return async function send(waiting, date, signal) {
    const entries = pack(waiting);
    const sent = waiting.slice(0, entries.length);
    const began = now();
    try {
      const body = { sentAt: toInstant(began), entries, date };
      const { results, registers } = await call('sendQueue', { body }, { signal });
      // Whatever else answers in the server's place does not know these.
      if (!sent.every(({ saveId }, index) => results?.[index]?.saveId === saveId))
        throw new Failure('offline');
      most = Math.min(LIMITS.entriesPerRequest, 2 * most);
      return { sent, results, registers };
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      const { kind, answer } = error;
      // A user who no longer takes rolls is refused all at once.
      if (kind === 'refused' && answer && (answer.code === 'forbidden' || sent.length === 1)) {
        const refusal = { code: answer.code, message: answer.message };
        const results = sent.map(({ saveId }) => ({ saveId, error: refusal }));
        return { sent, results, registers: [] };
      }
      if (kind !== 'offline' || now() - began > SLOW_MS) most = Math.ceil(sent.length / 4);
      if (kind === 'refused' && sent.length > 1) return send(waiting, date, signal);
      throw error;
    }
  };
}
