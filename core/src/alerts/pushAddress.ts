import { object, string, type InferType, type StringSchema } from 'yup';
import { textField } from '../common/fields';

/** UnifiedPush is Web Push by another road, so Android phones are `webpush` too. */
const PUSH_SERVICES = ['webpush', 'apns'] as const;
export type PushService = (typeof PUSH_SERVICES)[number];

const key = (characters: number): StringSchema =>
  string()
    .matches(new RegExp(`^[\\w-]{${characters}}={0,2}$`))
    .when('service', { is: 'webpush', then: schema => schema.required() });

export const pushAddressSchema = object({
  service: string().oneOf(PUSH_SERVICES).required(),
  /** A Web Push endpoint, or an iPhone's device token. */
  pushToken: textField(2000)
    .required()
    .matches(/^[!-~]+$/)
    .when('service', { is: 'apns', then: schema => schema.matches(/^[\da-f]{64,400}$/i) }),
  p256dh: key(87),
  auth: key(22),
});

export type PushAddress = InferType<typeof pushAddressSchema>;
