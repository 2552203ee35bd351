import { readPhone } from '@home-care-crm/core/contacts/phone';
import { advanceStatus } from '../../conversations/outgoing/status';
import { businessGiven, isOnRealLine } from '../../numbers/businessOnNumber';
import type { Context } from '../../platform/context';
import { findOwned } from '../../platform/database/owned';
import { STATUS } from './commandStatus';
import type { Delivery, InboundPart } from './readDelivery';
import type { Receipt } from './receipts';
import { receivePart, receiveText } from './receivedParts';
import { recordReceipt, settleText } from './sentParts';

const NOT_WORDS = '[Not a text: it may have been a picture]';
const NO_SENDER = 'Unknown';

/** A short code or a sender's name stays as it came. */
function readSender(from: string, country: string): string {
  const isWholeNumber = /^\+?\d{7,}$/.test(from);
  return (isWholeNumber && readPhone(from, country)) || from.trim() || NO_SENDER;
}

async function storePart(ctx: Context, part: InboundPart): Promise<number> {
  const business = await businessGiven(ctx.db, part.to);
  if (!business) {
    ctx.log.warn('A text came for a number that no business was given. See `number add`.');
    return STATUS.badDestination;
  }
  // A reply would leave on the practice line, so the carrier keeps it until the number is connected.
  if (!isOnRealLine(business)) return STATUS.tryLater;

  const { place } = part;
  const from = readSender(part.from, business.country);
  const text = part.text ?? (place && place.position > 1 ? '' : NOT_WORDS);
  await ctx.write(business.id, tx =>
    place ? receivePart(tx, { from, text, place }) : receiveText(tx, from, text),
  );
  return STATUS.ok;
}

async function storeReceipt(ctx: Context, receipt: Receipt): Promise<number> {
  const text = await recordReceipt(ctx, receipt);
  if (!text) return STATUS.ok;
  await ctx.write(text.businessId, async tx => {
    const progress = await settleText(tx, text.messageId);
    const message = await findOwned(tx, 'messages', text.messageId);
    if (message && progress.status !== 'sent') await advanceStatus(tx, message, progress);
  });
  return STATUS.ok;
}

/** Resolves, after the commit, to the status that the carrier is answered with. */
export function storeDelivery(ctx: Context, delivery: Delivery): Promise<number> {
  return delivery.type === 'part' ? storePart(ctx, delivery) : storeReceipt(ctx, delivery);
}
