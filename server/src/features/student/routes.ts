import { routes } from '@sunday-school/core';
import { sql } from 'kysely';
import { permitted } from '../../support/refusal';
import { classesOf } from '../enrollments/enrol';
import type { Feature } from '../feature';
import { listMarks } from '../people/attendance';
import { agendaOf } from './agenda';

export const student: Feature = ({ serve, db }) => {
  serve(routes.getMyAgenda, ({ caller, now }) => agendaOf(db, caller, now));

  serve(routes.listMyMarks, async ({ caller, params, query }) => {
    const personKey = caller.personKey ?? 0;
    const { key } = permitted((await classesOf(db, personKey)).find(({ id }) => id === params.id));
    return listMarks(db, caller, personKey, query, sql`classes.key = ${key}`);
  });
};
