import type { FailureCode } from '@home-care-crm/core/conversations/failures';
import { randomInt } from 'node:crypto';
import type { PduFields } from 'smpp';
import { asksToSlowDown, STATUS, submitFailure } from './commandStatus';
import { HAS_HEADER } from './readDelivery';
import { plainCarrierId } from './receipts';
import type { Answer } from './SmppConnection';
import type { SmppLine } from './SmppLine';
import { encodeText } from './textCoding';

const TRIES_PER_PART = 6;
let nextReference = randomInt(256);

export type Submitted =
  | { outcome: 'accepted'; carrierIds: string[] }
  | { outcome: 'failed'; failure: FailureCode }
  /** Nothing left, so it is safe to send again. */
  | { outcome: 'later' };

/** International E.164 for a full number; a short code goes as it is. */
function address(phone: string): { digits: string; type: number; plan: number } {
  return phone.startsWith('+')
    ? { digits: phone.slice(1), type: 1, plan: 1 }
    : { digits: phone, type: 0, plan: 0 };
}

const isBusy = (answer: Answer): boolean =>
  typeof answer !== 'string' && asksToSlowDown(answer.command_status);

async function submitPart(line: SmppLine, fields: PduFields, tries: number): Promise<Answer> {
  const answer = await line.submit(fields);
  return isBusy(answer) && tries > 1 ? submitPart(line, fields, tries - 1) : answer;
}

export async function submitText(
  line: SmppLine,
  text: { from: string; to: string; body: string },
): Promise<Submitted> {
  const { dataCoding, parts } = encodeText(text.body, line.account.alphabet, nextReference++);
  const [from, to] = [address(text.from), address(text.to)];
  const envelope: PduFields = {
    source_addr: from.digits,
    source_addr_ton: from.type,
    source_addr_npi: from.plan,
    destination_addr: to.digits,
    dest_addr_ton: to.type,
    dest_addr_npi: to.plan,
    esm_class: parts.length > 1 ? HAS_HEADER : 0,
    registered_delivery: 1,
    data_coding: dataCoding,
  };

  const carrierIds: string[] = [];
  for (const part of parts) {
    // Once a part has left the text cannot go back to the queue, so the rest wait for the carrier.
    const hasBegun = carrierIds.length > 0;
    const fields = { ...envelope, short_message: part };
    const answer = await submitPart(line, fields, hasBegun ? TRIES_PER_PART : 1);
    if (typeof answer !== 'string' && answer.command_status === STATUS.ok) {
      carrierIds.push(plainCarrierId(answer.message_id ?? ''));
    } else if (hasBegun || answer === 'unanswered') {
      return { outcome: 'failed', failure: 'maybe_sent' };
    } else if (answer === 'not_sent' || isBusy(answer)) {
      return { outcome: 'later' };
    } else {
      return { outcome: 'failed', failure: submitFailure(answer.command_status) };
    }
  }
  return { outcome: 'accepted', carrierIds };
}
