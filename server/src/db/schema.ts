import type {
  Day,
  Decision,
  FinanceEntry,
  Lesson,
  MembershipStatus,
  Role,
  SheetEvent,
  SheetFigure,
  Test,
  Topic,
  DevicePlatform,
} from '@sunday-school/core';
import type { Generated, Kysely } from 'kysely';

/*
 * Rows have an integer `key`, which other tables refer to, and a uuid `id`, which the API shows.
 * Instants are milliseconds and booleans are 0 or 1, which both engines treat alike.
 */

type Bit = 0 | 1;
type Json = string;

interface Keyed {
  key: Generated<number>;
  id: string;
}

interface OfSchool extends Keyed {
  schoolKey: number;
}

interface OfClass extends OfSchool {
  classKey: number;
}

export interface Tables {
  /** One row. The `epoch` is empty until the first restore, and new after each. */
  installation: { id: string; epoch: string };
  users: Keyed & {
    email: string;
    displayName: string;
    passwordHash: string;
    createdAt: number;
    /** The id of the school whose password link was used, and whose secretary may know the password. */
    linkUsedIn: Generated<string | null>;
  };
  sessions: { tokenHash: string; userKey: number; usedAt: number };
  authCodes: { codeHash: string; userKey: number; challenge: string; expiresAt: number };
  /** The operator's leave to create one school. */
  schoolLinks: { tokenHash: string; expiresAt: number };
  throttles: { bucket: string; tries: number; resetsAt: number };
  /** Digests of what was erased, so that a restore can erase it again. */
  erasures: {
    id: string;
    /** A session's `id` is its `subjectHash`, by which each phone is told of the erasure. */
    kind: 'user' | 'school' | 'person' | 'session';
    subjectHash: string;
    erasedAt: number;
  };
  schools: Keyed & {
    name: string;
    city: string;
    joinCode: string;
    timeZone: string;
    currency: string;
    createdAt: number;
    /** Rises with every write to the school. */
    revision: number;
  };
  /** The revision at which each topic last changed. `scope` is a class's or a membership's id. */
  changes: { schoolKey: number; topic: Topic; scope: string; revision: number };
  /** Ids of creations already applied, kept after what they created is deleted. */
  receipts: { schoolKey: number; saveId: string };
  /** What was asked under an id that a client chose, and which records were deleted. */
  repeats: {
    schoolKey: number;
    id: string;
    byKey: number;
    /** Digests, oldest first, with spaces between. */
    requests: string;
    /** The digest of the record that the last one left or, where it made none, that request. */
    outcome: string;
    deleted: Bit;
  };
  people: OfSchool & {
    fullName: string;
    nameKey: string;
    birthDate: Day | null;
    phone: string | null;
    archived: Bit;
    /** A merged person's row stays, so that their id leads to the survivor. 0 hides a person. */
    mergedIntoKey: number | null;
    erased: Generated<Bit>;
    /** When the details are to be erased, at the wish of the account that was linked to them. */
    eraseAt: Generated<number | null>;
  };
  /** Whom a row of an earlier import became, by a digest of what the row said of them. */
  importedRows: { schoolKey: number; digest: string; personKey: number };
  memberships: OfSchool & {
    userKey: number | null;
    personKey: number | null;
    role: Role;
    status: MembershipStatus;
    /** The one membership that its user is shown. Every pending or active one is. */
    isCurrent: Bit;
    /** The user's name and e-mail, folded. */
    searchKey: string;
    rejectReason: string | null;
    birthDate: Day | null;
    note: string | null;
    requestedAt: number;
    /** The `sentIn` of the latest announcement that the member has seen. */
    announcementsSeenIn: Generated<number>;
  };
  decisions: {
    key: Generated<number>;
    schoolKey: number;
    kind: Decision['kind'];
    byKey: number;
    membershipKey: number | null;
    role: Role | null;
    personKey: number | null;
    mergedPersonKey: number | null;
    at: number;
  };
  passwordLinks: {
    tokenHash: string;
    userKey: number;
    membershipKey: number | null;
    expiresAt: number;
  };
  classes: OfSchool & {
    name: string;
    nameKey: string;
    ageGroup: string;
    room: string | null;
    archivedOn: Day | null;
  };
  classTeachers: { membershipKey: number; classKey: number };
  enrollments: Keyed & {
    classKey: number;
    personKey: number;
    since: Day | null;
    until: Day | null;
    /** Ended by archiving the person. Restoring them enrols them again until `pausedUntil`. */
    paused: Bit;
    pausedUntil: Day | null;
    /** When a move brought the person here: the day that it was made or took effect, whichever is later. */
    movedInOn: Day | null;
    /** How sheets count it, where its dates do not say it all. */
    parts: Json | null;
  };
  sheets: OfClass &
    Record<SheetFigure, number> & {
      date: Day;
      revision: number;
      /** The revision that deleted it; null while it counts. */
      deletedIn: number | null;
      /** When its roll was first taken; null while it has figures only. */
      takenAt: number | null;
      /** The first revision of what it holds. Earlier ones are of a sheet that was deleted or moved. */
      beganIn: number;
      /** The last revision that moved a sheet away from here, and where to. */
      movedIn: number | null;
      movedToKey: number | null;
      /** The save that revived it, until someone has looked. */
      revivedIn: number | null;
      /** The revision that set each of the numbers. */
      figureRevisions: Json;
      takenByKey: number;
      updatedAt: number;
      /** Derived from marks and enrolments: the roster's person keys, negative where absent. */
      roll: string;
      present: number;
      expected: number;
    };
  /** Only marks that somebody set. `revision` is the save that set it. */
  marks: { sheetKey: number; personKey: number; present: Bit; revision: number };
  sheetEvents: {
    sheetKey: number;
    revision: number;
    kind: SheetEvent['kind'];
    byKey: number;
    saveId: string | null;
    queueId: string | null;
    sequence: number | null;
    rank: number;
    /** The highest rank up to this revision. */
    peakRank: number;
    receivedAt: number;
    changes: Json;
    skipped: Json;
    /** When it took the roll, if it did. */
    rollAt: number | null;
    /** Nothing before it is part of the version that it made. */
    startsOver: Bit;
    detail: Json | null;
    /** The epoch in which it was first applied. */
    epoch: Generated<string>;
    /** When the place last took a turn, up to this revision. */
    turn: number | null;
  };
  /** Open disagreements. `personKey` is 0 for one of the sheet's numbers. */
  disagreements: {
    sheetKey: number;
    field: 'present' | SheetFigure;
    personKey: number;
    revision: number;
    kept: number;
    keptByKey: number;
    other: number;
    otherByKey: number;
    /** Its absent side was set, and not only left. */
    unticked: Bit;
    /** Someone has looked, so it is shown only to whoever lost. */
    looked: Bit;
  };
  /** People who were enrolled by a sheet's save. */
  newcomers: {
    sheetKey: number;
    personKey: number;
    /** The save made the person too. */
    created: Bit;
    revision: number;
    source: string;
    /** Another of its newcomers who is likely this one, and since when, until someone has looked. */
    likeKey: number | null;
    likeIn: number | null;
    /** While the sheet is deleted: the parts of the enrolment that went with it. */
    withdrawn: Json | null;
  };
  observations: OfClass & {
    /** It notes that the person was contacted about their absence. */
    contact: Generated<Bit>;
    saveId: string;
    personKey: number | null;
    date: Day;
    text: string;
    authorKey: number;
    /** Its latest edits, so that one which comes again after a restore finds its place. */
    edits: Json | null;
  };
  units: OfClass & { title: string; titleKey: string; startDate: Day };
  lessons: Keyed & { unitKey: number } & Pick<Lesson, 'index' | 'title' | 'date' | 'status'>;
  tests: OfClass & {
    title: string;
    opensAt: number;
    closesAt: number;
    status: Test['status'];
    questions: Json;
    maxScore: number;
  };
  submissions: Keyed & {
    testKey: number;
    personKey: number;
    membershipKey: number | null;
    answers: Json | null;
    score: number | null;
    submittedAt: number;
  };
  financeEntries: OfSchool &
    Pick<FinanceEntry, 'type' | 'category' | 'amountCents' | 'date' | 'note' | 'offeringDate'> & {
      authorKey: number;
    };
  offeringDays: {
    schoolKey: number;
    date: Day;
    /** The offerings of the day's sheets, which triggers add up. */
    sheetCents: number;
    /** How much of that counts as recorded, though no entry names the day. */
    withoutEntryCents: number;
  };
  announcements: OfSchool & {
    classKey: number | null;
    title: string;
    body: string;
    authorKey: number;
    sendAt: number;
    /** The date whose roll it asks its class's teachers for. */
    reminderFor: Day | null;
    /** The school's revision at sending; null until then. */
    sentIn: number | null;
    /** When to post it to the relay next; null where there is nothing to post. */
    relayDueAt: number | null;
    relayTries: number;
    relayed: Bit;
  };
  recipients: { membershipKey: number; announcementKey: number };
  deviceTokens: {
    sessionHash: string;
    membershipKey: number;
    token: string;
    platform: DevicePlatform;
  };
  ledger: {
    kind:
      | 'membership'
      | 'link'
      | 'teachers'
      | 'password'
      | 'linkUsed'
      | 'joinCode'
      | 'eraseAt'
      | 'erased'
      | 'turn'
      | 'observation'
      | 'copy';
    subject: string;
    value: string | null;
    /** Follows the clock, and rises with each change of its subject. */
    version: number;
    /** It has reached the copy beside the backups. */
    copied: Bit;
  };
}

export type Db = Kysely<Tables>;

export const bit = (value: boolean): Bit => (value ? 1 : 0);

/** Every table, each after those that it refers to. */
export const TABLE_ORDER = Object.keys({
  installation: 0,
  users: 0,
  sessions: 0,
  authCodes: 0,
  schoolLinks: 0,
  throttles: 0,
  erasures: 0,
  schools: 0,
  changes: 0,
  receipts: 0,
  repeats: 0,
  people: 0,
  importedRows: 0,
  memberships: 0,
  decisions: 0,
  passwordLinks: 0,
  classes: 0,
  classTeachers: 0,
  enrollments: 0,
  sheets: 0,
  marks: 0,
  sheetEvents: 0,
  disagreements: 0,
  newcomers: 0,
  observations: 0,
  units: 0,
  lessons: 0,
  tests: 0,
  submissions: 0,
  financeEntries: 0,
  offeringDays: 0,
  announcements: 0,
  recipients: 0,
  deviceTokens: 0,
  ledger: 0,
} satisfies Record<keyof Tables, 0>) as (keyof Tables)[];
