import {
  groupBy,
  LIMITS,
  type ImportCandidate,
  type ImportChoices,
  type ImportResult,
  type ImportRow,
  type TabReading,
} from '@sunday-school/core';
import { Refusal } from '../../support/refusal';
import type { Say } from '../../support/words';
import { classNamesOf, identify, type Identity, type Someone } from './identify';
import type { Known, KnownClass } from './known';
import { digestOf, type Line } from './likeness';
import { outcomeOf, takeClasses, takeDetails, type Outcome } from './outcome';
import type { FileReading } from './read';

/** A class, and whom the import enrols in it. Without `klass`, it is created. */
export interface Intake {
  name: string;
  klass?: KnownClass;
  people: Someone[];
}

export interface ImportPlan {
  known: Known;
  outcomes: Outcome[];
  intakes: Intake[];
  result: ImportResult;
}

export function placeOf(
  say: Say,
  tabs: TabReading[],
  { tab, line }: Pick<Line, 'tab' | 'line'>,
): string {
  return say(tabs.length > 1 ? 'importRow.lineOfTab' : 'importRow.line', {
    tab: tabs[tab]?.name,
    line,
  });
}

function showCandidate(who: Someone): ImportCandidate {
  const { id, stored, details, birthDate, lines } = who;
  const first = stored ? undefined : lines[0];
  return {
    id,
    row: first ? { tab: first.tab, line: first.line } : null,
    fullName: details.fullName,
    birthDate: stored ? stored.birthDate : birthDate,
    phone: details.phone,
    classNames: first?.classNames ?? classNamesOf(who),
    archived: first?.archived ?? stored?.archived === 1,
  };
}

function archiveNote({ who, archived }: Outcome, line: Line, say: Say): string[] {
  if (!archived) return line.archived && who.stored ? [say('importRow.staysActive')] : [];
  const notes = line.classNames.length > 0 ? [say('importRow.notEnrolled')] : [];
  if (!who.stored) return [say('importRow.comesArchived'), ...notes];
  return line.archived || notes.length > 0 ? notes : [say('importRow.staysArchived')];
}

function intakesOf(outcomes: Outcome[], { classes, places }: Known): Intake[] {
  const open = groupBy(
    classes.filter(({ archivedOn }) => !archivedOn),
    ({ sameKey }) => sameKey,
  );
  const joins = outcomes.flatMap(({ who, joins }) =>
    [...joins].map(([key, name]) => ({ who, key, name })),
  );
  if (joins.length > LIMITS.peopleFileEnrolments)
    throw new Refusal('file_too_many_enrolments', { limit: LIMITS.peopleFileEnrolments });
  const intakes = [...groupBy(joins, ({ key }) => key)].map(([key, joining]): Intake => {
    const klass = open.get(key)?.[0];
    return {
      klass,
      name: klass?.name ?? joining[0]?.name ?? '',
      people: joining.map(({ who }) => who),
    };
  });
  if (intakes.filter(({ klass }) => !klass).length > LIMITS.peopleFileClasses)
    throw new Refusal('file_too_many_classes', { limit: LIMITS.peopleFileClasses });

  const placesIn = groupBy(
    [...places.values()].flat(),
    ({ klass }): KnownClass | undefined => klass,
  );
  for (const { name, klass, people } of intakes) {
    const students = new Set([
      ...(placesIn.get(klass) ?? []).map(({ personKey }) => personKey),
      ...people.map(({ id, stored }) => stored?.key ?? id),
    ]);
    if (students.size > LIMITS.marksPerSheet)
      throw new Refusal('file_class_too_large', { name, limit: LIMITS.marksPerSheet });
  }
  return intakes;
}

/** A tab whose every row was imported before, as it is read now, has had its question answered. */
function withoutOldQuestions(tabs: TabReading[], identities: Map<Line, Identity>): TabReading[] {
  const byTab = groupBy(identities, ([{ tab }]) => tab);
  return tabs.map((tab, at) =>
    byTab.get(at)?.every(([, { isRepeat }]) => isRepeat) ? { ...tab, question: null } : tab,
  );
}

/** Works out what a file would change. It refuses what the commit would. */
export function planImport(
  { tabs, ambiguousDate }: FileReading,
  lines: Line[],
  known: Known,
  choices: ImportChoices,
  say: Say,
): ImportPlan {
  const identities = identify(
    lines.filter(({ isProblem }) => !isProblem),
    known,
    choices,
  );
  const outcomes = new Map<Someone, Outcome>();

  function planRow(line: Line, identity: Identity | undefined): ImportRow {
    const { key, tab, fullName, birthDate, phone, classNames, notes } = line;
    const row = { key, tab, line: line.line, fullName, birthDate, phone, classNames };
    if (!identity) return { ...row, status: 'problem', notes };
    const { who, doubt } = identity;
    if (who.stored?.erased) return { ...row, status: 'problem', notes: [say('importRow.erased')] };
    const outcome = outcomes.get(who) ?? outcomeOf(who);
    outcomes.set(who, outcome);
    const changes = [
      ...takeDetails(outcome, line, choices),
      ...takeClasses(outcome, line, identity, choices),
    ];
    const [first = line] = who.lines;
    const isNew = who.id === key;
    return {
      status: isNew ? 'new' : 'existing',
      ...row,
      notes: [
        ...notes,
        ...(first === line
          ? []
          : [say('importRow.sameAsRow', { place: placeOf(say, tabs, first) })]),
        ...archiveNote(outcome, line, say),
      ],
      ...(doubt && { doubt: { ...doubt, candidates: doubt.candidates.map(showCandidate) } }),
      ...(!isNew && changes.length > 0 && { changes }),
    };
  }

  const rows = lines.map((line) => planRow(line, identities.get(line)));
  const all = [...outcomes.values()];
  const intakes = intakesOf(all, known);
  const counts = { new: 0, existing: 0, problem: 0 };
  for (const { status } of rows) counts[status]++;
  const plan = digestOf([
    rows.map(({ status, doubt, changes }) => [
      status,
      doubt && [doubt.answer],
      changes?.filter((one) => one.isMade),
    ]),
    all.map(({ who, details, archived }) => [
      who.id,
      who.lines.map(({ key }) => key),
      archived,
      who.stored ? null : details,
    ]),
    intakes.map(({ name, klass, people }) => [klass?.id ?? name, people.map(({ id }) => id)]),
  ]);
  return {
    known,
    outcomes: all,
    intakes,
    result: {
      committed: false,
      counts,
      updated: all.filter((one) => one.who.stored && (one.hasNewDetails || one.joins.size > 0))
        .length,
      newClasses: intakes.filter(({ klass }) => !klass).map(({ name }) => name),
      ignoredColumns: tabs
        .flatMap(({ isRead, columns }) => (isRead ? columns : []))
        .filter(({ kind, header }) => kind === 'unread' && header)
        .map(({ header }) => header),
      tabs: withoutOldQuestions(tabs, identities),
      ambiguousDate,
      rows,
      plan,
    },
  };
}
