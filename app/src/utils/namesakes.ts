import { fold, groupBy, type Day } from '@sunday-school/core';

/** A few characters of a person's id, the same on every screen, phone and printout. */
export const tagOf = (personId: string): string => `#${personId.slice(-4).toUpperCase()}`;

interface Listed {
  id: string;
  name: string;
  /** Where the list shows it, or the age. */
  birthDate?: Day | null;
}

/** Gives the tag of each person whom a list would otherwise show just like another. */
export function namesakeTags(people: readonly Listed[] = []): (id: string) => string | undefined {
  const tags = new Map<string, string>();
  for (const group of groupBy(people, ({ name }) => fold(name)).values()) {
    for (const { id, birthDate } of group) {
      // Births in neighbouring years can still read as one age.
      const isAlike = (other: Listed): boolean =>
        other.id !== id &&
        (!birthDate ||
          !other.birthDate ||
          Math.abs(parseInt(birthDate) - parseInt(other.birthDate)) < 2);
      if (group.some(isAlike)) tags.set(id, tagOf(id));
    }
  }
  return (id) => tags.get(id);
}

/** The same for people as the API names them. */
export function personTags(
  people: readonly ({ fullName: string; birthDate?: Day | null } & (
    { personId: string } | { id: string }
  ))[] = [],
): (id: string) => string | undefined {
  return namesakeTags(
    people.map((one) => ({
      id: 'personId' in one ? one.personId : one.id,
      name: one.fullName,
      birthDate: one.birthDate,
    })),
  );
}

/** A report's rows, with a tag after each name that is not alone. */
export function withTags<Row extends { id: string; name: string }>(rows: readonly Row[]): Row[] {
  const tag = namesakeTags(rows);
  return rows.map((row) => (tag(row.id) ? { ...row, name: `${row.name} ${tag(row.id)}` } : row));
}
