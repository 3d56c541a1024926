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
  component: ComponentType<ScreenProps<Name>>;
}

/** The screens that lie above a member's tabs. Anyone else who opens one gets a permission error. */
export const MEMBER_SCREENS: { [Name in ScreenName]?: MemberScreenEntry<Name> } = {
  Sheet: { path: 'classes/:classId/attendance/:date', who: STAFF, component: SheetScreen },
  SheetHistory: {
    path: 'classes/:classId/attendance/:date/history',
    who: STAFF,
    component: SheetHistoryScreen,
  },
  DayReport: { path: 'day-report/:date', who: STAFF, component: DayReportScreen },
  ClassDetail: { path: 'classes/:classId', who: STAFF, component: ClassDetailScreen },
  ClassForm: { path: 'edit-class', who: STAFF, component: ClassFormScreen },
  Enrol: { path: 'classes/:classId/enrol', who: STAFF, component: EnrolScreen },
  MoveStudents: { path: 'classes/:classId/move', who: STAFF, component: MoveStudentsScreen },
  ObservationForm: {
    path: 'classes/:classId/observe',
    who: STAFF,
    component: ObservationFormScreen,
  },
  Unit: { path: 'units/:unitId', who: ROLES, component: UnitScreen },
  UnitForm: { path: 'classes/:classId/edit-unit', who: STAFF, component: UnitFormScreen },
  TestBuilder: { path: 'classes/:classId/edit-test', who: STAFF, component: TestBuilderScreen },
  TestResults: { path: 'tests/:testId/results', who: STAFF, component: TestResultsScreen },
  TakeTest: { path: 'tests/:testId', who: ROLES, component: TakeTestScreen },
  MyClass: { path: 'my-classes/:classId', who: ROLES, component: MyClassScreen },
  AttendedClasses: { path: 'as-student/classes', who: STAFF, component: MyClassesScreen },
  AttendedTests: { path: 'as-student/tests', who: STAFF, component: MyTestsScreen },
  Reports: { path: 'reports', who: STAFF, component: ReportsScreen },
  Absentees: { path: 'absentees', who: STAFF, component: AbsenteesScreen },
  People: { path: 'people', who: STAFF, component: PeopleScreen },
  Person: { path: 'people/:personId', who: STAFF, component: PersonScreen },
  PersonForm: { path: 'edit-person', who: STAFF, component: PersonFormScreen },
  MergePeople: { path: 'people/:personId/merge', who: SECRETARY, component: MergePeopleScreen },
  ImportPeople: { path: 'import-people', who: LEADERS, component: ImportPeopleScreen },
  Members: { path: 'members', who: SECRETARY, component: MembersScreen },
  Member: { path: 'members/:membershipId', who: SECRETARY, component: MemberScreen },
  Request: { path: 'requests/:membershipId', who: SECRETARY, component: RequestScreen },
  ReviewRequests: { path: 'review-requests', who: SECRETARY, component: ReviewRequestsScreen },
  Invite: { path: 'invite', who: LEADERS, component: InviteScreen },
  Finance: { path: 'finance', who: SECRETARY, component: FinanceScreen },
  Announcements: { path: 'announcements', who: ROLES, component: AnnouncementsScreen },
  Compose: { path: 'announce', who: STAFF, component: ComposeScreen },
  Profile: { path: 'profile', who: ROLES, component: ProfileScreen },
  SchoolSettings: { path: 'school', who: SECRETARY, component: SchoolSettingsScreen },
};
