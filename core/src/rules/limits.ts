/** Sizes past which input is refused. Each is set above what a church brings. */
export const LIMITS = {
  bodyBytes: 1_000_000,
  pageSize: 500,
  marksPerSheet: 5_000,
  newcomersPerSave: 500,
  entriesPerRequest: 200,
  /** Twice the largest save. Parsing much more would hold the server's thread too long. */
  queueBytes: 2_000_000,
  peoplePerEnrolment: 5_000,
  headCount: 100_000,
  amountCents: 10_000_000,
  observationLength: 2_000,
  reportYears: 20,
  classesPerReminder: 2_000,
  registersPerRequest: 50,
  peopleFileBytes: 5_000_000,
  peopleFileUnpackedBytes: 50_000_000,
  peopleFileRows: 25_000,
  peopleFileColumns: 500,
  peopleFileCellLength: 1_000,
  peopleFileClasses: 2_000,
  peopleFileEnrolments: 50_000,
  peopleFileRowsOfOneName: 500,
  /** Of one school, which are read one at a time. */
  peopleFilesWaiting: 10,
  peopleFileSeconds: 60,
  /** The heap of a process that reads a file. */
  workerMegabytes: 384,
  /** That one unit or test is made for. */
  classesAtOnce: 100,
  copiesPerPublication: 2_000,
  lessonsPerUnit: 52,
  questionsPerTest: 100,
  /** These two hold where anyone may create a school. */
  dailySchoolsPerAddress: 20,
  dailyBytesPerSchool: 50_000_000,
} as const;
