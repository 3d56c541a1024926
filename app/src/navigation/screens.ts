import { LEADERS, ROLES, SECRETARY, STAFF, type Role } from '@sunday-school/core';
import type { ComponentType } from 'react';
import { AbsenteesScreen } from '../screens/Absentees';
import { AnnouncementsScreen } from '../screens/Announcements';
import { ComposeScreen } from '../screens/Announcements/Compose';
import { ClassDetailScreen } from '../screens/ClassDetail';
import { EnrolScreen } from '../screens/ClassDetail/Enrol';
import { MoveStudentsScreen } from '../screens/ClassDetail/MoveStudents';
import { ObservationFormScreen } from '../screens/ClassDetail/ObservationForm';
import { ClassFormScreen } from '../screens/Classes/ClassForm';
import { DayReportScreen } from '../screens/DayReport';
import { FinanceScreen } from '../screens/Finance';
import { ImportPeopleScreen } from '../screens/ImportPeople';
import { InviteScreen } from '../screens/Invite';
import { MemberScreen } from '../screens/Member';
import { MembersScreen } from '../screens/Members';
import { ReviewRequestsScreen } from '../screens/Members/ReviewRequests';
import { MyClassesScreen } from '../screens/MyClasses';
import { MyClassScreen } from '../screens/MyClasses/MyClass';
import { MyTestsScreen } from '../screens/MyTests';
import { PeopleScreen } from '../screens/People';
import { PersonScreen } from '../screens/Person';
import { MergePeopleScreen } from '../screens/Person/MergePeople';
import { PersonFormScreen } from '../screens/Person/PersonForm';
import { ProfileScreen } from '../screens/Profile';
import { ReportsScreen } from '../screens/Reports';
import { RequestScreen } from '../screens/Request';
import { SchoolSettingsScreen } from '../screens/SchoolSettings';
import { SheetScreen } from '../screens/Sheet';
import { SheetHistoryScreen } from '../screens/Sheet/History';
import { TakeTestScreen } from '../screens/TakeTest';
import { TestBuilderScreen } from '../screens/TestBuilder';
import { TestResultsScreen } from '../screens/TestResults';
import { UnitScreen } from '../screens/Unit';
import { UnitFormScreen } from '../screens/Unit/UnitForm';
import type { ScreenName, ScreenProps } from '../types/routes';

export interface MemberScreenEntry<Name extends ScreenName> {
  /** Its URL on the web. */
  path: string;
  who: readonly Role[];
  /** A screen's module runs when it is first named, which a start must not wait for. */
  load(): ComponentType<ScreenProps<Name>>;
}

/** The screens that lie above a member's tabs. Anyone else who opens one gets a permission error. */
export const MEMBER_SCREENS: { [Name in ScreenName]?: MemberScreenEntry<Name> } = {
  Sheet: { path: 'classes/:classId/attendance/:date', who: STAFF, load: () => SheetScreen },
  SheetHistory: {
    path: 'classes/:classId/attendance/:date/history',
    who: STAFF,
    load: () => SheetHistoryScreen,
  },
  DayReport: { path: 'day-report/:date', who: STAFF, load: () => DayReportScreen },
  ClassDetail: { path: 'classes/:classId', who: STAFF, load: () => ClassDetailScreen },
  ClassForm: { path: 'edit-class', who: STAFF, load: () => ClassFormScreen },
  Enrol: { path: 'classes/:classId/enrol', who: STAFF, load: () => EnrolScreen },
  MoveStudents: { path: 'classes/:classId/move', who: STAFF, load: () => MoveStudentsScreen },
  ObservationForm: {
    path: 'classes/:classId/observe',
    who: STAFF,
    load: () => ObservationFormScreen,
  },
  Unit: { path: 'units/:unitId', who: ROLES, load: () => UnitScreen },
  UnitForm: { path: 'classes/:classId/edit-unit', who: STAFF, load: () => UnitFormScreen },
  TestBuilder: { path: 'classes/:classId/edit-test', who: STAFF, load: () => TestBuilderScreen },
  TestResults: { path: 'tests/:testId/results', who: STAFF, load: () => TestResultsScreen },
  TakeTest: { path: 'tests/:testId', who: ROLES, load: () => TakeTestScreen },
  MyClass: { path: 'my-classes/:classId', who: ROLES, load: () => MyClassScreen },
  AttendedClasses: { path: 'as-student/classes', who: STAFF, load: () => MyClassesScreen },
  AttendedTests: { path: 'as-student/tests', who: STAFF, load: () => MyTestsScreen },
  Reports: { path: 'reports', who: STAFF, load: () => ReportsScreen },
  Absentees: { path: 'absentees', who: STAFF, load: () => AbsenteesScreen },
  People: { path: 'people', who: STAFF, load: () => PeopleScreen },
  Person: { path: 'people/:personId', who: STAFF, load: () => PersonScreen },
  PersonForm: { path: 'edit-person', who: STAFF, load: () => PersonFormScreen },
  MergePeople: { path: 'people/:personId/merge', who: SECRETARY, load: () => MergePeopleScreen },
  ImportPeople: { path: 'import-people', who: LEADERS, load: () => ImportPeopleScreen },
  Members: { path: 'members', who: SECRETARY, load: () => MembersScreen },
  Member: { path: 'members/:membershipId', who: SECRETARY, load: () => MemberScreen },
  Request: { path: 'requests/:membershipId', who: SECRETARY, load: () => RequestScreen },
  ReviewRequests: { path: 'review-requests', who: SECRETARY, load: () => ReviewRequestsScreen },
  Invite: { path: 'invite', who: LEADERS, load: () => InviteScreen },
  Finance: { path: 'finance', who: SECRETARY, load: () => FinanceScreen },
  Announcements: { path: 'announcements', who: ROLES, load: () => AnnouncementsScreen },
  Compose: { path: 'announce', who: STAFF, load: () => ComposeScreen },
  Profile: { path: 'profile', who: ROLES, load: () => ProfileScreen },
  SchoolSettings: { path: 'school', who: SECRETARY, load: () => SchoolSettingsScreen },
};
