import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LinkedText } from '../src/screens/Announcements/LinkedText';
import { splitAtLinks } from '../src/screens/Announcements/splitAtLinks';

test.each([
  ['See https://example.org/a?b=1&c=2#d.', ['https://example.org/a?b=1&c=2#d']],
  [
    '(http://example.org/a), or www.example.com.br!',
    ['http://example.org/a', 'https://www.example.com.br'],
  ],
  ['https://example.org/wiki/João_(apóstolo)?', ['https://example.org/wiki/João_(apóstolo)']],
  [
    '"https://example.org/a"\r\nhttps://example.org/b;',
    ['https://example.org/a', 'https://example.org/b'],
  ],
  ['“https://example.org/a”', ['https://example.org/a']],
  ['https://example.org/a…', ['https://example.org/a']],
  ['Link:https://example.org/a-b_', ['https://example.org/a-b_']],
  ['👉https://example.org/a', ['https://example.org/a']],
  ['Https://example.org/Ab', ['https://example.org/Ab']],
  ['Depois do culto.No domingo, Jo 3.16, ana@example.org', []],
  ['javascript:alert(1) ftp://example.org file:///a intent://example.org sundayschool://join', []],
  ['<a href="javascript:x">https://</a> <b>www.</b>', []],
])('the links in %j', (written, addresses) => {
  const pieces = splitAtLinks(written);
  expect(pieces.flatMap(({ address }) => address ?? [])).toEqual(addresses);
  expect(pieces.map(({ text }) => text).join('')).toBe(written);
});

test('a tap hands a link to the system', () => {
  Linking.openURL.mockResolvedValueOnce(true);
  render(<LinkedText>Sign up at www.example.org/retreat.</LinkedText>);
  fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://www.example.org/retreat');
});
