import type { FastifyRequest } from 'fastify';
import { isFamiliar, networkOf, type Buckets } from '../../access/throttle';
import type { Db } from '../../db/schema';

/** Where a request comes from, as far as can be told without a cookie. */
export interface Visitor {
  network: string;
  /** A kind of browser on that network. */
  browser: string;
}

export function visitorOf({ ip, headers }: FastifyRequest): Visitor {
  const network = networkOf(ip);
  return {
    network,
    browser: [network, headers['user-agent'], headers['accept-language']].join('\n'),
  };
}

/**
 * What a try at an account's password is counted against. One browser cannot use up its network's
 * tries, nor one network the account's. A browser that has had the right password keeps its own
 * tries, whatever happens elsewhere.
 */
export async function guessBuckets(
  db: Db,
  email: string,
  { network, browser }: Visitor,
  now: number,
): Promise<Buckets> {
  const own: Buckets = { signInBrowser: [email, browser] };
  if (await isFamiliar(db, email, browser, now)) return own;
  return { ...own, signInNetwork: [email, network], signInAccount: email, signInAddress: network };
}
