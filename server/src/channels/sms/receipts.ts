import type { FailureCode } from '@home-care-crm/core/conversations/failures';
import type { Pdu } from 'smpp';
import type { CarrierAccount } from './carrierAccount';

type PartOutcome = 'delivered' | FailureCode;

export interface Receipt {
  type: 'receipt';
  carrierId: string;
  outcome: PartOutcome;
}

/** The final states, by their `message_state` and by their word in a receipt's text. */
const FINAL_STATES: { state: number; word: string; outcome: PartOutcome }[] = [
  { state: 2, word: 'DELIV', outcome: 'delivered' },
  { state: 3, word: 'EXPIR', outcome: 'unreachable' },
  { state: 4, word: 'DELET', outcome: 'refused' },
  { state: 5, word: 'UNDEL', outcome: 'cannot_receive' },
  { state: 5, word: 'FAILE', outcome: 'cannot_receive' },
  { state: 8, word: 'REJEC', outcome: 'refused' },
];

/** Carriers pad an id and change its case between the submit's answer and the receipt. */
export const plainCarrierId = (id: string): string => id.toLowerCase().replace(/^0+(?=.)/, '');

/** Null when it settles nothing: the part is still on its way, or its fate is unknown. */
export function readReceipt(
  pdu: Pdu,
  text: string,
  { receiptIds }: Pick<CarrierAccount, 'receiptIds'>,
): Receipt | null {
  // The receipt ends by quoting the text, which could itself say "stat:".
  const [report = ''] = text.split(/\btext:/i);
  const word = /\bstat:(\w{5})/i.exec(report)?.[1]?.toUpperCase();
  const final = FINAL_STATES.find(known =>
    pdu.message_state ? known.state === pdu.message_state : known.word === word,
  );
  const written = /\bid:(\S+)/i.exec(report)?.[1] ?? '';
  const isDecimal = receiptIds === 'decimal' && /^\d+$/.test(written);
  const id = pdu.receipted_message_id || (isDecimal ? BigInt(written).toString(16) : written);
  if (!final || !id) return null;
  return { type: 'receipt', carrierId: plainCarrierId(id), outcome: final.outcome };
}
