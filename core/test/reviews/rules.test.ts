import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES, type Language } from '../../src/common/language';
import { check } from '../../src/common/validation';
import { PERIODS, spansOf } from '../../src/reviews/figures';
import { concernsAbout, DEFAULT_TEMPLATES, writeInvite } from '../../src/reviews/inviteText';
import { templatesSchema } from '../../src/reviews/schemas';
import { countSegments } from '../../src/texting/segments';

const link = 'https://crm.willowhomecare.example/r/k7Qx2mVp9d';

function write(template: string, name: string, language: Language = 'en'): string {
  const contact = { name, language, named: !name.startsWith('+') };
  return writeInvite(template, { contact, business: 'Mary’s Helping Hands Home Care', link });
}

describe('the text of an invitation', () => {
  it.each(['Christopher Lee', 'María García', 'Raúl Ortiz', 'Zoë Hart', 'José', '+12025550102'])(
    'fits one segment for %s in both languages by default',
    name => {
      for (const language of LANGUAGES) {
        const text = write(DEFAULT_TEMPLATES[language], name, language);
        expect(countSegments(text)).toMatchObject({ segments: 1, unicode: false });
        expect(text).toContain("Mary's Helping Hands Home Care");
        expect(concernsAbout(DEFAULT_TEMPLATES[language])).toEqual([]);
      }
    },
  );

  it('keeps an accent wherever dropping it would save nothing', () => {
    expect(write('{first_name} {link}', 'José Peña')).toBe(`José ${link}`);
    expect(write('{first_name} {link}', 'María')).toBe(`Maria ${link}`);
    expect(write('Aquí, {first_name} {link}', 'María')).toBe(`Aquí, María ${link}`);
    expect(write('{first_name} {link}', '美玲')).toBe(`美玲 ${link}`);
  });

  it('never greets someone by their number', () => {
    expect(write('Hi {first_name}, {link}', '+12025550102')).toBe(`Hi there, ${link}`);
    expect(write('Hola {first_name}, {link}', '+12025550102', 'es')).toBe(`Hola, ${link}`);
  });

  it('keeps the link apart from whatever is typed around it', () => {
    const words = fc.stringMatching(/^[\w .,:!?()/é-]{0,8}$/);
    fc.assert(
      fc.property(words, words, (before, after) => {
        const [head = '', tail = ''] = write(`${before}{link}${after}`, 'Dana').split(link);
        expect(head).toMatch(/(^|[\s(])$/);
        expect(tail).toMatch(/^[.,!?)]*(\s|$)/);
      }),
    );
  });

  it.each([
    ['Please review us', 'must contain {link}'],
    ['', 'must contain {link}'],
    ['Hi {name} {link}', '"{name}" cannot be filled in'],
    ['Hi {first name} {link}', '"{first name}" cannot be filled in'],
    ['Hi {{first_name}} {link}', '"{" cannot be filled in'],
    ['Hi {first_name {link}', '"{" cannot be filled in'],
  ])('refuses the template "%s"', (en, problem) => {
    const { problems } = check(templatesSchema, { ...DEFAULT_TEMPLATES, en });
    expect(problems?.en?.en).toContain(problem);
  });

  it.each([
    ['Get a $10 card for a review. STOP to end', ['reward']],
    ['Participe en el sorteo. STOP', ['reward']],
    ['Leave us a 5-star review! STOP', ['five_stars']],
    ['Déjenos cinco estrellas. ALTO', ['five_stars']],
    ["If you're happy with us, tell others. STOP", ['five_stars']],
    ['Rate us ⭐️⭐️⭐️⭐️⭐️ STOP', ['five_stars']],
    ['Feel free to tell us how this winter went.', ['no_opt_out']],
  ])('weighs the wording "%s"', (template, concerns) => {
    expect(concernsAbout(template)).toEqual(concerns);
  });
});

describe('the bars of a period', () => {
  it('meet at local midnight across a clock change', () => {
    const { bars } = spansOf('4w', Date.parse('2027-03-20T15:00:00Z'), 'America/New_York');
    expect(bars.map(bar => new Date(bar.from).toISOString())).toEqual([
      '2027-02-21T05:00:00.000Z',
      '2027-02-28T05:00:00.000Z',
      '2027-03-07T05:00:00.000Z',
      '2027-03-14T05:00:00.000Z',
    ]);
    expect(bars.at(-1)?.until).toBe(Date.parse('2027-03-21T04:00:00Z'));
  });

  it('leave no gap and end with the present', () => {
    const zones = fc.constantFrom('America/Los_Angeles', 'America/Santiago', 'Asia/Kolkata');
    const times = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
    fc.assert(
      fc.property(fc.constantFrom(...PERIODS), times, zones, (period, now, zone) => {
        const { bars, whole, previous } = spansOf(period, now, zone);
        expect([...bars.map(bar => bar.from), whole.until]).toEqual([
          previous.until,
          ...bars.map(bar => bar.until),
        ]);
        expect(bars.findIndex(bar => bar.from <= now && now < bar.until)).toBe(bars.length - 1);
      }),
    );
  });
});
