import { readPhone } from '@home-care-crm/core/contacts/phone';
import { reportLine } from '../channels/lines/lineStates';
import type { SwitchboardListener } from '../channels/voice/sip/switchboard';
import type { IncomingCall } from '../channels/voice/voiceLine';
import { phoneKey } from '../contacts/identities';
import { businessOnNumber } from '../numbers/businessOnNumber';
import type { Context, Tx } from '../platform/context';
import { findOwned } from '../platform/database/owned';
import type { CallRow } from '../platform/database/tables/calls';
import { connectCall, endCall, isRinging } from './outcomes';
import { receiveCall, receiveWithheldCall } from './startCall';
import { keepVoicemail } from './voicemail';

async function ring(ctx: Context, { from, dialled }: IncomingCall): Promise<string | null> {
  for (const number of dialled) {
    const business = await businessOnNumber(ctx.db, number);
    if (!business) continue;
    const phone = from && readPhone(from, business.country);
    const call = await ctx.write(business.id, tx =>
      phone
        ? receiveCall(tx, { identity: phoneKey(phone), source: 'sip' })
        : receiveWithheldCall(tx),
    );
    return call?.id ?? null;
  }
  ctx.log.warn('A call came for a number that no business has connected');
  return null;
}

/** Does nothing if the call is gone, as it is when its contact was deleted. */
export async function withCall(
  ctx: Context,
  id: string,
  work: (tx: Tx, call: CallRow) => Promise<unknown>,
): Promise<void> {
  const [found] = await ctx.db
    .selectFrom('calls')
    .select('businessId')
    .where('id', '=', id)
    .execute();
  if (!found) return;
  await ctx.write(found.businessId, async tx => {
    const call = await findOwned(tx, 'calls', id);
    if (call) await work(tx, call);
  });
}

/** Writes down what happens on the trunk. */
export function lineListener(ctx: Context): SwitchboardListener {
  return {
    stateChanged: state => void reportLine(ctx, 'voice', state),
    faulted: err => ctx.log.error({ err }, 'Storing a call failed'),
    ringing: incoming => ring(ctx, incoming),
    answered: id => withCall(ctx, id, async (tx, call) => isRinging(call) && connectCall(tx, call)),
    ended: (id, failure) => withCall(ctx, id, (tx, call) => endCall(tx, call, failure)),
    voicemail: (id, wav, seconds) =>
      withCall(ctx, id, (tx, call) => keepVoicemail(tx, call, wav, seconds)),
  };
}
