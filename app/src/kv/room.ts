/**
 * The bytes of storage that a text can take. Android and Firefox store UTF-8. WebKit takes two
 * bytes for every character of a text that holds one beyond Latin-1, and also of any text that
 * was built from such a one, which no script can tell. So there every text counts double.
 */
export function bytesOf(text: string): number {
  if (globalThis.navigator?.vendor === 'Apple Computer, Inc.') return 2 * text.length;
  const beyondAscii = text.replace(/[^\u0080-\uffff]+/g, '');
  const ofThreeBytes = beyondAscii.replace(/[^\u0800-\uffff]+/g, '');
  return text.length + beyondAscii.length + ofThreeBytes.length;
}
