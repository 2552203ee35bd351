import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { keywordOf } from '../../src/texting/keywords';
import { countSegments } from '../../src/texting/segments';
import { nextSendTime } from '../../src/texting/sendWindow';
import { fillTemplate, firstNameOf } from '../../src/texting/template';

describe('segments', () => {
  test.each([
    ['', 0, 0],
    ['a'.repeat(160), 1, 1],
    ['a'.repeat(161), 2, 2],
    ['a'.repeat(320), 2, 3],
    ['['.repeat(81), 2, 2],
    ['á'.repeat(70), 1, 1],
    [`${'['.repeat(80)}😀`, 2, 2],
  ])('case %#', (text, segments, billedSegments) => {
    expect(countSegments(text)).toMatchObject({ segments, billedSegments });
  });

  test('a carrier never bills fewer than are shown', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom('a', '€', 'ñ', 'í', '😀'), size: 'large' }),
        text => {
          const { segments, billedSegments } = countSegments(text);
          expect(billedSegments).toBeGreaterThanOrEqual(segments);
        },
      ),
    );
  });
});

describe('keywords', () => {
  test('an opt-out counts in any case and punctuation', () => {
    const optOut = fc.constantFrom(
      'stop',
      'stopall',
      'opt out',
      'opt-out',
      'baja',
      'stop texting me',
      "please don't text me again",
      'no más mensajes',
    );
    const noise = fc.string({ unit: fc.constantFrom(' ', '!', '.', '¡', '"', '\n') });
    fc.assert(
      fc.property(noise, fc.mixedCase(optOut), noise, (before, words, after) => {
        expect(keywordOf(before + words + after)).toBe('stop');
      }),
    );
  });

  test.each([
    'Can Rosa stop at the pharmacy?',
    'Cancel my shift',
    'Please cancel',
    'Yes',
    'I can start',
  ])('"%s" is an ordinary message', text => expect(keywordOf(text)).toBeNull());
});

describe('the send window', () => {
  test('is never earlier, always between 08:00 and 21:00, and within half a day', () => {
    const zone = fc.constantFrom('America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe');
    const time = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
    fc.assert(
      fc.property(time, zone, (now, timeZone) => {
        const next = nextSendTime(now, timeZone);
        const local = new Date(next).toLocaleTimeString('en-GB', { timeZone });
        expect(next === now ? local >= '08' && local < '21' : local === '08:00:00').toBe(true);
        expect(next - now).toBeGreaterThanOrEqual(0);
        expect(next - now).toBeLessThanOrEqual(12 * 3_600_000);
      }),
    );
  });

  test('opens at 08:00 by the new clock after a daylight-saving change', () => {
    const next = nextSendTime(Date.parse('2027-03-13T22:00:00-05:00'), 'America/New_York');
    expect(next).toBe(Date.parse('2027-03-14T08:00:00-04:00'));
  });
});

describe('templates', () => {
  test.each([
    ['Dana Whitlock', true, 'en', 'Hi Dana!'],
    ['Mrs. June Kim', true, 'en', 'Hi June!'],
    ['Kim, Walt', true, 'en', 'Hi Walt!'],
    ['+12025550152', false, 'en', 'Hi there!'],
    ['+12025550152', false, 'es', 'Hi!'],
  ] as const)('greets %s', (name, named, language, greeting) => {
    const first_name = firstNameOf({ name, named, language });
    expect(fillTemplate('Hi {first_name}!', { first_name })).toBe(greeting);
  });

  test('a value stays text, whatever it holds', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.constantFrom('{link}', '$&')), name => {
        expect(fillTemplate('{name}|{link}|{constructor}', { name, link: 'L' })).toBe(
          `${name}|L|{constructor}`,
        );
      }),
    );
  });
});
