import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { STAFF } from '../rules/rights';
import { addresses } from './addresses';
import { receipt, saveId } from './attendance';
import { authorName, byId, day, editOf, id, optional, pageOf, paging, prose } from './fields';
import type { RouteTable } from './route';

export const observation = z.object({
  id,
  saveId,
  classId: id,
  personId: id.nullable(),
  personName: z.string().nullable(),
  date: day,
  text: z.string(),
  /** It notes that the person was contacted about their absence. */
  contact: z.boolean(),
  /** The author's membership. */
  authorId: id,
  authorName,
});
export type Observation = z.output<typeof observation>;

export const observationForm = z.object({
  date: day,
  text: prose(1, LIMITS.observationLength),
  personId: optional(id),
});

export const newObservation = observationForm.extend({ contact: z.boolean().optional() });

export const observationRoutes = {
  listObservations: {
    ...addresses.listObservations,
    summary: "A class's observations, newest first",
    who: STAFF,
    params: byId,
    query: z.object(paging),
    answer: pageOf(observation),
  },
  listPersonObservations: {
    ...addresses.listPersonObservations,
    summary: "The observations about a person in the caller's classes, newest first",
    who: STAFF,
    params: byId,
    query: z.object(paging),
    answer: pageOf(observation),
  },
  addObservation: {
    ...addresses.addObservation,
    summary: 'Records an observation of today or earlier, once for each saveId',
    who: STAFF,
    params: byId,
    body: newObservation.extend({ saveId: saveId.optional() }),
    // A repeat that arrives after the observation was deleted has only its saveId to answer with.
    answer: observation.partial().extend({ saveId }),
  },
  updateObservation: {
    ...addresses.updateObservation,
    summary: 'Edits an observation. A teacher may edit only their own.',
    who: STAFF,
    params: byId,
    body: editOf(observationForm),
    answer: observation.extend({ receipt: receipt.optional() }),
  },
  deleteObservation: {
    ...addresses.deleteObservation,
    summary: 'Deletes an observation. A teacher may delete only their own.',
    who: STAFF,
    params: byId,
    answer: z.object({ receipt: receipt.optional() }),
  },
} as const satisfies RouteTable;
