import { countSegments } from '@home-care-crm/core/texting/segments';
import fc from 'fast-check';
import smpp, { type PduFields } from 'smpp';
import { describe, expect, it } from 'vitest';
import { readCarrierAccount } from '../../src/channels/sms/carrierAccount';
import { readDelivery, type Delivery } from '../../src/channels/sms/readDelivery';
import { encodeText } from '../../src/channels/sms/textCoding';

function read(fields: PduFields, options = ''): Delivery | null {
  const account = readCarrierAccount(`smpp://user:password@carrier.test?${options}`);
  return readDelivery(new smpp.PDU('deliver_sm', { data_coding: 0, ...fields }), account);
}

const receipt = (text: string, fields: PduFields = {}, options = ''): Delivery | null =>
  read({ esm_class: 4, short_message: Buffer.from(text), ...fields }, options);

describe('text coding', () => {
  const gsm = fc.constantFrom(...'ab @_$\n\r\f[]\\^€éñÜΔ');
  const texts = fc.oneof(
    fc.string({ unit: gsm, minLength: 1, maxLength: 500, size: 'max' }),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 200, size: 'max' }),
  );

  it.each(['gsm', 'latin1'] as const)('reads back whatever it wrote in %s', alphabet => {
    fc.assert(
      fc.property(texts, text => {
        const { dataCoding, parts } = encodeText(text, alphabet, 300);
        const fields = { data_coding: dataCoding, esm_class: parts.length > 1 ? 0x40 : 0 };
        const words = parts.map(part => {
          expect(part.length).toBeLessThanOrEqual(dataCoding === 8 ? 140 : 160);
          const delivery = read({ ...fields, short_message: part }, `alphabet=${alphabet}`);
          return delivery?.type === 'part' && delivery.text;
        });
        expect(words.join('')).toBe(text);
      }),
    );
  });

  it('makes as many parts as the composer says are billed', () => {
    fc.assert(
      fc.property(texts, text => {
        expect(encodeText(text, 'gsm', 1).parts).toHaveLength(countSegments(text).billedSegments);
      }),
    );
  });

  it.each([
    [1, Buffer.from('a_b@c$'), 'a_b@c$'],
    [3, Buffer.from('Lucía', 'latin1'), 'Lucía'],
    [0xf1, Buffer.from([0x00, 0x41]), '@A'],
    [0x18, Buffer.from([0x00, 0xed]), 'í'],
    [4, Buffer.from([1, 2]), null],
  ])('reads data coding %i', (coding, bytes, text) => {
    expect(read({ data_coding: coding, short_message: bytes })).toMatchObject({ text });
  });

  it('reads a 16-bit reference and the Spanish shift table', () => {
    const bytes = Buffer.from([9, 8, 4, 1, 2, 3, 2, 0x24, 1, 2, 0x73, 0x1b, 0x69]);
    expect(read({ esm_class: 0x40, short_message: bytes })).toMatchObject({
      text: 'sí',
      place: { reference: 258, total: 3, position: 2 },
    });
  });

  it('reads any bytes without throwing', () => {
    const byte = fc.nat(255);
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 20, max: 9 }), byte, byte, (bytes, flags, coding) => {
        const fields = { short_message: Buffer.from(bytes), esm_class: flags, data_coding: coding };
        expect(() => read(fields)).not.toThrow();
      }),
    );
  });
});

describe('receipts', () => {
  it.each([
    ['DELIVRD', 'delivered'],
    ['UNDELIV', 'cannot_receive'],
    ['EXPIRED', 'unreachable'],
    ['REJECTD', 'refused'],
    ['ENROUTE', undefined],
    ['ACCEPTD', undefined],
    ['UNKNOWN', undefined],
  ])('reads %s as %s', (stat, outcome) => {
    expect(receipt(`id:00A_1 stat:${stat} err:000 Text:stat:DELIVRD`)).toEqual(
      outcome ? { type: 'receipt', carrierId: 'a_1', outcome } : null,
    );
  });

  it('prefers the optional fields to the text', () => {
    const fields = { receipted_message_id: 'FF', message_state: 2 };
    expect(receipt('id:255 stat:ENROUTE', fields)).toMatchObject({
      carrierId: 'ff',
      outcome: 'delivered',
    });
  });

  it('converts decimal ids only when told to', () => {
    const text = 'id:0000000255 stat:DELIVRD';
    expect(receipt(text)).toMatchObject({ carrierId: '255' });
    expect(receipt(text, {}, 'receiptIds=decimal')).toMatchObject({ carrierId: 'ff' });
  });
});

describe('SMPP_URL', () => {
  it.each([
    'http://user:secret@host',
    'smpp://user:secret@host?alphabet=morse',
    'smpp://user:secret@host?windw=3',
    'smpp://user:secret%@host',
  ])('refuses %s without showing the password', url => {
    expect(() => readCarrierAccount(url)).toThrow(/^SMPP_URL(?!.*secret)/);
  });
});
