import { audienceSchema, campaignSchema } from '@home-care-crm/core/campaigns/schemas';
import { canCancel, type Audience } from '@home-care-crm/core/campaigns/types';
import { pageQuerySchema } from '@home-care-crm/core/common/fields';
import { getBusiness, getOwned, type BusinessScope } from '../platform/database/owned';
import { mapPage, newestFirst, readPage } from '../platform/database/paging';
import { Refusal } from '../platform/errors';
import { route, type Route } from '../platform/http/route';
import { countAudience } from './audience';
import { composeCampaign } from './compose';
import { presentCampaign, saveCampaign } from './store';

const NOT_A_DRAFT = {
  en: 'Only a draft can be changed.',
  es: 'Solo se puede cambiar un borrador.',
};
const TOO_LATE = {
  en: 'This campaign has started, so it can no longer be cancelled.',
  es: 'Esta campaña ya empezó y no se puede cancelar.',
};

async function sizeOf(
  scope: BusinessScope,
  audience: Audience,
): Promise<{ recipientCount: number }> {
  const business = await getBusiness(scope);
  return { recipientCount: await countAudience({ db: scope.db, business }, audience) };
}

export const campaignRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/campaigns',
    access: 'staff',
    summary: 'Campaigns, newest first',
    query: pageQuerySchema,
    async handle({ db, businessId, query }) {
      const campaigns = db.selectFrom('campaigns').selectAll().where('businessId', '=', businessId);
      return mapPage(await readPage(campaigns, newestFirst('createdAt'), query), presentCampaign);
    },
  }),
  route({
    method: 'POST',
    url: '/campaigns/preview',
    access: 'staff',
    summary: 'Count who in an audience can be texted',
    status: 200,
    body: audienceSchema,
    handle: call => sizeOf(call, call.body.audience),
  }),
  route({
    method: 'POST',
    url: '/campaigns',
    access: 'staff',
    summary: 'Send, schedule or draft a campaign',
    body: campaignSchema,
    async handle(call) {
      const input = { ...call.body, ...(await sizeOf(call, call.body.audience)) };
      return presentCampaign(await call.write(tx => composeCampaign(tx, call.actor, input)));
    },
  }),
  route({
    method: 'GET',
    url: '/campaigns/:id',
    access: 'staff',
    summary: 'One campaign with its counts',
    handle: call => getOwned(call, 'campaigns', call.params.id).then(presentCampaign),
  }),
  route({
    method: 'PUT',
    url: '/campaigns/:id',
    access: 'staff',
    summary: 'Change, send or schedule a draft',
    body: campaignSchema,
    async handle(call) {
      const input = { ...call.body, ...(await sizeOf(call, call.body.audience)) };
      return call.write(async tx => {
        const { id, status } = await getOwned(tx, 'campaigns', call.params.id);
        if (status !== 'draft') throw new Refusal(409, 'not_a_draft', NOT_A_DRAFT);
        return presentCampaign(await composeCampaign(tx, call.actor, input, id));
      });
    },
  }),
  route({
    method: 'POST',
    url: '/campaigns/:id/cancel',
    access: 'staff',
    summary: 'Cancel a campaign that has not started',
    status: 200,
    handle: ({ write, params }) =>
      write(async tx => {
        const campaign = await getOwned(tx, 'campaigns', params.id);
        if (!canCancel(campaign) && campaign.status !== 'cancelled') {
          throw new Refusal(409, 'already_started', TOO_LATE);
        }
        return presentCampaign(await saveCampaign(tx, campaign, { status: 'cancelled' }));
      }),
  }),
];
