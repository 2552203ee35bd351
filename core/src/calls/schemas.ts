import { boolean, object, string, type InferType } from 'yup';
import { idField, pageQuerySchema, textField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { CALL_KEYS } from './rules';

export const placeCallSchema = object({ contactId: idField(), phone: textField(60) });
export const callQuerySchema = pageQuerySchema.shape({
  filter: string()
    .oneOf(['all', 'missed'] as const)
    .default('all'),
});
export const audioOfferSchema = object({ offer: string().max(20_000).required() });
export const keyPressSchema = object({ key: string().oneOf(CALL_KEYS).required() });
export const callSettingsSchema = object({
  textBack: boolean(),
  textBackBody: textField(LIMITS.textCharacters).min(1),
  callsAbroad: boolean(),
});

export type PlaceCallInput = InferType<typeof placeCallSchema>;
export type CallQuery = InferType<typeof callQuerySchema>;
export type CallSettingsInput = InferType<typeof callSettingsSchema>;
