import { array, boolean, object, string, type InferType } from 'yup';
import { emailField, pageQuerySchema, textField } from '../common/fields';
import { LANGUAGES } from '../common/language';
import { CONTACT_TYPES } from './types';

const blankAsNull = (value: unknown): unknown => (value === '' ? null : value);

export const contactSchema = object({
  name: textField(),
  phone: textField(60).nullable().transform(blankAsNull),
  email: emailField().nullable().transform(blankAsNull),
  type: string().oneOf(CONTACT_TYPES),
  tags: array(textField(60).required()).max(50),
  smsOptOut: boolean(),
  language: string().oneOf(LANGUAGES),
});

export const contactQuerySchema = pageQuerySchema.shape({
  q: textField(),
  type: string().oneOf(CONTACT_TYPES),
});

export type ContactInput = InferType<typeof contactSchema>;
export type ContactQuery = InferType<typeof contactQuerySchema>;
