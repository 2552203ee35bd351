import { isSupportedCountry } from 'libphonenumber-js';
import { boolean, object, string, type InferType } from 'yup';
import { emailField, textField, tidied } from '../common/fields';
import { LANGUAGES, type Phrase } from '../common/language';
import { readWebLink } from './reviewLink';
import { readTimeZone } from './timeZone';
import { ROLES } from './types';

const UNKNOWN_ZONE: Phrase = {
  en: 'Choose a time zone such as America/New_York.',
  es: 'Elige una zona horaria como America/New_York.',
};
const UNKNOWN_COUNTRY: Phrase = {
  en: 'Use a two-letter country code such as US.',
  es: 'Usa un código de país de dos letras, como US.',
};
const BAD_LINK: Phrase = {
  en: 'Paste a web link, such as https://g.page/r/your-agency/review.',
  es: 'Pega un enlace web, como https://g.page/r/tu-agencia/review.',
};

const password = string().max(200).required();
const newPassword = password.min(8);
const token = textField(500).required();
/** Asks for the refresh token as an HttpOnly cookie, out of scripts' reach. */
const cookie = boolean();

const timeZone = tidied(textField(), name => readTimeZone(name) ?? name).test(
  'time-zone',
  UNKNOWN_ZONE,
  name => name === undefined || readTimeZone(name) !== null,
);
const country = tidied(textField(), code => code.toUpperCase()).test(
  'country',
  UNKNOWN_COUNTRY,
  code => code === undefined || isSupportedCountry(code),
);
const reviewLink = tidied(textField(1000), link => readWebLink(link) ?? link)
  .nullable()
  .transform((link: unknown) => (link === '' ? null : link))
  .test('web-link', BAD_LINK, link => link == null || readWebLink(link) !== null);

export const signUpSchema = object({
  email: emailField().required(),
  password: newPassword,
  displayName: textField().required(),
  businessName: textField().required(),
  timeZone: timeZone.required(),
  country,
  cookie,
});
export const signInSchema = object({ email: emailField().required(), password, cookie });
export const refreshSchema = object({ refreshToken: textField(500) });
export const linkTokenSchema = object({ token });
export const acceptInviteSchema = object({
  token,
  password: newPassword,
  displayName: textField().required(),
  cookie,
});
export const passwordResetSchema = object({ token, password: newPassword, cookie });
export const passwordChangeSchema = object({ currentPassword: password, newPassword });
export const profileSchema = object({
  displayName: textField().min(1),
  language: string().oneOf(LANGUAGES).nullable(),
});
export const staffRoleSchema = object({ role: string().oneOf(ROLES).required() });
export const staffInviteSchema = object({
  email: emailField().required(),
  role: string().oneOf(ROLES).default('staff'),
});
export const businessSchema = object({ name: textField().min(1), timeZone, country, reviewLink });
export const businessNumberSchema = object({ practice: boolean(), number: textField(40) });

export type SignUpInput = InferType<typeof signUpSchema>;
export type SignInInput = InferType<typeof signInSchema>;
export type AcceptInviteInput = InferType<typeof acceptInviteSchema>;
export type PasswordResetInput = InferType<typeof passwordResetSchema>;
export type PasswordChangeInput = InferType<typeof passwordChangeSchema>;
export type ProfileInput = InferType<typeof profileSchema>;
export type StaffInviteInput = InferType<typeof staffInviteSchema>;
export type BusinessInput = InferType<typeof businessSchema>;
