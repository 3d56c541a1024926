import { CLASS_ROWS } from './classes';
import { DAY_REPORT_ROWS } from './dayReport';
import { FINANCE_ROWS } from './finance';
import { IMPORT_ROWS } from './import';
import { MEMBER_ROWS } from './members';
import { OFFICE_ROWS } from './office';
import { PEOPLE_ROWS } from './people';
import { SHEET_ROWS } from './sheets';
import { TEST_ROWS } from './tests';

/**
 * Every form and every button that stores something. `world` is a new school, with what `arrange` adds.
 *
 * - `name`; `file`, one or several under `app/src`; `route`, and `also` for others that it calls.
 * - `arrange(school, server)`: may give a `user`, in place of the secretary.
 * - `path(world)`, then `fill(page, world)`: gets there, and types or chooses.
 * - `leave`: the button that leaves, where that must ask first.
 * - `control(page, world)`: the button. `asks` is the one in its question, and `warns` what that says.
 * - `stored(world)`: reads the server. `saved` is what it gives afterwards.
 * - `ends(page, world)`: waits until the screen shows that it worked.
 * - `retry`: after a lost answer, `correct(page, world)` changes the form. Then `saved` is stored, and
 *   `says` is what the user is told, if it was refused. `stays` where the button is then still in reach.
 * - `colleague`: `acts(world)` first. Then `clash` is shown and the user's value chosen, or `says` is
 *   shown, or neither; `saved` is stored. A text in its place says why no colleague can.
 * - `isQueued`: it goes through the queue's route, so it cannot fail for want of a line.
 */
export const ROWS = [
  ...FINANCE_ROWS,
  ...CLASS_ROWS,
  ...PEOPLE_ROWS,
  ...IMPORT_ROWS,
  ...MEMBER_ROWS,
  ...SHEET_ROWS,
  ...DAY_REPORT_ROWS,
  ...TEST_ROWS,
  ...OFFICE_ROWS,
];

/** Files whose actions change nothing on the server. */
export const STORE_NOTHING = {
  'components/reports/AttendanceReport.tsx': 'prints',
  'components/page/InstallOffer.tsx': "opens the browser's own question",
  'screens/ClassDetail/rollBook/index.tsx': 'prints',
  'screens/DayReport/ShareDock.tsx': 'shares and prints',
  'screens/Finance/Exports.tsx': 'exports',
  'screens/Outbox/cards.tsx': 'edits the queue, which has a simulation of its own',
  'screens/Outbox/Remedy.tsx': 'edits the queue, which has a simulation of its own',
  'screens/People/index.tsx': 'exports',
  'screens/SignIn/ServerForm.tsx': 'chooses a server',
};

/** Writes that a screen makes by itself, with no form or button. */
export const UNPROMPTED = {
  markAnnouncementSeen: 'is repeated until it works, which student.spec.ts tries',
};
