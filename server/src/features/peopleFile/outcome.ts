import type { ImportChange, ImportChoices } from '@sunday-school/core';
import { classNamesOf, type Identity, type Someone } from './identify';
import { digitsOf, spellingOf, type Line } from './likeness';
import { classKey } from './read';

/** What an import leaves of one person, built up row by row. */
export interface Outcome {
  who: Someone;
  details: Someone['details'];
  archived: boolean;
  hasNewDetails: boolean;
  /** The names of the classes that they join, by `classKey`. */
  joins: Map<string, string>;
}

export function outcomeOf(who: Someone): Outcome {
  const { fullName, birthDate, phone } = who.details;
  return {
    who,
    details: { fullName, birthDate, phone },
    archived: who.stored ? who.stored.archived === 1 : who.lines.every(({ archived }) => archived),
    hasNewDetails: false,
    joins: new Map(),
  };
}

const COMPARED = [
  ['fullName', spellingOf],
  ['birthDate', String],
  ['phone', digitsOf],
] as const;

/** Fills what is empty, and replaces what differs where that was chosen. */
export function takeDetails(outcome: Outcome, line: Line, choices: ImportChoices): ImportChange[] {
  return COMPARED.flatMap(([field, essence]): ImportChange[] => {
    const [from, to] = [outcome.details[field] || null, line[field]];
    if (!to || from === to || (from && essence(from) === essence(to))) return [];
    const key = `${line.key}:${field}`;
    const isMade = !from || (choices.changes?.[key] ?? choices.otherChanges?.details ?? false);
    if (isMade) {
      outcome.details[field] = to;
      outcome.hasNewDetails = true;
    }
    return [{ key, field, from, to, isOptional: !!from, isMade }];
  });
}

/**
 * Joins the row's classes, but one that they left only where that was chosen. After a repeat's
 * first import they were in all of its classes, whatever became of those since.
 */
export function takeClasses(
  outcome: Outcome,
  line: Line,
  { isRepeat = false }: Identity,
  choices: ImportChoices,
): ImportChange[] {
  if (outcome.archived || line.archived) return [];
  return line.classNames.flatMap((to): ImportChange[] => {
    const sameKey = classKey(to);
    const places = outcome.who.places.filter(({ klass }) => klass.sameKey === sameKey);
    if (outcome.joins.has(sameKey) || places.some(({ isCurrent }) => isCurrent)) return [];
    const key = `${line.key}:class:${sameKey}`;
    const isOptional = isRepeat || places.length > 0;
    const isMade =
      !isOptional || (choices.changes?.[key] ?? choices.otherChanges?.classes ?? false);
    if (isMade) outcome.joins.set(sameKey, to);
    const from = classNamesOf(outcome.who).join(', ') || null;
    return [{ key, field: 'class', from, to, isOptional, isMade }];
  });
}
