import { audioOfferSchema } from '@home-care-crm/core/calls/schemas';
import { trunkLine } from '../channels/voice/trunkLine';
import type { TrunkLine } from '../channels/voice/voiceLine';
import type { Context } from '../platform/context';
import { badInput } from '../platform/errors';
import { route, type Route } from '../platform/http/route';
import { requireWorkingLine } from './lines';
import { callRefusal, lineDown } from './refusals';
import { currentCallSettings } from './settings';

const BAD_OFFER = {
  en: 'Send a WebRTC offer for one audio stream, with PCMU.',
  es: 'Envía una oferta de WebRTC para un solo flujo de audio, con PCMU.',
};

async function requireTrunk(ctx: Context, businessId: string): Promise<TrunkLine> {
  const { line } = await requireWorkingLine(ctx, businessId);
  if (line === 'practice') throw callRefusal('no_sound_in_practice');
  return trunkLine(ctx);
}

export const soundRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/calls/audio',
    access: 'staff',
    summary: "Connect this device's sound, for the next call that its user places or answers",
    status: 200,
    body: audioOfferSchema,
    async handle({ ctx, actor, body }) {
      const trunk = await requireTrunk(ctx, actor.businessId);
      const connected = await trunk.connectApp(actor.userId, body.offer);
      if (connected === 'bad_offer') throw badInput({ offer: BAD_OFFER });
      if (connected === 'down') throw lineDown();
      return connected;
    },
  }),
  route({
    method: 'POST',
    url: '/calls/greeting/start',
    access: 'admin',
    summary: "Start recording the voicemail greeting from this device's sound",
    async handle({ ctx, actor }) {
      await (await requireTrunk(ctx, actor.businessId)).startGreeting(actor.userId);
    },
  }),
  route({
    method: 'POST',
    url: '/calls/greeting/finish',
    access: 'admin',
    summary: 'Stop recording, and keep the greeting',
    status: 200,
    async handle(request) {
      const { userId, businessId } = request.actor;
      const trunk = await requireTrunk(request.ctx, businessId);
      if (!(await trunk.finishGreeting(userId, businessId))) throw callRefusal('nothing_recorded');
      return currentCallSettings(request);
    },
  }),
];
