import { expect, test } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import type { Handover } from '../../src/platform/context';
import { SECOND } from '../../src/platform/clock';
import { changeBusiness } from '../../src/platform/writes';
import { reply, timeline } from '../support/conversation';
import { connectRealNumber } from '../support/realNumber';
import { serverForFile } from '../support/testServer';

const carrier = { isUp: true };
const byConnector: string[] = [];
const traits = { repeatable: false, carriesFiles: false };
const server = serverForFile({
  transports: [
    {
      ...traits,
      name: 'carrier',
      isReady: () => carrier.isUp,
      send: (): Promise<Handover> => Promise.resolve({ status: 'queued', retryInMs: SECOND }),
    },
    {
      ...traits,
      name: 'connector',
      send(_ctx, { body }): Promise<Handover> {
        byConnector.push(body);
        return Promise.resolve({ status: 'sent' });
      },
    },
  ],
});

async function outcomes(agency: Agency, threadId: string): Promise<string[]> {
  await server.settle(SECOND);
  return (await timeline(agency, threadId)).map(({ body, status }) => `${body} ${status}`);
}

test('no text waits for a line that the business has left, and Retry takes the new one', async () => {
  const agency = await server.agency({ practice: false });
  await connectRealNumber(server, agency, '+12025550150');
  const { threadId } = await agency.api.post<{ threadId: string }>('/contacts', {
    name: 'Dana',
    phone: '+12025550102',
  });
  const tried = await reply(agency, threadId, 'Tried');
  await server.settle();
  carrier.isUp = false;
  await reply(agency, threadId, 'Untried');
  expect(await outcomes(agency, threadId)).toEqual(['Tried queued', 'Untried queued']);

  await server.ctx.write(agency.business.id, tx => changeBusiness(tx, { line: 'connector' }));
  expect(await outcomes(agency, threadId)).toEqual(['Tried failed', 'Untried sent']);

  await agency.api.post(`/messages/${tried.id}/retry`);
  expect(await outcomes(agency, threadId)).toEqual(['Tried sent', 'Untried sent']);
  expect(byConnector).toEqual(['Untried', 'Tried']);
});
