import { array, boolean, number, object, string, type InferType, type StringSchema } from 'yup';
import { readWebLink } from '../accounts/reviewLink';
import { idField, pageQuerySchema, textField, tidied, timeField } from '../common/fields';
import type { Phrase } from '../common/language';
import { LIMITS } from '../common/limits';
import { CONTACT_TYPES } from '../contacts/types';
import { fileQuerySchema } from '../imports/files';
import { placeholdersIn } from '../texting/template';
import { PERIODS } from './figures';
import { PAUSE_CAUSES } from './invites';
import { INVITE_PLACEHOLDERS } from './inviteText';

const NEEDS_LINK: Phrase = {
  en: 'The text must contain {link}, which becomes the link to your review page.',
  es: 'El texto debe contener {link}, que se convierte en el enlace a tu página de reseñas.',
};
const BAD_LINK: Phrase = {
  en: 'Paste a web address that starts with http or https.',
  es: 'Pega una dirección web que empiece por http o https.',
};
const CHOOSE_STARS: Phrase = { en: 'Choose 1 to 5 stars.', es: 'Elige de 1 a 5 estrellas.' };

function templateProblem(template: string): Phrase | null {
  const known: readonly string[] = INVITE_PLACEHOLDERS;
  const used = placeholdersIn(template);
  const unknown = used.find(name => !known.includes(name));
  const stray = /[{}]/.exec(template.replace(/\{\w+\}/g, ''))?.[0];
  const wrong = unknown === undefined ? stray : `{${unknown}}`;
  if (!wrong) return used.includes('link') ? null : NEEDS_LINK;
  return {
    en: `"${wrong}" cannot be filled in. Use {first_name}, {business} or {link}.`,
    es: `No se puede rellenar "${wrong}". Usa {first_name}, {business} o {link}.`,
  };
}

function templateField(): StringSchema {
  return textField(LIMITS.textCharacters).test('placeholders', (template, { createError }) => {
    const problem = template === undefined ? null : templateProblem(template);
    return problem ? createError({ message: problem }) : true;
  });
}

export const templatesSchema = object({
  en: templateField().defined(),
  es: templateField().defined(),
});

export const inviteRequestSchema = object({
  contactIds: array(idField().required()).min(1).max(LIMITS.invitesPerRequest).required(),
  template: templateField().defined(),
  /** For contacts whose language is Spanish; without it they get `template`. */
  spanishTemplate: templateField(),
  sendNow: boolean(),
});

export const candidateQuerySchema = pageQuerySchema.shape({
  list: string()
    .oneOf(['ready', 'all', ...CONTACT_TYPES] as const)
    .default('all'),
  tag: textField(),
  q: textField(),
});

export const INVITE_FILTERS = ['queued', 'sent', 'failed', 'clicked', 'reviewed'] as const;

export const inviteQuerySchema = pageQuerySchema.shape({
  status: string().oneOf(INVITE_FILTERS),
  q: textField(),
});

export const pauseSchema = object({
  /** Null resumes. */
  cause: string().oneOf(PAUSE_CAUSES).nullable().defined(),
  wholeCircle: boolean().default(false),
});

export const figuresQuerySchema = object({ period: string().oneOf(PERIODS).default('4w') });

export const reviewQuerySchema = pageQuerySchema.shape({
  rating: number().integer().min(1).max(5),
  q: textField(),
});

export const reviewSchema = object({
  source: textField().required(),
  author: textField().required(),
  rating: number().integer(CHOOSE_STARS).min(1, CHOOSE_STARS).max(5, CHOOSE_STARS).required(),
  text: textField(LIMITS.messageCharacters).default(''),
  postedAt: timeField(),
  url: tidied(textField(2000), pasted => readWebLink(pasted) ?? pasted).test(
    'web-link',
    BAD_LINK,
    url => !url || readWebLink(url) === url,
  ),
});

export const reviewImportSchema = fileQuerySchema.shape({ dryRun: boolean().default(false) });

/** Null says that none of the suggested people wrote it. */
export const authorSchema = object({ inviteId: idField().nullable().defined() });

export type InviteRequest = InferType<typeof inviteRequestSchema>;
export type CandidateQuery = InferType<typeof candidateQuerySchema>;
export type CandidateFilter = Pick<CandidateQuery, 'list' | 'tag' | 'q'>;
export type InviteFilter = (typeof INVITE_FILTERS)[number];
export type InviteQuery = InferType<typeof inviteQuerySchema>;
export type PauseInput = InferType<typeof pauseSchema>;
export type ReviewQuery = InferType<typeof reviewQuerySchema>;
export type ReviewInput = InferType<typeof reviewSchema>;
