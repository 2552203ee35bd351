import { expect, test } from 'vitest';
import { timeField } from '../../src/common/fields';
import { fold } from '../../src/common/words';

test('a name is found as it is typed on an English keyboard', () => {
  expect(fold('Łukasz Søren Đức Strauß Yıldız Núñez')).toBe(
    'lukasz soren duc strauss yildiz nunez',
  );
});

test.each([
  ['2027-02-29T10:00:00Z', false],
  ['2027-04-31T10:00:00Z', false],
  ['2028-02-29T10:00:00Z', true],
  ['2027-01-31T23:30:00-05:00', true],
])('%s is a real time: %s', (time, isReal) => {
  expect(timeField().isValidSync(time)).toBe(isReal);
});
