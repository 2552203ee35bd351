import type { Pdu } from 'smpp';
import type { CarrierAccount } from './carrierAccount';
import { readReceipt, type Receipt } from './receipts';
import { decodeText } from './textCoding';

export const HAS_HEADER = 0x40;
const MESSAGE_TYPE = 0x3c;
const RECEIPT = 0x04;
const ELEMENT = { shortJoin: 0x00, longJoin: 0x08, singleShift: 0x24, lockingShift: 0x25 };

export interface PartPlace {
  reference: number;
  total: number;
  /** From 1. */
  position: number;
}

export interface InboundPart {
  type: 'part';
  from: string;
  to: string;
  /** Null when the phone sent data and not words. */
  text: string | null;
  /** Null for a text of one part. */
  place: PartPlace | null;
}

export type Delivery = InboundPart | Receipt;

function readHeader(header: Buffer): Map<number, Buffer> {
  const elements = new Map<number, Buffer>();
  for (let at = 1; at + 2 <= header.length; at += 2 + header.readUInt8(at + 1)) {
    elements.set(header.readUInt8(at), header.subarray(at + 2, at + 2 + header.readUInt8(at + 1)));
  }
  return elements;
}

function readPlace(pdu: Pdu, elements: Map<number, Buffer>): PartPlace | null {
  const join = elements.get(ELEMENT.shortJoin) ?? elements.get(ELEMENT.longJoin);
  const [reference = 0, total = 0, position = 0] =
    join && [3, 4].includes(join.length)
      ? [join.readUIntBE(0, join.length - 2), ...join.subarray(-2)]
      : [pdu.sar_msg_ref_num, pdu.sar_total_segments, pdu.sar_segment_seqnum];
  return total > 1 && position >= 1 && position <= total ? { reference, total, position } : null;
}

function readAddress(address = '', typeOfNumber = 0): string {
  const isInternational = typeOfNumber === 1 && /^\d{8,15}$/.test(address);
  return isInternational ? `+${address}` : address;
}

/** What a `deliver_sm` or `data_sm` brings. Null for a notice that changes nothing. */
export function readDelivery(
  pdu: Pdu,
  account: Pick<CarrierAccount, 'alphabet' | 'receiptIds'>,
): Delivery | null {
  const { esm_class: flags = 0, data_coding: dataCoding = 0 } = pdu;
  const bytes = pdu.message_payload ?? pdu.short_message ?? Buffer.alloc(0);
  if ((flags & MESSAGE_TYPE) === RECEIPT) {
    // A receipt is ASCII whatever coding it names; a few carriers do widen it to two bytes.
    return readReceipt(pdu, bytes.toString('latin1').replaceAll('\0', ''), account);
  }
  if (flags & MESSAGE_TYPE) return null;

  const headerLength = flags & HAS_HEADER ? (bytes[0] ?? 0) + 1 : 0;
  const elements = readHeader(bytes.subarray(0, headerLength));
  const shift = elements.get(ELEMENT.singleShift) ?? elements.get(ELEMENT.lockingShift);
  return {
    type: 'part',
    from: readAddress(pdu.source_addr, pdu.source_addr_ton),
    to: readAddress(pdu.destination_addr, pdu.dest_addr_ton),
    text: decodeText(bytes.subarray(headerLength), {
      dataCoding,
      alphabet: account.alphabet,
      languageTable: shift?.[0] ?? 0,
    }),
    place: readPlace(pdu, elements),
  };
}
