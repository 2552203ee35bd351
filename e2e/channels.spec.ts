import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import type { ChatSetup } from '@home-care-crm/core/chat/types';
import type { Page } from '@playwright/test';
import { connectBridge, serveOnLoopback } from '../server/test/channels/exampleBridge';
import { PDF, PNG } from '../server/test/channels/samples';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { expectAccessible, shoot } from './support/looks';

const HOSTILE_STYLES = `* { font: 40px serif !important; letter-spacing: 4px !important }
  button, input, dialog { display: none !important }`;

async function answer(staff: Page, words: string): Promise<void> {
  await staff.getByRole('textbox', { name: 'Message', exact: true }).fill(words);
  await staff.getByRole('button', { name: 'Send', exact: true }).click();
}

test('all five channels reach one inbox, and a reply gets back on each', async ({
  agency,
  openApp,
  page: visitor,
}) => {
  const staff = await openApp(agency.admin);
  const openThread = async (name: RegExp): Promise<void> => {
    await staff.getByText(name).first().click();
    await expect(staff.getByRole('heading', { name }).first()).toBeVisible();
  };
  const { scriptTag } = await agency.api.get<ChatSetup>('/business/chat');
  const site = await serveOnLoopback((_request, response) => {
    response.setHeader('content-type', 'text/html');
    response.end(`<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
      <title>Willow</title><style>${HOSTILE_STYLES}</style><main><h1>Willow Home Care</h1></main>${scriptTag}`);
  });
  const facebook = await connectBridge(agency);

  try {
    await test.step('web chat, by keyboard, on another origin', async () => {
      await visitor.goto(site.url);
      const launcher = visitor.getByRole('button', { name: 'Chat with us' });
      await expect(launcher).toHaveCSS('font-size', '16px');
      await launcher.press('Enter');
      await visitor.keyboard.press('Space');
      await expect(visitor.getByRole('radio', { name: /I need care/ })).toBeChecked();
      await expectAccessible(visitor);
      await shoot(visitor, 'widget-intro');
      for (const words of ['Marcus Bell', '202 555 0177', 'Dad comes home <b>Friday</b>.']) {
        await visitor.keyboard.press('Tab');
        await visitor.keyboard.type(words);
      }
      await visitor.getByRole('button', { name: 'Start the chat' }).press('Enter');
      await visitor
        .locator('input[type=file]')
        .setInputFiles({ name: 'stairs.png', mimeType: 'image/png', buffer: PNG });

      await openThread(/Marcus Bell/);
      await expect(
        staff.getByRole('button', { name: 'View stairs.png' }).locator('img'),
      ).toBeAttached();
      const choosing = staff.waitForEvent('filechooser');
      await staff.getByRole('button', { name: 'Attach a file' }).click();
      await (
        await choosing
      ).setFiles({ name: 'Rates.pdf', mimeType: 'application/pdf', buffer: PDF });
      await expect(staff.getByRole('button', { name: 'Remove Rates.pdf' })).toBeVisible();
      await shoot(staff, 'thread-draft-file');
      await answer(staff, 'We can start on Friday.');
      await expect(visitor.getByRole('log')).toContainText('We can start on Friday.');
      await expect(staff.getByText('Delivered')).toBeVisible();

      await visitor.reload();
      await expect(visitor.getByRole('log')).toContainText('Dad comes home <b>Friday</b>.');
      await expect(visitor.getByRole('img', { name: 'stairs.png' })).toBeVisible();
      const saving = visitor.waitForEvent('download');
      await visitor.getByRole('link', { name: 'Rates.pdf' }).click();
      expect(await readFile(await (await saving).path())).toEqual(PDF);
      await expectAccessible(visitor);
      await shoot(visitor, 'widget-chat');
      await visitor.goto('about:blank');
    });

    await test.step('a social message and a review, through the example bridge', async () => {
      const from = { id: 'u1', name: 'Lucía Herrera' };
      await facebook.bridge.post('message.received', {
        id: 'm1',
        channel: 'social',
        from,
        body: '¿Contratan?',
      });
      await openThread(/Lucía Herrera/);
      await answer(staff, 'Sí, en todo el condado.');
      await expect(staff.getByText('Delivered')).toBeVisible();

      const review = {
        id: 'r1',
        author: { name: 'Howard Lin' },
        rating: 5,
        text: 'Always on time.',
      };
      await facebook.bridge.post('review.posted', review);
      await openThread(/Howard Lin/);
      await answer(staff, 'Thank you for the kind words.');
      await expect
        .poll(() => facebook.delivered)
        .toMatchObject([
          { channel: 'social', to: 'u1', body: 'Sí, en todo el condado.' },
          { channel: 'review', to: 'r1', body: 'Thank you for the kind words.' },
        ]);
    });

    await test.step('a text and a missed call, from the Practice phone', async () => {
      const phone = await openApp(agency.admin, 'practice', { viewport: PHONE });
      const field = phone.getByRole('textbox', { name: 'Message to the agency' });
      await expect(field).toBeVisible();
      await shoot(phone, 'practice-empty');
      await field.fill('Is Rosa coming today?');
      await field.press('Enter');
      await phone.getByRole('tab', { name: 'Call' }).click();
      await phone.getByRole('button', { name: 'Call Willow Home Care' }).click();
      await shoot(phone, 'practice-call');
      await phone.getByRole('button', { name: 'Hang up' }).click();
      await expect(phone.getByText('No answer')).toBeVisible();

      await openThread(/555-0142/);
      await staff.getByRole('button', { name: 'Text back' }).click();
      await answer(staff, 'Yes, at ten: https://willow.example/visits');
      await phone.getByRole('button', { name: /To \(202\) 555-0142/ }).click();
      await expect(
        phone.getByRole('link', { name: 'https://willow.example/visits' }),
      ).toBeVisible();
      await expectAccessible(phone);
      await shoot(phone, 'practice-texts');
      await phone.getByRole('tab', { name: 'Review' }).click();
      await phone.getByRole('radio', { name: '4 of 5 stars' }).click();
      await phone.getByRole('button', { name: 'Send' }).click();
      await expect(phone.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
      await shoot(phone, 'practice-review');
    });

    await test.step('the chat visitor has left, and is texted instead', async () => {
      await openThread(/Marcus Bell/);
      const offer = staff.getByRole('button', { name: 'Text (202) 555-0177' });
      await expect(offer).toBeVisible({ timeout: 45_000 });
      await shoot(staff, 'thread-visitor-left');
      await offer.click();
      await staff.getByRole('button', { name: 'Save and write a text' }).click();
      await expect(offer).toBeHidden();
      await answer(staff, 'This is Willow Home Care.');
      await expect.poll(async () => (await agency.outbox())[0]?.to).toBe('+12025550177');
    });
  } finally {
    site.close();
    facebook.close();
  }
});

test('an admin sets up the chat and a connector, and the plain page works in Spanish', async ({
  agency,
  openApp,
  page: visitor,
  context,
}) => {
  const admin = await openApp(agency.admin, 'settings/web-chat');
  await admin.getByRole('textbox', { name: 'Greeting' }).fill('Welcome to Willow.');
  await admin.getByRole('button', { name: 'Save' }).click();
  await expect(admin.getByText('Saved')).toBeVisible();
  await expectAccessible(admin);
  await shoot(admin, 'settings-chat');
  const script = await visitor.request.get('/chat/widget.js');
  expect(gzipSync(await script.body()).length).toBeLessThan(30_000);

  await visitor.setViewportSize(PHONE);
  await visitor.goto(await admin.getByText(/^http.*\/chat\/[\w-]+$/).innerText());
  await expect(visitor.getByText('Welcome to Willow.')).toBeVisible();
  await visitor.getByLabel('Your name').fill('Tamika Owens');
  await visitor.getByRole('button', { name: 'Español' }).click();
  await visitor.getByText('Busco trabajo').click();
  await visitor.getByLabel(/celular/).fill('555');
  await visitor.getByRole('button', { name: 'Iniciar el chat' }).click();
  await expect(visitor.getByText(/Escribe un teléfono completo/)).toBeVisible();
  await expectAccessible(visitor);
  await shoot(visitor, 'chat-page');
  await visitor.getByLabel(/celular/).clear();
  await visitor.getByRole('button', { name: 'Iniciar el chat' }).click();
  await expect(visitor.getByRole('log')).toContainText('Busco trabajo');

  await context.setOffline(true);
  await visitor.getByRole('textbox').fill('Tengo licencia.');
  await visitor.keyboard.press('Enter');
  await expect(visitor.getByText('Enviando…')).toBeVisible();
  await context.setOffline(false);
  await visitor.reload();
  await expect
    .poll(() => agency.findThread('Tamika'))
    .toMatchObject({
      unreadCount: 2,
      contact: { type: 'caregiver', language: 'es' },
    });
  await visitor.getByRole('button', { name: 'Terminar' }).click();
  await visitor.getByRole('group').getByRole('button', { name: 'Terminar' }).click();
  await visitor.reload();
  await expect(visitor.getByLabel('Tu nombre')).toBeEmpty();

  await admin.goto('/app/settings/connectors');
  await admin.getByRole('button', { name: 'Add a connector' }).click();
  await admin.getByRole('textbox', { name: 'Name' }).fill('Google');
  await admin.getByRole('button', { name: 'Reviews' }).click();
  await admin.getByRole('textbox', { name: /Reply address/ }).fill('http://bridge.example.com');
  await admin.getByRole('button', { name: 'Create the connector' }).click();
  await expect(admin.getByText('The address must start with https://.')).toBeVisible();
  await expectAccessible(admin);
  await shoot(admin, 'connector-form');
  await admin.getByRole('textbox', { name: /Reply address/ }).clear();
  await admin.getByRole('button', { name: 'Create the connector' }).click();
  await expect(admin.getByText(/^whsec_/)).toBeVisible();
  await shoot(admin, 'connector-secret');
  await admin.getByRole('button', { name: 'Done' }).click();
  await expect(admin.getByText('Read-only')).toBeVisible();
  await expectAccessible(admin);
  await shoot(admin, 'connectors');
});
