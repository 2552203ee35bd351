import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysInStage } from '../../src/pipelines/daysInStage';
import { fromCents, isMoney, readMoney, toCents } from '../../src/pipelines/money';

test('any amount of cents survives being written in either language and read back', () => {
  const amounts = fc.integer({ min: 0, max: 99_999_999_999 });
  fc.assert(
    fc.property(amounts, fc.constantFrom('en-US', 'es-ES'), (cents, locale) => {
      const amount = readMoney(
        fromCents(cents).toLocaleString(locale, { minimumFractionDigits: 2 }),
      );
      expect(isMoney(amount)).toBe(true);
      expect(toCents(amount)).toBe(cents);
    }),
  );
});

test.each([
  ['$1,250', 1250],
  ['1250,5', 1250.5],
  ['.5', 0.5],
  ['0.125', NaN],
  ['1,25,0', NaN],
  ['-5', NaN],
  ['1e3', NaN],
  ['$', NaN],
])('reads "%s" as %s', (typed, amount) => expect(readMoney(typed)).toBe(amount));

test.each([
  ['2027-01-06T23:50-05:00', '2027-01-07T00:00-05:00', 1],
  ['2027-01-06T00:00-05:00', '2027-01-06T23:59-05:00', 0],
  ['2027-03-14T00:30-05:00', '2027-03-15T00:10-04:00', 1],
  ['2027-11-07T00:10-04:00', '2027-11-07T23:50-05:00', 0],
])('from %s to %s is %i days in New York', (entered, now, days) => {
  expect(daysInStage(Date.parse(entered), Date.parse(now), 'America/New_York')).toBe(days);
});
