import { absenteeRoutes } from './absentees';
import { accountRoutes } from './account';
import { announcementRoutes } from './announcements';
import { attendanceRoutes } from './attendance';
import { authRoutes } from './auth';
import { changeRoutes } from './changes';
import { classRoutes } from './classes';
import { dayReportRoutes } from './dayReport';
import { financeRoutes } from './finance';
import { memberRoutes } from './members';
import { moveRoutes } from './moves';
import { observationRoutes } from './observations';
import { peopleRoutes } from './people';
import { peopleFileRoutes } from './peopleFile';
import { queueRoutes } from './queue';
import { regionRoutes } from './regions';
import { reportRoutes } from './reports';
import { rollBookRoutes } from './rollBook';
import { schoolRoutes } from './schools';
import { serverRoutes } from './server';
import { studentRoutes } from './student';
import { testRoutes } from './tests';
import { unitRoutes } from './units';

/** The whole API, by operation name. */
export const routes = {
  ...serverRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...schoolRoutes,
  ...regionRoutes,
  ...memberRoutes,
  ...peopleRoutes,
  ...peopleFileRoutes,
  ...classRoutes,
  ...moveRoutes,
  ...attendanceRoutes,
  ...observationRoutes,
  ...queueRoutes,
  ...changeRoutes,
  ...reportRoutes,
  ...absenteeRoutes,
  ...dayReportRoutes,
  ...rollBookRoutes,
  ...unitRoutes,
  ...testRoutes,
  ...financeRoutes,
  ...announcementRoutes,
  ...studentRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
