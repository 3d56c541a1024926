import type { Route } from '@sunday-school/core';
import type { FastifyRequest } from 'fastify';
import type { Member } from '../access/gate';
import { wasDeleted } from '../db/repeats';
import type { Db } from '../db/schema';
import { Refusal } from '../support/refusal';

/** A change to a record that was deleted is no matter of permission, and deleting it again is done. */
export async function answerForDeleted(
  db: Db,
  { method }: Route,
  { caller, params }: FastifyRequest,
  error: unknown,
): Promise<object> {
  const { schoolKey } = (caller ?? {}) as Partial<Member>;
  const { id } = params as { id?: string };
  const isForbidden = error instanceof Refusal && error.code === 'forbidden';
  if (!isForbidden || method === 'GET' || !schoolKey || !id) throw error;
  if (!(await wasDeleted(db, schoolKey, id))) throw error;
  if (method !== 'DELETE') throw new Refusal('deleted_meanwhile');
  return {};
}
