import { object, type InferType } from 'yup';
import { textField } from '../common/fields';
import type { Phrase } from '../common/language';
import { LIMITS } from '../common/limits';
import type { Contact } from '../contacts/types';
import { fillTemplate, firstNameOf, placeholdersIn } from '../texting/template';

/** They all fit on one page, so the composer has them offline. */
export const MOST_SAVED_REPLIES = LIMITS.largestPage;

const PLACEHOLDERS = ['first_name', 'business'];
const UNKNOWN_PLACEHOLDER: Phrase = {
  en: 'Only {first_name} and {business} can be filled in.',
  es: 'Solo se pueden completar {first_name} y {business}.',
};

export const savedReplySchema = object({
  title: textField(80).required(),
  body: textField(LIMITS.textCharacters)
    .required()
    .test('placeholders', UNKNOWN_PLACEHOLDER, body =>
      placeholdersIn(String(body)).every(name => PLACEHOLDERS.includes(name)),
    ),
});

export type SavedReplyInput = InferType<typeof savedReplySchema>;

export interface SavedReply extends SavedReplyInput {
  id: string;
}

export function fillSavedReply(body: string, contact: Contact, businessName: string): string {
  return fillTemplate(body, { first_name: firstNameOf(contact), business: businessName });
}
