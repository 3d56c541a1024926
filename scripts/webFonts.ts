import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const require = createRequire(import.meta.url);
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const GLYPHS = require(`${VENDOR}/glyphmaps/Ionicons.json`) as Record<string, number>;

/** A whole string, or a fixed stretch of a template, less the hyphens that join it to the rest. */
const PIECE = /(?<=['"`}]-?)[a-z\d]+(?:-[a-z\d]+)*(?=-?(?:['"`]|\$\{))/g;

/** Every icon name that the strings in `source` spell, alone or joined by hyphens. */
export function iconsNamedIn(source: string): string[] {
  const pieces = new Set(source.match(PIECE));
  const isSpelled = (words: string[]): boolean =>
    words.length === 0 ||
    words.some(
      (_, last) =>
        pieces.has(words.slice(0, last + 1).join('-')) && isSpelled(words.slice(last + 1)),
    );
  return Object.keys(GLYPHS).filter((name) => isSpelled(name.split('-')));
}

export const FREDOKA =
  require.resolve('@expo-google-fonts/fredoka/500Medium/Fredoka_500Medium.ttf');

/** Latin letters, accents and punctuation. A greeting in another script takes the system's font. */
const LATIN = String.fromCodePoint(...Array(0x2070).keys()).replace(/[\u0370-\u1dff]/g, '');

/** Writes the web's copies of both fonts: Ionicons has only the glyphs that `source` can ask for. */
export async function writeWebFonts(folder: string, source: string): Promise<void> {
  const subset = require('subset-font') as (
    font: Buffer,
    text: string,
    options: object,
  ) => Promise<Buffer>;
  const icons = String.fromCodePoint(...iconsNamedIn(source).map((name) => GLYPHS[name]!));
  await mkdir(folder, { recursive: true });
  for (const [file, text] of [
    [require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`), icons],
    [FREDOKA, LATIN],
  ] as const) {
    const font = await subset(await readFile(file), text, { targetFormat: 'woff2' });
    await writeFile(join(folder, `${basename(file, '.ttf')}.woff2`), font);
  }
}
