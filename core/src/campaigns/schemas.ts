import { array, boolean, object, string, type InferType } from 'yup';
import { textField, timeField } from '../common/fields';
import type { Phrase } from '../common/language';
import { LIMITS } from '../common/limits';
import { CONTACT_TYPES } from '../contacts/types';
import { placeholdersIn } from '../texting/template';
import { campaignText, LONGEST_FIRST_NAME } from './text';

const NO_TYPE: Phrase = {
  en: 'Choose at least one type of contact.',
  es: 'Elige al menos un tipo de contacto.',
};
const UNKNOWN_PLACEHOLDER: Phrase = {
  en: 'Only {first_name} can be filled in.',
  es: 'Solo se puede rellenar {first_name}.',
};
const TOO_LONG: Phrase = {
  en: 'With a long name and the opt-out wording, this would pass 1,600 characters.',
  es: 'Con un nombre largo y el aviso de baja, superaría los 1600 caracteres.',
};

const LONGEST_CASE = { name: 'x'.repeat(LONGEST_FIRST_NAME), named: true, language: 'es' } as const;

const audience = object({
  types: array(string().oneOf(CONTACT_TYPES).required()).min(1, NO_TYPE).max(10).required(NO_TYPE),
  tags: array(textField(60).required()).max(50).default([]),
}).required();

export const audienceSchema = object({ audience });

export const campaignSchema = object({
  name: textField().required(),
  body: textField(LIMITS.textCharacters)
    .required()
    .test('placeholders', UNKNOWN_PLACEHOLDER, body =>
      placeholdersIn(String(body)).every(name => name === 'first_name'),
    )
    .test(
      'filled-length',
      TOO_LONG,
      body => campaignText(String(body), LONGEST_CASE).length <= LIMITS.textCharacters,
    ),
  audience,
  /** Null sends now. */
  scheduledAt: timeField().nullable().default(null),
  draft: boolean().default(false),
});

export type CampaignInput = InferType<typeof campaignSchema>;
