import { array, boolean, object, string, type InferType } from 'yup';
import { emailField, pageQuerySchema, textField } from '../common/fields';
import { LANGUAGES } from '../common/language';
import { CONTACT_TYPES } from './types';

export const MOST_NUMBERS = 20;
export const MOST_TAGS = 50;
export const LONGEST_TAG = 60;

const blankAsNull = (value: unknown): unknown => (value === '' ? null : value);

export const contactSchema = object({
  name: textField(),
  phone: textField(60).nullable().transform(blankAsNull),
  /** All their numbers but the main one. Blank entries are dropped. */
  otherPhones: array(textField(60).defined()).max(MOST_NUMBERS - 1),
  email: emailField().nullable().transform(blankAsNull),
  type: string().oneOf(CONTACT_TYPES),
  tags: array(textField(LONGEST_TAG).required()).max(MOST_TAGS),
  smsOptOut: boolean(),
  language: string().oneOf(LANGUAGES),
});

export const contactQuerySchema = pageQuerySchema.shape({
  q: textField(),
  tag: textField(LONGEST_TAG),
  type: string().oneOf(CONTACT_TYPES),
});

export type ContactInput = InferType<typeof contactSchema>;
