const WHOLE_NUMBER_DIGITS = 7;

const keypadOf = (text: string): string =>
  text.replace(/^(\+.*)\(0\)/, '$1').replace(/[^+\d]/g, '');
const isWhole = (number = ''): boolean => number.replace('+', '').length >= WHOLE_NUMBER_DIGITS;

/** The numbers to dial in a phone as it was typed, which may hold several, and words. */
export function numbersIn(phone: string): string[] {
  const numbers = (phone.match(/\+?\d[\d\s()./\u2010-\u2015-]*/g) ?? []).flatMap((run) => {
    // A slash or a dash may stand between two numbers, or only after an area code.
    const parts = run.split('/').map(keypadOf);
    const dashed = run.split(' - ').map(keypadOf);
    if (dashed.length > 1 && dashed.every(isWhole)) return dashed;
    return isWhole(parts[0]) ? parts : [keypadOf(run)];
  });
  return numbers.some(isWhole) ? [...new Set(numbers.filter(isWhole))] : numbers.slice(0, 1);
}
