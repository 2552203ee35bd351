import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { check } from '../../src/common/validation';
import { mentionBeingTyped, mentionNameOf, mentionsIn } from '../../src/conversations/mentions';
import { replySchema } from '../../src/conversations/messageSchemas';
import { namesIn } from '../../src/conversations/publicReply';
import { pickTarget, type ReplyTarget } from '../../src/conversations/replyTargets';
import { savedReplySchema } from '../../src/conversations/savedReplies';
import { countSegments } from '../../src/texting/segments';

const JOSE = { id: 'jose', displayName: 'José Ortiz' };
const ANA_LIM = { id: 'ana-lim', displayName: 'Ana Lim' };
const STAFF = [JOSE, ANA_LIM, { id: 'ana-ruiz', displayName: 'Ana Ruiz' }];

describe('mentions', () => {
  test.each([
    ['@jose, can you call?', ['jose']],
    ['cc @Ana Lim and @JOSÉ.', ['ana-lim', 'jose']],
    ['@Ana please', ['ana-lim', 'ana-ruiz']],
    ['@Anabel is the daughter', []],
    ['write to office@jose.example', []],
  ])('%s', (note, userIds) => {
    expect(mentionsIn(note, STAFF).flatMap(mention => mention.userIds)).toEqual(userIds);
  });

  test('the name that the picker writes means that colleague alone, amid any words', () => {
    const words = fc.string().filter(text => !text.includes('@'));
    fc.assert(
      fc.property(words, fc.constantFrom(...STAFF), words, (before, user, after) => {
        const note = `${before} @${mentionNameOf(user, STAFF)}, ${after}`;
        expect(mentionsIn(note, STAFF).map(({ userIds }) => userIds)).toEqual([[user.id]]);
      }),
    );
  });

  test('a mention is being typed only straight after its @', () => {
    expect(['Ask @jo', '@', 'a@b', '@jo said'].map(mentionBeingTyped)).toEqual([
      'jo',
      '',
      null,
      null,
    ]);
  });
});

test('a public reply is found to name a family whatever its case and accents', () => {
  const names = ['Dana W.', 'Mrs. Lucía de la Peña', '+12025550102'];
  expect(namesIn("Thanks dana! Lucia's care is a joy, Mrs. PEÑA.", names)).toEqual([
    'dana',
    'Lucia',
    'PEÑA',
  ]);
  expect(namesIn('Gracias de parte de la agencia. W. 12025550102', names)).toEqual([]);
});

describe('the target of a reply', () => {
  const target = (channel: ReplyTarget['channel'], identityId: string): ReplyTarget => ({
    channel,
    identityId,
    replyToId: null,
    phone: null,
    sourceName: null,
    displayName: null,
    url: null,
    carriesFiles: false,
    block: null,
  });
  const [review, mobile, home] = [target('review', 'g'), target('sms', 'm'), target('sms', 'h')];
  const targets = [review, mobile, home];

  test('is the default until one is chosen, and then stays', () => {
    expect(pickTarget(targets, null)).toBe(review);
    expect(pickTarget(targets, home)).toBe(home);
    expect(pickTarget(targets, { channel: 'sms' })).toBe(mobile);
  });

  test('never falls back from a private channel to a public one', () => {
    expect(pickTarget(targets, target('chat', 'gone'))).toBe(mobile);
    expect(pickTarget([review], target('chat', 'gone'))).toBeUndefined();
  });
});

test('80 square brackets and one emoji are two Unicode segments', () => {
  expect(countSegments(`${'['.repeat(80)}🙂`)).toMatchObject({ unicode: true, segments: 2 });
});

test('a text has 1 to 1,600 characters, or files', () => {
  const problemsOf = (reply: object): string[] =>
    Object.keys(check(replySchema, { clientId: 'a', channel: 'sms', ...reply }).problems ?? {});
  expect(problemsOf({ body: 'x'.repeat(1600) })).toEqual([]);
  expect(problemsOf({ body: 'x'.repeat(1601) })).toEqual(['body']);
  expect(problemsOf({ body: 'x'.repeat(1601), channel: 'chat' })).toEqual([]);
  expect(problemsOf({ body: '  ', attachmentIds: [] })).toEqual(['body']);
  expect(problemsOf({ attachmentIds: ['photo'] })).toEqual([]);
});

test('a saved reply takes only placeholders that can be filled', () => {
  const problemsOf = (body: string): unknown =>
    check(savedReplySchema, { title: 'Hi', body }).problems;
  expect(problemsOf('Hi {first_name}, this is {business}.')).toBeUndefined();
  expect(problemsOf('Hi {name}')).toHaveProperty('body');
});
