import { MOST_NUMBERS, MOST_TAGS } from '@home-care-crm/core/contacts/schemas';
import { distinctTags } from '@home-care-crm/core/contacts/tags';
import type { Entry } from './Directory';
import { NOTES } from './notes';
import type { FilePerson } from './readPerson';

function factsOf(entry: Entry): string {
  const { name, numbers, email, type, tags, language, optOutBy, practice } = entry;
  return [name, numbers.length, email, type, tags.length, language, optOutBy, practice].join('\n');
}

/** A row that carries the contact's own id is an edited export, so its values win. */
function overwrite(entry: Entry, { name, email, type, language }: FilePerson): void {
  if (name && name !== entry.name.normalize('NFC').replace(/\s+/g, ' ')) entry.name = name;
  entry.email = email ?? entry.email;
  entry.type = type ?? entry.type;
  entry.language = language ?? entry.language;
}

/** Any other row only fills in what is missing. */
function fillIn(
  entry: Entry,
  { name, email, type = 'other', language, warnings }: FilePerson,
): void {
  entry.name ||= name;
  entry.email ??= email;
  if (entry.type === 'other') entry.type = type;
  if (entry.language === 'en' && language) entry.language = language;
  if (email && email !== entry.email) warnings.push(NOTES.spareEmail(email));
  if (type !== 'other' && type !== entry.type) warnings.push(NOTES.keepsType(entry.name));
}

/** Adds what a row says to a contact. True if that changed it. */
export function absorb(entry: Entry, person: FilePerson, freeNumbers: string[]): boolean {
  const before = factsOf(entry);
  (person.id === entry.id ? overwrite : fillIn)(entry, person);

  const numbers = [...entry.numbers, ...freeNumbers];
  const tags = distinctTags([...entry.tags, ...person.tags]);
  const mostNumbers = Math.max(MOST_NUMBERS, entry.numbers.length);
  const mostTags = Math.max(MOST_TAGS, entry.tags.length);
  if (numbers.length > mostNumbers || tags.length > mostTags)
    person.warnings.push(NOTES.overLimits);
  entry.numbers = numbers.slice(0, mostNumbers);
  entry.tags = tags.slice(0, mostTags);

  // An old file must not take from staff an opt-out that they could otherwise lift.
  if (person.optOut) entry.optOutBy ??= entry.stored ? 'staff' : person.optOut;
  if (person.optOut === false && entry.optOutBy) person.warnings.push(NOTES.staysOptedOut);
  entry.practice &&= person.practice;
  return factsOf(entry) !== before;
}
