import { FAMILIAR_NAMES } from './familiarNames';
import { fold } from './names';

// Letters that Arabic, Persian and Greek keyboards write in more than one way.
const ONE_FORM: Record<string, string> = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك', ς: 'σ' };
const KATAKANA_OFFSET = 0x60;

/**
 * The words by which a folded name is found. This goes further than `fold`, whose keys are stored:
 * it drops the vowel marks of Hebrew and Arabic, and what cannot be seen.
 */
export function keyWords(key: string): string[] {
  const plain = /^[ -~]*$/.test(key)
    ? key
    : key
        .replace(/[\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\u06d6-\u06ed]/g, '')
        .replace(/[\u00ad\u02bb\u02bc\u0640\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
        .replace(/[\u00b7\u05be\u060c\u3001\u30fb]/g, ' ')
        .replace(/[ٱىیةکς]/g, (letter) => ONE_FORM[letter] ?? letter)
        .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
  return plain.split(' ').filter(Boolean);
}

export const nameWords = (name: string): string[] => keyWords(fold(name));

/** Whether a word is in Chinese, Japanese or Korean letters, of which each says much. */
export const isDense = (word: string): boolean =>
  /[\u1100-\u11ff\u3040-\u9fff\ud840-\ud87f]/.test(word);

const TITLES = new Set('dr dra mr mrs ms pr pastor'.split(' '));
const PARTICLES = new Set('da das de del della der di do dos du e la le van von y'.split(' '));

/** Whether people often leave this word out of a name. */
export const isMinor = (word: string): boolean => PARTICLES.has(word) || TITLES.has(word);

/** Without a leading title and inner particles. At either end, "Le" or "Do" is a family name. */
function essentialWords(words: readonly string[]): string[] {
  const untitled = words.length > 2 && TITLES.has(words[0] ?? '') ? words.slice(1) : words;
  return untitled.filter(
    (word, at) => at === 0 || at === untitled.length - 1 || !PARTICLES.has(word),
  );
}

/** Whether two names have the same words, but for a title or particles that one leaves out. */
export function sameWords(a: string[], b: string[]): 'inOrder' | 'reordered' | undefined {
  const within = (some: string[], all: string[]): boolean => some.every((one) => all.includes(one));
  if (!within(a, b) && !within(b, a)) return undefined;
  const sorted = (words: string[]): string => [...words].sort().join(' ');
  const [ours, theirs] = [essentialWords(a), essentialWords(b)];
  if (ours.join(' ') === theirs.join(' ')) return 'inOrder';
  return sorted(ours) === sorted(theirs) || sorted(a) === sorted(b) ? 'reordered' : undefined;
}

/** Spellings that sound alike in English and Portuguese names get one key. */
export const soundOf = (word: string): string =>
  word
    .replace(/ph/g, 'f')
    .replace(/chr/g, 'cr')
    .replace(/(?<![cln])h/g, '')
    .replace(/y|ie$/g, 'i')
    .replace(/z|c(?=[ei])/g, 's')
    .replace(/g(?=[ei])/g, 'j')
    .replace(/w/g, 'v')
    .replace(/k/g, 'c')
    .replace(/(\D)\1/g, '$1');

/** A short name's sound is too many names': "Hall" would be "Al". */
export const familiarKey = (word: string): string =>
  word.length > 4 ? `~${soundOf(word)}` : word.replace(/y/g, 'i').replace(/z/g, 's');

interface Familiar {
  spellings: string[];
  /** From a name's key to the keys of the others that its bearer may go by. */
  others: Map<string, string[]>;
}

let familiar: Familiar | undefined;

export function familiarNames(): Familiar {
  if (familiar) return familiar;
  const entries = FAMILIAR_NAMES.split(',').map((entry) => entry.trim().split(' '));
  const others = new Map<string, string[]>();
  for (const entry of entries) {
    const keys = entry.map(familiarKey);
    for (const key of keys)
      others.set(key, [...(others.get(key) ?? []), ...keys.filter((one) => one !== key)]);
  }
  return (familiar = { spellings: [...new Set(entries.flat())], others });
}
