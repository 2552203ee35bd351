import { pageQuerySchema } from '@home-care-crm/core/common/fields';
import {
  practiceInboundSchema,
  type PracticeOutboxItem,
} from '@home-care-crm/core/practice/schemas';
import { isoTime } from '../../platform/clock';
import { getBusiness } from '../../platform/database/owned';
import { mapPage, newestFirst, readPage } from '../../platform/database/paging';
import { route } from '../../platform/http/route';
import type { Subject } from '../../platform/subject';
import { practiceConversationRoute } from './conversationRoute';
import { playContact } from './play';
import { requirePracticeLine } from './requirePracticeLine';
import { practiceReceipt, practiceTransport } from './transport';

export const practiceSubject: Subject = {
  transports: [practiceTransport],
  jobs: [practiceReceipt],
  routes: [
    practiceConversationRoute,
    route({
      method: 'POST',
      url: '/practice/inbound',
      access: 'admin',
      summary: 'Play a contact on the practice line',
      body: practiceInboundSchema,
      handle: ({ write, body }) =>
        write(tx => {
          requirePracticeLine(tx.business);
          return playContact(tx, body);
        }),
    }),
    route({
      method: 'GET',
      url: '/practice/outbox',
      access: 'admin',
      summary: 'What left on the practice line, newest first',
      query: pageQuerySchema,
      async handle(call) {
        requirePracticeLine(await getBusiness(call));
        const outbox = call.db
          .selectFrom('practiceOutbox')
          .select(['id', 'to', 'channel', 'body', 'sentAt'])
          .where('businessId', '=', call.businessId);
        const page = await readPage(outbox, newestFirst('sentAt'), call.query);
        return mapPage(page, (row): PracticeOutboxItem => ({
          ...row,
          sentAt: isoTime(row.sentAt),
        }));
      },
    }),
  ],
};
