import { absentees } from './absentees/routes';
import { account } from './account/routes';
import { announcements } from './announcements/routes';
import { attendance } from './attendance/routes';
import { auth } from './auth/routes';
import { changes } from './changes/routes';
import { classes } from './classes/routes';
import { dayReport } from './dayReport/routes';
import { enrollments } from './enrollments/routes';
import type { Feature } from './feature';
import { finance } from './finance/routes';
import { members } from './members/routes';
import { observations } from './observations/routes';
import { people } from './people/routes';
import { peopleFile } from './peopleFile/routes';
import { privacy } from './privacy/routes';
import { queue } from './queue/routes';
import { regions } from './regions/routes';
import { reports } from './reports/routes';
import { rollBook } from './rollBook/routes';
import { schools } from './schools/routes';
import { student } from './student/routes';
import { tests } from './tests/routes';
import { submissions } from './tests/submissions';
import { units } from './units/routes';
import { upkeep } from './upkeep/routes';

export const features: Feature[] = [
  auth,
  account,
  privacy,
  schools,
  regions,
  members,
  people,
  peopleFile,
  classes,
  enrollments,
  attendance,
  observations,
  queue,
  changes,
  reports,
  dayReport,
  absentees,
  rollBook,
  units,
  tests,
  submissions,
  finance,
  announcements,
  student,
  upkeep,
];
