import type { Phrase } from '@home-care-crm/core/common/language';
import { formatPhone } from '@home-care-crm/core/contacts/phone';
import { mayMeanShift, type Keyword } from '@home-care-crm/core/texting/keywords';
import { optOutsAmong } from '../../contacts/optOutRecords';
import { textedStart, textedStop } from '../../contacts/optOuts';
import type { Tx } from '../../platform/context';
import type { ContactRow } from '../../platform/database/tables/contacts';
import type { Arrival } from '../hooks';
import { queueTexts } from '../outgoing/queue';
import { appendEvent } from '../timeline/append';

export const isDoubtfulStop = (contact: ContactRow, body: string): boolean =>
  contact.type === 'caregiver' && mayMeanShift(body);

async function answer(tx: Tx, { contact, message }: Arrival, words: Phrase): Promise<void> {
  const body = words[contact.language];
  const phone = message.phone ?? undefined;
  await queueTexts(tx, [{ contact, phone, body, origin: 'auto', passesOptOut: true }]);
}

async function stop(tx: Tx, arrival: Arrival, phone: string): Promise<ContactRow> {
  const { contact, message } = arrival;
  const { practice } = message;
  const isRepeat = (await optOutsAmong(tx, [phone])).get(phone) === 'contact';
  const optedOut = await textedStop(tx, { contact, phone, practice });
  if (isRepeat) return optedOut;
  const event = { type: 'opted_out', mayMeanShift: isDoubtfulStop(contact, message.body) } as const;
  await appendEvent(tx, contact.threadId, event, undefined, practice);
  const { name } = tx.business;
  await answer(tx, arrival, {
    en: `${name}: You are unsubscribed and will get no more texts from us. Reply START to resume.`,
    es: `${name}: Te diste de baja y no te enviaremos mensajes. Responde START para volver.`,
  });
  return optedOut;
}

async function start(tx: Tx, { contact, message }: Arrival, phone: string): Promise<ContactRow> {
  const { practice } = message;
  const optedIn = await textedStart(tx, { contact, phone, practice });
  if (contact.optOutBy && !optedIn.optOutBy) {
    await appendEvent(tx, contact.threadId, { type: 'opted_in' }, undefined, practice);
  }
  return optedIn;
}

async function help(tx: Tx, arrival: Arrival): Promise<ContactRow> {
  const { name, businessNumber, country } = tx.business;
  const number = formatPhone(businessNumber ?? '', country);
  await answer(tx, arrival, {
    en: `${name}: For help, call or text ${number}. In an emergency call emergency services. Reply STOP to opt out.`,
    es: `${name}: Para ayuda, llama o escribe al ${number}. Si es urgente, llama a emergencias. Responde STOP para darte de baja.`,
  });
  return arrival.contact;
}

/** Returns the contact as it is afterwards. */
export function honourKeyword(tx: Tx, keyword: Keyword, arrival: Arrival): Promise<ContactRow> {
  return { stop, start, help }[keyword](tx, arrival, arrival.message.phone ?? '');
}
