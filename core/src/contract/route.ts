import { z } from 'zod';
import type { Callers } from '../rules/rights';
import type { Address } from './addresses';

/** One route of the API. The server, the app's client and the OpenAPI document all read it. */
export interface Route extends Address {
  summary: string;
  who: Callers;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** In place of the general limit on a body's size. */
  bodyBytes?: number;
  answer: z.ZodType;
}

export type RouteTable = Record<string, Route>;

type Part = 'params' | 'query' | 'body';
type Bytes<R> = R extends { consumes: 'application/octet-stream' } ? { body: Uint8Array } : unknown;

/** What a caller sends. */
export type Sent<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> } & Bytes<R>;
/** What a handler receives, checked and normalised. */
export type Received<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> } & Bytes<R>;
export type Answer<R extends Route> = z.output<R['answer']>;

export const errorAnswer = z.object({
  code: z.string(),
  /** In the language of the request's `Accept-Language`. */
  message: z.string(),
  /** For bad input: the problem of each field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** For `changed_meanwhile` and `stored_differently`: the record as it stands. */
  stored: z.unknown().optional(),
});
export type ErrorAnswer = z.output<typeof errorAnswer>;
