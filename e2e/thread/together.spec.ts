import type { Call } from '@home-care-crm/core/calls/types';
import type { Page } from '@home-care-crm/core/common/types';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { PHONE } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { expectAccessible, shoot } from '../support/looks';
import { composerOf, replyBy, rowWith, textAs, write } from './steps';

const NUMBER = '+12025550118';

test('five channels read as one thread, and two colleagues stay in step on it', async ({
  agency,
  openApp,
}) => {
  const { id, contactId } = await agency.text(NUMBER, 'Hello, this is Dana.');
  await agency.api.patch(`/contacts/${contactId}`, { name: 'Dana Whitlock', type: 'client' });
  for (const event of [
    {
      channel: 'chat',
      from: 'Dana Web',
      body: 'Do you offer weekend visits? Mom is on her own now.',
    },
    {
      channel: 'social',
      from: 'Dana Social',
      body: 'Saw your post about weekends.',
      source: 'Facebook',
    },
    {
      channel: 'review',
      from: 'Dana Reviewer',
      body: 'Rosa treats my mother like family.',
      rating: 5,
      source: 'Google',
      canReply: true,
    },
  ] as const) {
    await agency.receive(event);
    const otherId = (await agency.findThread(event.from)).contactId;
    await agency.api.post(`/contacts/${contactId}/merge`, { otherId });
  }
  const edna = await agency.api.post<Contact>('/contacts', {
    name: 'Edna Whitlock',
    type: 'client',
  });
  await agency.api.post(`/contacts/${contactId}/circle`, {
    otherId: edna.id,
    relation: 'daughter',
  });
  const joel = await agency.addColleague('Joel Carter');
  const [mine, theirs] = await Promise.all([
    openApp(agency.admin, `inbox/${id}`),
    openApp(joel, `threads/${id}`, { viewport: PHONE }),
  ]);
  await expect(rowWith(mine, 'weekend visits')).toContainText('Web chat');
  await expect(rowWith(mine, 'Saw your post')).toContainText('Facebook');
  await expect(
    rowWith(mine, 'Google review').getByRole('img', { name: '5 of 5 stars' }),
  ).toBeVisible();

  await expect(theirs.getByText('Daughter of Edna Whitlock')).toBeVisible();

  await expect(mine.getByText('This reply is public.')).toBeVisible();
  await write(mine, 'Edna is a joy to care for!');
  await mine.getByRole('button', { name: 'Cancel' }).click();
  await expect(mine.getByText('This reply is public and names Edna.')).toBeVisible();
  await composerOf(mine).fill('');

  await agency.receive({ channel: 'call', from: NUMBER });
  const [call] = (await agency.api.get<Page<Call>>('/calls')).items;
  await agency.api.post(`/practice/calls/${call?.id}/hang-up`, {});
  await rowWith(mine, 'Missed call').getByRole('button', { name: 'Text back' }).click();
  await expect(composerOf(mine)).toBeFocused();
  await agency.text(NUMBER, 'Just tried calling. Could Rosa come on Saturdays too?');
  await expect(mine.getByText('To (202) 555-0118')).toBeVisible();
  await expect(mine.getByText('Joel Carter is viewing this conversation')).toBeVisible();

  await replyBy(theirs, /Staff note/);
  await composerOf(theirs).pressSequentially('@may');
  await theirs.getByRole('button', { name: 'Mention Maya Chen' }).click();
  await composerOf(theirs).pressSequentially('Rosa is free from 10 to 2.');
  await expectAccessible(theirs);
  await shoot(theirs, 'thread-note');
  await theirs.getByRole('button', { name: 'Add note' }).click();
  await expect(rowWith(mine, '@Maya Rosa is free')).toContainText('Staff note');

  await composerOf(mine).fill('Yes, Rosa can start this Saturday.');
  await expect(theirs.getByText('Maya Chen is typing a reply')).toBeVisible();
  await composerOf(mine).press('Enter');
  await expect(rowWith(theirs, 'Rosa can start')).toContainText(/Maya Chen.*Delivered/);
  await composerOf(mine).fill('Does 10 to 2 work for your mom?');
  await expectAccessible(mine);
  await shoot(mine, 'thread');
  expect((await agency.outbox()).map(({ body }) => body)).toEqual([
    'Yes, Rosa can start this Saturday.',
  ]);

  await theirs.getByRole('button', { name: 'More actions' }).click();
  await theirs.getByRole('button', { name: 'Close conversation' }).click();
  await expect(rowWith(mine, 'Closed by Joel Carter')).toBeVisible();
  await expect(mine.getByText(/Joel Carter is/)).toBeHidden();
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('texts wait through a restart, and go by themselves unless a colleague answered', async ({
    agency,
    openApp,
  }) => {
    const { id } = await agency.text(NUMBER, 'Who is coming at 7?');
    const joel = await agency.addColleague('Joel Carter');
    const page = await openApp(agency.admin, `threads/${id}`, { viewport: PHONE });
    await expect(rowWith(page, 'Who is coming')).toBeVisible();
    await page.waitForFunction(
      () =>
        navigator.serviceWorker.controller &&
        /reply-targets/.test(localStorage.getItem('queries') ?? '') &&
        /"timeline"/.test(localStorage.getItem('queries') ?? ''),
    );

    await page.context().setOffline(true);
    await write(page, 'Rosa is.');
    await write(page, 'She has the key.');
    await page.reload();
    await expect(page.getByText(/^Offline\./)).toBeVisible();
    await expect(rowWith(page, 'Who is coming')).toBeVisible();
    await expect(rowWith(page, 'She has the key.')).toContainText('Queued');
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expectAccessible(page);
    await shoot(page, 'thread-offline');
    expect(await agency.outbox()).toEqual([]);

    await page.context().setOffline(false);
    await expect(rowWith(page, 'She has the key.')).toContainText('Delivered');
    const sent = async (): Promise<string[]> =>
      (await agency.outbox()).map(({ body }) => body).reverse();
    expect(await sent()).toEqual(['Rosa is.', 'She has the key.']);

    await page.context().setOffline(true);
    await write(page, 'She may be late.');
    await textAs(joel, id, 'Rosa is ten minutes late.');
    await page.context().setOffline(false);
    await expect(rowWith(page, 'ten minutes late')).toBeVisible();
    const held = rowWith(page, 'She may be late.');
    await expect(held).toContainText('Held: a colleague answered while you were offline.');
    await held.getByRole('button', { name: 'Discard' }).click();
    await expect(held).toHaveCount(0);
    await expect.poll(sent).toEqual(['Rosa is.', 'She has the key.', 'Rosa is ten minutes late.']);
  });
});
