import type { Language } from '../common/language';
import { wordsOf } from '../common/words';
import type { Contact } from '../contacts/types';
import { countSegments } from '../texting/segments';
import { fillTemplate, firstNameOf } from '../texting/template';

export const INVITE_PLACEHOLDERS = ['first_name', 'business', 'link'] as const;

export type InviteTemplates = Record<Language, string>;

// Both keep to the GSM alphabet, which has ¿, ñ and é but not á, í, ó or ú.
export const DEFAULT_TEMPLATES: InviteTemplates = {
  en: 'Hi {first_name}, would you share a review of {business}? {link} Reply STOP to opt out.',
  es: 'Hola {first_name}, ¿nos deja una reseña de {business}? {link} Responda STOP para salir.',
};

function inGsmLetters(text: string): string {
  return text.normalize().replace(/[^ -~]/gu, letter => {
    if (!countSegments(letter).unicode) return letter;
    return letter.normalize('NFD').replace(/\p{M}/gu, '').replace(/[‘’]/, "'").replace(/[–—]/, '-');
  });
}

/** A phone would take a word that touches the link for part of it. */
const withLinkApart = (template: string): string =>
  template
    .replace(/(?<=[^\s(])\{link\}/gu, ' {link}')
    .replace(/\{link\}(?![.,!?)]*(\s|$))/gu, '{link} ');

interface InviteParts {
  contact: Pick<Contact, 'name' | 'named' | 'language'>;
  business: string;
  link: string;
}

/** A name loses an accent only where that keeps the whole text at 160 characters a segment. */
export function writeInvite(template: string, { contact, business, link }: InviteParts): string {
  const fill = (spell: (name: string) => string): string =>
    fillTemplate(withLinkApart(template), {
      first_name: spell(firstNameOf(contact)),
      business: spell(business),
      link,
    }).trim();
  const [exact, plain] = [fill(name => name), fill(inGsmLetters)];
  return plain === exact || countSegments(plain).unicode ? exact : plain;
}

export type WordingConcern = 'reward' | 'five_stars' | 'no_opt_out';

const REWARD =
  /\b(gift|discount|coupon|voucher|raffle|drawing|giveaway|prize|reward|bonus|win|(?<!feel |toll )free|\d+ (percent )?off|regalo|descuento|cupon|sorteo|rifa|premio|recompensa|gratis|gratuit[ao])s?\b/;
const FIVE_STARS =
  /\b((5|five|cinco) ?(stars?|estrellas?)|(positive|good|great|glowing) (review|rating)|(resena|opinion) positiva|buena (resena|opinion)|if you (are|re|were) (happy|satisfied|pleased)|si esta (content|satisfech)[ao])\b/;

/** Wording that review sites or carriers object to. Staff are warned, not stopped. */
export function concernsAbout(template: string): WordingConcern[] {
  const words = wordsOf(template).join(' ');
  const found: Record<WordingConcern, boolean> = {
    reward: REWARD.test(words) || /\$ ?\d/.test(template),
    five_stars: FIVE_STARS.test(words) || /5 ?[⭐★🌟]|([⭐★🌟]\uFE0F? ?){5}/u.test(template),
    no_opt_out: !/\b(stop|alto|parar|baja)\b/.test(words),
  };
  return (Object.keys(found) as WordingConcern[]).filter(concern => found[concern]);
}
