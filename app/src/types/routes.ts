import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Day } from '@sunday-school/core';
import type { ComponentType } from 'react';

export const CLASS_TABS = ['students', 'units', 'tests', 'observations', 'report'] as const;
export type ClassTab = (typeof CLASS_TABS)[number];

export type TabRoutes = {
  Dashboard: undefined;
  Classes: undefined;
  Attendance: undefined;
  More: undefined;
  MyClasses: undefined;
  MyTests: undefined;
  MyAnnouncements: undefined;
  MyProfile: undefined;
};

type OfClass = { classId: string };
type OfSheet = OfClass & { date: Day };
type OfPerson = { personId: string };
type OfMember = { membershipId: string };
type OfTest = { testId: string };

export type StackRoutes = {
  SignIn: undefined;
  Connecting: undefined;
  SchoolChoice: undefined;
  CreateSchool: { link?: string } | undefined;
  JoinSchool: undefined;
  Waiting: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;

  Sheet: OfSheet;
  SheetHistory: OfSheet;
  DayReport: { date: Day };
  Outbox: undefined;

  ClassDetail: OfClass & { tab?: ClassTab };
  ClassForm: Partial<OfClass> | undefined;
  Enrol: OfClass;
  MoveStudents: OfClass;
  ObservationForm: OfClass;
  Unit: { unitId: string };
  UnitForm: OfClass & { unitId?: string; copyOf?: string };
  TestBuilder: OfClass & Partial<OfTest> & { copyOf?: string };
  TestResults: OfTest;
  TakeTest: OfTest;
  MyClass: OfClass;
  AttendedClasses: undefined;
  AttendedTests: undefined;
  Reports: undefined;

  Absentees: undefined;
  People: undefined;
  Person: OfPerson;
  PersonForm: Partial<OfPerson & OfClass> | undefined;
  MergePeople: OfPerson;
  ImportPeople: undefined;

  Members: undefined;
  Request: OfMember & Partial<OfPerson>;
  ReviewRequests: undefined;
  Member: OfMember;
  Invite: undefined;

  Finance: undefined;
  Announcements: { highlight?: string } | undefined;
  Compose: undefined;
  Profile: undefined;
  SchoolSettings: undefined;
};

export type ScreenName = keyof StackRoutes;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: StackRoutes[Name] };
}

/** How to load each of a stack's screens, by its name. */
export type ScreenSet = Record<string, () => ComponentType<never>>;
