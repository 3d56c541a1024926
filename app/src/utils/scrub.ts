/** Errors that the engine raises name code, not data. Any other message may quote a user. */
const ENGINE_ERRORS = ['TypeError', 'ReferenceError', 'RangeError'];

/** A copy of an error that holds its kind and where it arose, and nothing about a person. */
export function scrub(error: unknown): Error {
  const { name = 'Error', message = '', stack = '' } = error instanceof Error ? error : {};
  const safe = new Error(
    ENGINE_ERRORS.includes(name) ? message.replace(/\S+@\S+|[\w-]{32,}|".*"/g, '…') : name,
  );
  safe.name = name;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  safe.stack = [`${name}: ${safe.message}`, ...frames].join('\n');
  return safe;
}
