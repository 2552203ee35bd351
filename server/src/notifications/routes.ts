import { alertPreferencesSchema, wantsAlert } from '@home-care-crm/core/alerts/preferences';
import { pushAddressSchema } from '@home-care-crm/core/alerts/pushAddress';
import type { AgencyAlerts, OwnAlerts, TestAlertResult } from '@home-care-crm/core/alerts/types';
import { route, type RouteCall, type SignedInCall } from '../platform/http/route';
import { changeChoices, readChoices } from './choices';
import { listDevices, registerDevice } from './devices';
import { applePush } from './push/ApplePush';
import { composePush } from './push/pushMessage';
import { vapidKeys } from './push/webPush';
import { sendPush } from './sendPush';

type Call = SignedInCall & Pick<RouteCall, 'ctx'>;

async function ownAlerts(call: Call): Promise<OwnAlerts> {
  const choices = await readChoices(call);
  return {
    preferences: choices.of(call.actor.userId),
    followsAgency: !choices.madeBy(call.actor.userId),
    publicKey: (await vapidKeys(call.ctx)).publicKey,
    reachesIphones: applePush(call.ctx) !== null,
  };
}

async function agencyAlerts(call: Call): Promise<AgencyAlerts> {
  const choices = await readChoices(call);
  const devices = await listDevices(call, call.ctx.clock.now());
  const users = await call.db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('businessId', '=', call.businessId)
    .orderBy('id')
    .execute();
  return {
    defaults: choices.agency,
    staff: users.map(user => ({
      ...user,
      devices: devices.filter(device => device.userId === user.id).length,
      preferences: choices.of(user.id),
    })),
    isAnyoneAlerted: devices.some(({ userId }) =>
      wantsAlert(choices.of(userId), { kind: 'message' }, userId),
    ),
  };
}

async function sendTest(call: Call): Promise<TestAlertResult> {
  const { ctx, actor } = call;
  const devices = await listDevices(call, ctx.clock.now());
  const results = await Promise.all(
    devices
      .filter(device => device.userId === actor.userId)
      .map(own => sendPush(ctx, own, composePush({ kind: 'test', threadId: null }, own.language))),
  );
  const accepted = results.filter(result => result === 'accepted').length;
  return { devices: results.length, accepted };
}

export const alertRoutes = [
  route({
    method: 'GET',
    url: '/alerts',
    access: 'staff',
    summary: 'Your alert preferences, and the key to subscribe with',
    handle: ownAlerts,
  }),
  route({
    method: 'PATCH',
    url: '/alerts/preferences',
    access: 'staff',
    summary: 'Choose your own alerts',
    body: alertPreferencesSchema,
    async handle(call) {
      await call.write(tx => changeChoices(tx, call.actor.userId, call.body));
      return ownAlerts(call);
    },
  }),
  route({
    method: 'DELETE',
    url: '/alerts/preferences',
    access: 'staff',
    summary: "Go back to the agency's alert preferences",
    async handle(call) {
      await call.write(tx => changeChoices(tx, call.actor.userId, null));
      return ownAlerts(call);
    },
  }),
  route({
    method: 'PUT',
    url: '/alerts/device',
    access: 'staff',
    summary: "Store this device's push address until it signs out",
    body: pushAddressSchema,
    handle: ({ ctx, actor, body, language }) => registerDevice(ctx, actor, body, language),
  }),
  route({
    method: 'POST',
    url: '/alerts/test',
    access: 'staff',
    summary: 'Send a test alert to your own devices',
    status: 200,
    rateLimits: [{ perMinute: 30 }],
    handle: sendTest,
  }),
  route({
    method: 'GET',
    url: '/business/alerts',
    access: 'admin',
    summary: "The agency's alert preferences, and who can be reached",
    handle: agencyAlerts,
  }),
  route({
    method: 'PATCH',
    url: '/business/alerts',
    access: 'admin',
    summary: 'Set the alert preferences that staff start from',
    body: alertPreferencesSchema,
    async handle(call) {
      await call.write(tx => changeChoices(tx, call.businessId, call.body));
      return agencyAlerts(call);
    },
  }),
];
