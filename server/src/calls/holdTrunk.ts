import { sql } from 'kysely';
import { reportLine } from '../channels/lines/lineStates';
import type { Switchboard } from '../channels/voice/sip/switchboard';
import { heldTrunk, takeCommandsFromOtherServers } from '../channels/voice/trunkLine';
import { readTrunkSettings, type TrunkSettings } from '../channels/voice/trunkSettings';
import type { TrunkLine } from '../channels/voice/voiceLine';
import { SECOND } from '../platform/clock';
import type { Context } from '../platform/context';
import { whileHolding, type Stop } from '../platform/leases';
import { lineListener, withCall } from './lineListener';
import { endCall } from './outcomes';
import { greetingWav, keepGreeting } from './voicemail';

const DURATION_SAVED_EVERY_MS = 15 * SECOND;
const MOST_ORPHANS = 1000;

/** Calls that the last holder left open ended with it, at the duration that it last saved. */
async function endOrphans(ctx: Context): Promise<void> {
  const orphans = await ctx.db
    .selectFrom('calls')
    .select('id')
    .where('endedAt', 'is', null)
    .where('practice', '=', 0)
    .limit(MOST_ORPHANS)
    .execute();
  for (const { id } of orphans) {
    await withCall(ctx, id, (tx, call) => {
      const lastKnown = (call.answeredAt ?? call.startedAt) + call.durationSec * SECOND;
      return endCall(tx, call, 'dropped', lastKnown);
    });
  }
}

function saveDurations({ db, clock, log }: Context): void {
  db.updateTable('calls')
    .set({ durationSec: sql<number>`cast((${clock.now()} - "answeredAt") / 1000 as integer)` })
    .where('endedAt', 'is', null)
    .where('answeredAt', 'is not', null)
    .where('practice', '=', 0)
    .execute()
    .catch((err: unknown) => log.warn({ err }, "Saving calls' durations failed"));
}

function lineOver(ctx: Context, board: Switchboard): TrunkLine {
  return {
    dial: call => board.dial(call).then(() => null),
    answer: (callId, userId) => board.answer(callId, userId),
    press: async (callId, key) => board.press(callId, key),
    hangUp: async callId => board.hangUp(callId),
    async release(callId, businessId) {
      const greeting = await greetingWav({ db: ctx.db, businessId });
      if (greeting) await board.takeVoicemail(callId, greeting);
      else board.hangUp(callId);
    },
    async connectApp(userId, offer) {
      const answer = await board.connectApp(userId, offer);
      return answer ? { answer } : 'bad_offer';
    },
    startGreeting: async userId => board.startGreeting(userId),
    async finishGreeting(userId, businessId) {
      const recorded = board.finishGreeting(userId);
      if (recorded) await ctx.write(businessId, tx => keepGreeting(tx, recorded.wav));
      return recorded !== null;
    },
  };
}

async function runTrunk(ctx: Context, settings: TrunkSettings): Promise<Stop> {
  await reportLine(ctx, 'voice', 'connecting');
  await endOrphans(ctx);
  // The SIP and WebRTC libraries are large, and most of a start-up's time if loaded with the rest.
  const { Switchboard } = await import('../channels/voice/sip/switchboard');
  const board = new Switchboard(settings, lineListener(ctx));
  const saving = setInterval(saveDurations, DURATION_SAVED_EVERY_MS, ctx);
  heldTrunk(ctx).line = lineOver(ctx, board);
  return async () => {
    heldTrunk(ctx).line = null;
    clearInterval(saving);
    await board.close();
  };
}

/** With `SIP_URL` set, one server at a time keeps the trunk connected. */
export function holdTrunk(ctx: Context): Stop | void {
  const { SIP_URL, SIP_MEDIA_ADDRESS, SIP_MEDIA_PORTS } = ctx.settings.environment;
  takeCommandsFromOtherServers(ctx);
  if (!SIP_URL) return;
  const settings = readTrunkSettings(
    SIP_URL,
    SIP_MEDIA_ADDRESS || undefined,
    SIP_MEDIA_PORTS || undefined,
  );
  return whileHolding(ctx, 'voice line', () => runTrunk(ctx, settings));
}
