/** Sizes past which input is refused. Each is set above what a church brings. */
export const LIMITS = {
  bodyBytes: 1_000_000,
  pageSize: 500,
  marksPerSheet: 5_000,
  peoplePerEnrolment: 5_000,
  headCount: 100_000,
  amountCents: 10_000_000,
  observationLength: 2_000,
  reportYears: 20,
  registersPerRequest: 50,
  peopleFileBytes: 5_000_000,
  peopleFileUnpackedBytes: 50_000_000,
  peopleFileRows: 25_000,
  peopleFileColumns: 500,
  peopleFileClasses: 2_000,
  lessonsPerUnit: 52,
  questionsPerTest: 100,
} as const;
