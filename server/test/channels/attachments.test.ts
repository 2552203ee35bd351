import type { ErrorBody } from '@home-care-crm/core/common/types';
import type { Attachment } from '@home-care-crm/core/conversations/message';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { safeFileName } from '../../src/attachments/inspectFile';
import { DAY } from '../../src/platform/clock';
import { findOwned } from '../../src/platform/database/owned';
import { serverForFile } from '../support/testServer';
import { PDF, PNG } from './samples';

const server = serverForFile();

test('a file is typed by its content, and comes back whole as a download', async () => {
  const { admin } = await server.agency();
  const path = `/attachments?name=${encodeURIComponent('../Plan de José.exe')}`;
  const { body } = await server.ask<Attachment>(admin, 'POST', path, PDF, {
    'content-type': 'image/png',
  });
  expect(body).toMatchObject({ name: 'Plan de José.pdf', mimeType: 'application/pdf' });

  const file = await server.ask(admin, 'GET', `/attachments/${body.id}`);
  expect(file.body).toBe(PDF.toString());
  expect(Object.fromEntries(file.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': "attachment; filename*=UTF-8''Plan%20de%20Jos%C3%A9.pdf",
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test.each([
  ['a page', '<html><script>alert(1)</script></html>'],
  ['an SVG', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['a picture cut short', PNG.subarray(0, 10)],
  ['nothing', ''],
])('%s named as a photo is refused', async (_what, bytes) => {
  const { admin } = await server.agency();
  const answer = await server.ask<ErrorBody>(admin, 'POST', '/attachments?name=a.png', bytes);
  expect([answer.status, answer.body.error.code]).toEqual([422, 'unsupported_file']);
});

test('any name becomes one plain file name with the true extension', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), given => {
      expect(safeFileName(given, 'pdf')).toMatch(/^[^\p{C}/\\.\s][^\p{C}/\\]{0,119}\.pdf$/u);
    }),
  );
});

test('a file that is never sent is forgotten after a week', async () => {
  const { admin, business } = await server.agency();
  const { body } = await server.ask<Attachment>(admin, 'POST', '/attachments', PNG);
  const stored = (): Promise<unknown> =>
    findOwned({ db: server.ctx.db, businessId: business.id }, 'attachments', body.id);
  await server.settle(6 * DAY);
  expect(await stored()).toBeDefined();
  await server.settle(DAY);
  expect(await stored()).toBeUndefined();
});
