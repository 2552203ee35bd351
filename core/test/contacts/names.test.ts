import fc from 'fast-check';
import { expect, test } from 'vitest';
import { namesAlike } from '../../src/contacts/names';

test.each([
  ['Dana Whitlock', 'Dana W.', true],
  ['Dana M. Whitlock', 'WHITLOCK, Dana', true],
  ['Priya Raman', 'P. Raman', true],
  ['José O’Brien', "jose o'brien", true],
  ['Dana Whitlock', 'Dana', true],
  ['Dana Whitlock', 'D. W.', false],
  ['Dana Whitlock', 'Paul Whitlock', false],
  ['Mr. Kim', 'Mrs. Kim', false],
  ['Walt Kim', 'Walt Kim Jr.', false],
  ['Maria Elena Lopez', 'Maria Jose Lopez', false],
  ['Dana', '', false],
])('%s and %s: %s', (one, other, alike) => {
  expect([namesAlike(one, other), namesAlike(other, one)]).toEqual([alike, alike]);
});

test('a name is like itself with any word shortened', () => {
  const word = fc.stringMatching(/^[a-h]{2,6}$/);
  fc.assert(
    fc.property(fc.array(word, { minLength: 2, maxLength: 4 }), fc.nat(), (words, pick) => {
      const short = words.map((whole, at) => (at === pick % words.length ? whole[0] : whole));
      expect(namesAlike(words.join(' '), short.join(' '))).toBe(true);
    }),
  );
});
