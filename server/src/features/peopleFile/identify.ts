import { groupBy, type Day, type ImportChoices } from '@sunday-school/core';
import type { Known, Place } from './known';
import {
  birthsDiffer,
  digitsOf,
  isTransposed,
  mayBeOneName,
  spellingOf,
  type Line,
} from './likeness';
import { classKey } from './read';
import type { KnownPerson } from './snapshot';

/** Whom rows stand for: a person of the school, or one whom the import adds. */
export interface Someone {
  /** A stored person's id, or the key of a new one's first row. */
  id: string;
  stored?: KnownPerson;
  /** The stored person, or that first row. */
  details: Pick<Line, 'fullName' | 'birthDate' | 'phone'>;
  /** Their own, or else the first that a row gave. */
  birthDate: Day | null;
  places: Place[];
  lines: Line[];
}

export interface Identity {
  who: Someone;
  /** An earlier import brought this very row. */
  isRepeat?: boolean;
  doubt?: { candidates: Someone[]; answer: string | null };
}

/** A name by which someone is found: their own, a row's, or that of a record merged into them. */
interface Alias {
  who: Someone;
  nameKey: string;
  spelling: string;
  record?: KnownPerson;
}

export const classNamesOf = ({ places }: Someone): string[] =>
  places
    .filter(({ isCurrent }) => isCurrent)
    .map(({ klass }) => klass.name)
    .sort();

const MOST_CANDIDATES = 20;

const isBare = (line: Line): boolean =>
  !line.birthDate && !line.phone && !line.sourceId && line.classNames.length === 0;

const distinct = (aliases: Alias[]): Someone[] => [...new Set(aliases.map(({ who }) => who))];

const wasIn = ({ places }: Someone, name: string): boolean =>
  places.some(({ klass }) => klass.sameKey === classKey(name));

/** The record says all that the row does, and no more. */
const mirrors = ({ record, spelling, who }: Alias, line: Line): boolean =>
  spelling === line.spelling &&
  record?.birthDate === line.birthDate &&
  digitsOf(record.phone) === digitsOf(line.phone) &&
  (line.archived || line.classNames.every((name) => wasIn(who, name)));

/** A tab that gives two rows different ids says that they are two people. */
const hasOtherId = ({ lines }: Someone, { tab, sourceId }: Line): boolean =>
  !!sourceId && lines.some((one) => one.tab === tab && one.sourceId && one.sourceId !== sourceId);

/** The school's people, by what a row can lead to them with. */
interface Directory {
  byKey: Map<number, Someone>;
  byId: Map<string, Alias>;
  byName: Map<string, Alias[]>;
}

function directoryOf({ people, places }: Known, lines: Line[]): Directory {
  const byKey = new Map<number, Someone>();
  for (const stored of people.filter(({ mergedIntoKey }) => mergedIntoKey === null)) {
    const { key, id, birthDate } = stored;
    byKey.set(key, {
      id,
      stored,
      details: stored,
      birthDate,
      places: places.get(key) ?? [],
      lines: [],
    });
  }
  const names = new Set(lines.map(({ nameKey }) => nameKey));
  const ids = new Set(lines.map(({ sourceId }) => sourceId));
  const byId = new Map<string, Alias>();
  const named: Alias[] = [];
  for (const record of people) {
    // Someone who is hidden with a deleted sheet leads to nobody.
    const who = byKey.get(record.mergedIntoKey ?? record.key);
    if (!who) continue;
    byKey.set(record.key, who);
    if (!names.has(record.nameKey) && !ids.has(record.id)) continue;
    const alias = { who, record, nameKey: record.nameKey, spelling: spellingOf(record.fullName) };
    byId.set(record.id, alias);
    if (!who.stored?.erased) named.push(alias);
  }
  return { byKey, byId, byName: groupBy(named, ({ nameKey }) => nameKey) };
}

/**
 * Says whom each row stands for. The same name with the same id or birth date settles it, and so
 * does an unchanged repeat. Any other namesake is a doubt, and a new person until it is answered.
 */
