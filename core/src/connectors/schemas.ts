import { array, boolean, object, string, type InferType } from 'yup';
import { textField } from '../common/fields';
import type { Phrase } from '../common/language';
import { CONNECTOR_CHANNELS } from './types';

const NO_CHANNEL: Phrase = { en: 'Choose at least one.', es: 'Elige al menos uno.' };
const BAD_ADDRESS: Phrase = {
  en: 'Enter a full address, such as https://bridge.example.com/replies.',
  es: 'Escribe una dirección completa, como https://puente.example.com/respuestas.',
};

export const connectorSchema = object({
  name: textField(60).required(),
  channels: array(string().oneOf(CONNECTOR_CHANNELS).required())
    .min(1, NO_CHANNEL)
    .max(CONNECTOR_CHANNELS.length)
    .required(),
  replyUrl: textField(1000)
    .nullable()
    .transform((url: unknown) => (url === '' ? null : url))
    .test('address', BAD_ADDRESS, url => url == null || /^https?:\/\/[^\s/]\S*$/i.test(url)),
  carriesTexts: boolean(),
});

export const connectorChangeSchema = connectorSchema.partial();

export type ConnectorInput = InferType<typeof connectorSchema>;
export type ConnectorChange = InferType<typeof connectorChangeSchema>;
