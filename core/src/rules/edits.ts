const isNames = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((item) => typeof item === 'string');

/** A field's value as text. A list of ids is a set, and a value that is left out is an empty one. */
export function fingerprint(value: unknown): string {
  return JSON.stringify(isNames(value) ? [...value].sort() : (value ?? null));
}

export const isSameValue = (a: unknown, b: unknown): boolean => fingerprint(a) === fingerprint(b);

type Fields = Record<string, unknown>;

/** The fields that somebody else has changed since the editor saw them, to other values than theirs. */
export function clashingFields(stored: Fields, was: Fields, wanted: Fields): string[] {
  return Object.keys(was).filter(
    (field) =>
      field in wanted &&
      !isSameValue(stored[field], was[field]) &&
      !isSameValue(stored[field], wanted[field]),
  );
}