export function identify(lines: Line[], known: Known, choices: ImportChoices): Map<Line, Identity> {
  const { byKey, byId, byName } = directoryOf(known, lines);
  const found = new Map<Line, Identity>();
  const namesakesOf = ({ nameKey }: Line): Alias[] => byName.get(nameKey) ?? [];
  const remembered = (digest = ''): Someone | undefined =>
    byKey.get(known.imported.get(digest) ?? 0);

  function settle(line: Line, identity: Identity): void {
    const { who } = identity;
    const { nameKey, spelling } = line;
    found.set(line, identity);
    who.lines.push(line);
    who.birthDate ??= line.birthDate;
    const aliases = namesakesOf(line);
    if (!who.stored?.erased && !aliases.some((one) => one.who === who && one.spelling === spelling))
      byName.set(nameKey, [...aliases, { who, nameKey, spelling }]);
  }

  // A row that says little is taken for a repeat only in a file that is mostly one.
  const familiar = lines.filter(
    (line) => remembered(line.digest) ?? namesakesOf(line).some((one) => mirrors(one, line)),
  );
  const isOldFile = familiar.length * 2 > lines.length;

  for (const line of lines) {
    const exported = byId.get(line.sourceId);
    const repeated = isOldFile || !isBare(line) ? remembered(line.digest) : undefined;
    const isOwnId =
      exported && (exported.spelling === line.spelling || exported.who.stored?.erased);
    const who = isOwnId ? exported.who : repeated;
    if (who) settle(line, { who, isRepeat: who === repeated });
  }

  function provenFor(line: Line): Someone | undefined {
    const same = namesakesOf(line).filter(({ spelling }) => spelling === line.spelling);
    const born = distinct(
      same.filter(
        ({ who, record }) =>
          line.birthDate &&
          [who, record, ...who.lines].some((one) => one?.birthDate === line.birthDate),
      ),
    );
    if (born.length === 1) return born[0];
    if (!line.idDigest) return undefined;
    const who =
      same.find((one) => one.who.lines.some(({ idDigest }) => idDigest === line.idDigest))?.who ??
      remembered(line.idDigest);
    // A father and his son may share a name and a household's id.
    return who?.lines.some((one) => birthsDiffer(one.birthDate, line.birthDate)) ? undefined : who;
  }

  function candidatesFor(line: Line): Someone[] {
    const alike = namesakesOf(line).filter(
      ({ who, spelling }) =>
        (!birthsDiffer(who.birthDate, line.birthDate) ||
          (who.lines.length === 0 && isTransposed(who.birthDate, line.birthDate))) &&
        !hasOtherId(who, line) &&
        mayBeOneName(spelling, line.spelling),
    );
    const renamed = [byId.get(line.sourceId)?.who, remembered(line.digest)].filter(
      (who): who is Someone => !!who && !who.stored?.erased,
    );
    return [...new Set([...renamed, ...distinct(alike)])];
  }

  /** A record that an import made before rows were remembered. The user can still say otherwise. */
  function mirrorOf(line: Line): Someone | undefined {
    if (!isOldFile || (lines.length === 1 && isBare(line))) return undefined;
    return namesakesOf(line).find((one) => one.who.lines.length === 0 && mirrors(one, line))?.who;
  }

  for (const line of lines.filter((one) => !found.has(one))) {
    const proven = provenFor(line);
    if (proven) {
      settle(line, { who: proven });
      continue;
    }
    const mirror = mirrorOf(line);
    const candidates = [...new Set([...(mirror ? [mirror] : []), ...candidatesFor(line)])].slice(
      0,
      MOST_CANDIDATES,
    );
    const sole = candidates.length === 1 ? candidates[0] : undefined;
    const forAll = choices.otherRows === 'same' ? sole?.id : choices.otherRows;
    const answer =
      [choices.rows?.[line.key], mirror?.id, forAll].find(
        (one) => one === 'new' || candidates.some(({ id }) => id === one),
      ) ?? null;
    const who = candidates.find(({ id }) => id === answer);
    settle(line, {
      who: who ?? { id: line.key, details: line, birthDate: null, places: [], lines: [] },
      doubt: candidates.length > 0 ? { candidates, answer } : undefined,
    });
  }
  return found;
}
