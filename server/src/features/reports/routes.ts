import { routes } from '@sunday-school/core';
import { sql } from 'kysely';
import { taughtBy } from '../../access/classes';
import { wholeList } from '../../db/paging';
import type { Feature } from '../feature';
import { ownUnit, unitPeriod } from '../units/records';
import { coverageOf } from './coverage';
import { dashboardOf } from './dashboard';
import { reportByClass, reportByStudent } from './period';
import { attendanceOf } from '../people/attendance';

export const reports: Feature = ({ serve, db }) => {
  serve(routes.getAttendanceReport, async ({ caller, query }) => {
    const coverage = await coverageOf(db, caller, query, query.classId);
    return query.by === 'class' ? reportByClass(db, coverage) : reportByStudent(db, coverage);
  });

  serve(routes.getDashboard, async ({ caller, query }) => {
    const unit = query.unitId ? await ownUnit(db, caller, query.unitId) : undefined;
    const period = unit ? await unitPeriod(db, unit.key, query) : query;
    return dashboardOf(db, await coverageOf(db, caller, period, unit?.classId));
  });

  serve(routes.getMyAttendance, async ({ caller }) => {
    const taught = await db
      .selectFrom('classes')
      .select('id')
      .where(sql<boolean>`key in (${taughtBy(caller)})`)
      .execute();
    const classes = await attendanceOf(db, caller.personKey ?? 0, caller.today);
    return wholeList(classes.filter(({ classId }) => !taught.some(({ id }) => id === classId)));
  });
};
