import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readWebLink } from '../../src/accounts/reviewLink';
import { formatPhone, readPhone } from '../../src/contacts/phone';

test('a number reads the same in any usual spelling', () => {
  const prefix = fc.constantFrom('', '1', '+1', '+1 ', '1-', 'tel:+1');
  const gap = fc.constantFrom('', ' ', '-', '.');
  const line = fc.integer({ min: 100, max: 199 }).map(number => `0${number}`);
  fc.assert(
    fc.property(prefix, gap, line, fc.constantFrom('202', '(202)'), (lead, between, last, area) => {
      const phone = readPhone(lead + [area, '555', last].join(between), 'US');
      expect(phone).toBe(`+1202555${last}`);
      expect(formatPhone(phone ?? '', 'US')).toBe(`(202) 555-${last}`);
    }),
  );
});

test.each([
  ['447400123456', '+447400123456'],
  ['555-0154', null],
  ['call me', null],
])('the number %s', (typed, phone) => expect(readPhone(typed, 'US')).toBe(phone));

test.each([
  [' g.page/r/abc/review ', 'https://g.page/r/abc/review'],
  ['Review us: https://g.page/r/abc', 'https://g.page/r/abc'],
  ['HTTP://Example.com', 'http://example.com/'],
  ['javascript:alert(1)//https://a.example', null],
  ['ftp://example.com', null],
  ['not a link', null],
])('the pasted link %s', (pasted, link) => expect(readWebLink(pasted)).toBe(link));
