/* All that it takes to call the API. The app starts on this file, and so builds no schema. */

export interface Address {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api`. */
  path: string;
  /** The body's media type, where it is not JSON. Bytes arrive as they are, without a schema. */
  consumes?: 'application/x-www-form-urlencoded' | 'application/octet-stream';
  /** The answer's media type, where it is text and not JSON. */
  produces?: 'text/html' | 'text/csv';
  /** A user's file takes long to send and to read. */
  carriesFile?: true;
}

export const addresses = {
  health: { method: 'GET', path: '/health' },
  getOpenApi: { method: 'GET', path: '/openapi.json' },
  showPrivacyPage: { method: 'GET', path: '/privacy', produces: 'text/html' },

  showSignInPage: { method: 'GET', path: '/auth/authorize', produces: 'text/html' },
  submitSignInPage: {
    method: 'POST',
    path: '/auth/authorize',
    consumes: 'application/x-www-form-urlencoded',
    produces: 'text/html',
  },
  showPasswordPage: { method: 'GET', path: '/auth/password', produces: 'text/html' },
  submitPasswordPage: {
    method: 'POST',
    path: '/auth/password',
    consumes: 'application/x-www-form-urlencoded',
    produces: 'text/html',
  },
  signIn: { method: 'POST', path: '/auth/signin' },
  changePassword: { method: 'POST', path: '/me/password' },
  signOut: { method: 'POST', path: '/auth/signout' },

  updateProfile: { method: 'PATCH', path: '/me' },
  previewDeletion: { method: 'GET', path: '/deletion-requests/preview' },
  requestDeletion: { method: 'POST', path: '/deletion-requests' },
  deleteSchool: { method: 'DELETE', path: '/schools/:id' },

  getMe: { method: 'GET', path: '/me' },
  listSchools: { method: 'GET', path: '/schools' },
  getFirstSteps: { method: 'GET', path: '/first-steps' },
  createSchool: { method: 'POST', path: '/schools' },
  updateSchool: { method: 'PATCH', path: '/schools/:id' },
  replaceJoinCode: { method: 'POST', path: '/schools/:id/join-code' },

  listRegions: { method: 'GET', path: '/regions' },

  joinSchool: { method: 'POST', path: '/schools/join' },
  listMemberships: { method: 'GET', path: '/memberships' },
  countMemberships: { method: 'GET', path: '/memberships/counts' },
  listDecisions: { method: 'GET', path: '/memberships/history' },
  getMembership: { method: 'GET', path: '/memberships/:id' },
  listSuggestions: { method: 'GET', path: '/memberships/:id/suggestions' },
  approveMembership: { method: 'POST', path: '/memberships/:id/approve' },
  rejectMembership: { method: 'POST', path: '/memberships/:id/reject' },
  previewRelink: { method: 'GET', path: '/memberships/:id/relink' },
  updateMembership: { method: 'PATCH', path: '/memberships/:id' },
  endMembership: { method: 'DELETE', path: '/memberships/:id' },
  issuePasswordLink: { method: 'POST', path: '/memberships/:id/password-link' },

  listPeople: { method: 'GET', path: '/people' },
  listErasures: { method: 'GET', path: '/people/erasures' },
  listSimilarPeople: { method: 'GET', path: '/people/similar' },
  getPerson: { method: 'GET', path: '/people/:id' },
  listPersonMarks: { method: 'GET', path: '/people/:id/attendance' },
  createPerson: { method: 'POST', path: '/people' },
  updatePerson: { method: 'PATCH', path: '/people/:id' },
  previewMerge: { method: 'GET', path: '/people/:id/merge' },
  mergePeople: { method: 'POST', path: '/people/:id/merge' },
  erasePerson: { method: 'POST', path: '/people/:id/erase' },
  callOffErasure: { method: 'DELETE', path: '/people/:id/erase' },

  importPeople: {
    method: 'POST',
    path: '/people/import',
    consumes: 'application/octet-stream',
    carriesFile: true,
  },
  reviewImport: { method: 'POST', path: '/people/import/review', carriesFile: true },
  exportPeople: { method: 'GET', path: '/people/export', produces: 'text/csv' },

  listClasses: { method: 'GET', path: '/classes' },
  getClass: { method: 'GET', path: '/classes/:id' },
  createClass: { method: 'POST', path: '/classes' },
  updateClass: { method: 'PATCH', path: '/classes/:id' },
  listStaff: { method: 'GET', path: '/staff' },
  listEnrollments: { method: 'GET', path: '/classes/:id/enrollments' },
  enroll: { method: 'POST', path: '/classes/:id/enrollments' },
  updateEnrollment: { method: 'PATCH', path: '/enrollments/:id' },
  deleteEnrollment: { method: 'DELETE', path: '/enrollments/:id' },
  moveStudents: { method: 'POST', path: '/classes/:id/moves' },

  listMoveCandidates: { method: 'GET', path: '/classes/:id/move-candidates' },

  getSheet: { method: 'GET', path: '/classes/:id/attendance/:date' },
  saveSheet: { method: 'PUT', path: '/classes/:id/attendance/:date' },
  moveSheet: { method: 'POST', path: '/classes/:id/attendance/:date/move' },
  putBackSheet: { method: 'POST', path: '/classes/:id/attendance/:date/put-back' },
  mergeNewcomers: { method: 'POST', path: '/classes/:id/attendance/:date/merge' },
  deleteSheet: { method: 'DELETE', path: '/classes/:id/attendance/:date' },
  restoreSheet: { method: 'POST', path: '/classes/:id/attendance/:date/restore' },
  listSheetHistory: { method: 'GET', path: '/classes/:id/attendance/:date/history' },
  listSheets: { method: 'GET', path: '/classes/:id/attendance' },
  getDaySheets: { method: 'GET', path: '/attendance/:date' },
  listRegisterVersions: { method: 'GET', path: '/registers/versions' },
  listRegisters: { method: 'GET', path: '/registers' },
  addStudent: { method: 'POST', path: '/classes/:id/students' },

  listObservations: { method: 'GET', path: '/classes/:id/observations' },
  listPersonObservations: { method: 'GET', path: '/people/:id/observations' },
  addObservation: { method: 'POST', path: '/classes/:id/observations' },
  updateObservation: { method: 'PATCH', path: '/observations/:id' },
  deleteObservation: { method: 'DELETE', path: '/observations/:id' },

  sendQueue: { method: 'POST', path: '/queue' },

  pollChanges: { method: 'GET', path: '/changes' },

  getAttendanceReport: { method: 'GET', path: '/reports/attendance' },
  getDashboard: { method: 'GET', path: '/dashboard' },
  getMyAttendance: { method: 'GET', path: '/me/attendance' },

  listAbsentees: { method: 'GET', path: '/reports/absentees' },

  getDayReport: { method: 'GET', path: '/reports/day/:date' },
  remindTeachers: { method: 'POST', path: '/reports/day/:date/reminders' },

  getRollBook: { method: 'GET', path: '/classes/:id/roll-book' },

  listUnits: { method: 'GET', path: '/units' },
  getUnit: { method: 'GET', path: '/units/:id' },
  createUnit: { method: 'POST', path: '/units' },
  updateUnit: { method: 'PATCH', path: '/units/:id' },
  deleteUnit: { method: 'DELETE', path: '/units/:id' },
  updateLesson: { method: 'PATCH', path: '/lessons/:id' },

  listTests: { method: 'GET', path: '/tests' },
  getTest: { method: 'GET', path: '/tests/:id' },
  createTest: { method: 'POST', path: '/tests' },
  updateTest: { method: 'PATCH', path: '/tests/:id' },
  deleteTest: { method: 'DELETE', path: '/tests/:id' },
  publishTest: { method: 'POST', path: '/tests/:id/publish' },
  publishTestCopies: { method: 'POST', path: '/tests/:id/publish-copies' },
  closeTest: { method: 'POST', path: '/tests/:id/close' },
  submitTest: { method: 'POST', path: '/tests/:id/submissions' },
  listTestResults: { method: 'GET', path: '/tests/:id/submissions' },
  markSubmission: { method: 'PATCH', path: '/submissions/:id' },
  voidSubmission: { method: 'DELETE', path: '/submissions/:id' },

  listFinance: { method: 'GET', path: '/finance' },
  getFinanceSummary: { method: 'GET', path: '/finance/summary' },
  listUnrecordedOfferings: { method: 'GET', path: '/finance/offerings' },
  recordOfferings: { method: 'POST', path: '/finance/offerings' },
  createFinanceEntry: { method: 'POST', path: '/finance' },
  updateFinanceEntry: { method: 'PATCH', path: '/finance/:id' },
  deleteFinanceEntry: { method: 'DELETE', path: '/finance/:id' },

  listAnnouncements: { method: 'GET', path: '/announcements' },
  getInbox: { method: 'GET', path: '/announcements/inbox' },
  createAnnouncement: { method: 'POST', path: '/announcements' },
  cancelAnnouncement: { method: 'DELETE', path: '/announcements/:id' },
  markAnnouncementSeen: { method: 'POST', path: '/announcements/:id/seen' },
  registerDevice: { method: 'POST', path: '/device-tokens' },
  unregisterDevice: { method: 'DELETE', path: '/device-tokens' },

  getMyAgenda: { method: 'GET', path: '/me/agenda' },
  listMyMarks: { method: 'GET', path: '/me/attendance/:id' },
} as const satisfies Record<string, Address>;

/** The path with its parameters filled in. */
export function pathOf({ path }: Address, params?: unknown): string {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name] ?? ''),
  );
}
