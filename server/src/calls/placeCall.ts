import { emergencyNumberIn, isAbroad } from '@home-care-crm/core/calls/rules';
import type { PlaceCallInput } from '@home-care-crm/core/calls/schemas';
import { requirePhone } from '../contacts/edit';
import { findIdentity, phoneKey } from '../contacts/identities';
import { createContact } from '../contacts/store';
import { authorColumns } from '../conversations/timeline/append';
import type { Actor, Context, Tx } from '../platform/context';
import { getOwned } from '../platform/database/owned';
import type { CallRow } from '../platform/database/tables/calls';
import type { ContactRow } from '../platform/database/tables/contacts';
import { flag } from '../platform/database/tables/values';
import { badInput } from '../platform/errors';
import { lineFor, requireWorkingLine } from './lines';
import { endCall } from './outcomes';
import { callRefusal } from './refusals';
import { readCallSettings } from './settings';
import { startCallInThread } from './startCall';

const NOBODY_NAMED = {
  en: 'Give a number or a contactId.',
  es: 'Indica un número o un contactId.',
};

/** A typed number decides who is called; without one, the contact's main number is. */
async function whoIsCalled(
  tx: Tx,
  input: PlaceCallInput,
): Promise<{ contact: ContactRow; phone: string }> {
  const named = input.contactId ? await getOwned(tx, 'contacts', input.contactId) : null;
  if (emergencyNumberIn(input.phone ?? '')) throw callRefusal('emergency_number');
  if (!input.phone) {
    if (!named) throw badInput({ phone: NOBODY_NAMED });
    // A short code or a sender's name can only be texted.
    if (!named.phone?.startsWith('+')) throw callRefusal('no_phone');
    return { contact: named, phone: named.phone };
  }
  const phone = requirePhone(input.phone, tx.business.country);
  const identity = await findIdentity(tx, phoneKey(phone));
  const practice = tx.business.line === 'practice';
  const contact = identity
    ? await getOwned(tx, 'contacts', identity.contactId)
    : await createContact(tx, { phone, practice, identities: [phoneKey(phone)] });
  return { contact, phone };
}

export async function placeCall(
  ctx: Context,
  actor: Actor,
  input: PlaceCallInput,
): Promise<CallRow> {
  const { businessId, userId } = actor;
  await requireWorkingLine(ctx, businessId);
  const { call, from, to } = await ctx.write(businessId, async tx => {
    const { line, country, businessNumber } = tx.business;
    if (!businessNumber) throw callRefusal('no_business_number');
    const { contact, phone } = await whoIsCalled(tx, input);
    const practice = flag(line === 'practice');
    if (contact.practice && !practice) throw callRefusal('practice_only');
    const { callsAbroad } = await readCallSettings(tx);
    if (!callsAbroad && isAbroad(phone, country)) throw callRefusal('abroad');
    const started = await startCallInThread(
      tx,
      { threadId: contact.threadId, direction: 'out', phone, practice, userId },
      { origin: 'staff', status: 'sent', ...authorColumns(actor) },
    );
    return { call: started, from: businessNumber, to: phone };
  });
  const failure = await lineFor(ctx, call).dial({ callId: call.id, userId, from, to });
  if (!failure) return call;
  return ctx.write(businessId, async tx =>
    endCall(tx, await getOwned(tx, 'calls', call.id), failure),
  );
}
