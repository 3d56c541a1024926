import { createInterface } from 'node:readline';

/** A user's text, in which nothing can move the cursor, begin a line or turn the writing around. */
export const quoted = (text: string): string =>
  JSON.stringify(text).replace(
    /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** Anything but a yes is a no, and so is the end of the input. */
export async function agrees(question: string): Promise<boolean> {
  process.stdout.write(`${question} [y/N] `);
  const lines = createInterface({ input: process.stdin });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stdin.destroy();
  return /^y(es)?$/i.test(String(value).trim());
}
