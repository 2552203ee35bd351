import { wordsOf } from '../common/words';

export type Keyword = 'stop' | 'start' | 'help';

const STOP_WORD = 'stop|stop ?all|unsubscribe|cancel|end|quit|revoke|opt ?out|alto|parar|baja';
const STOP_PHRASE = [
  '(stop|quit) (texting|messaging|contacting)( me| us)?',
  '(stop|no more)( sending)?( me| us)?( all| the| these| your)? (texts|text messages|messages)',
  '(do not|don t|dont) (text|message|contact) (me|us)( again| anymore| any more)?',
  '(unsubscribe|remove) me( from (this|the|your) list)?',
  'take me off( of)? (this|the|your) list',
  'opt me out',
  'no (me )?(envien?|manden?) mas (mensajes|textos)',
  'no mas (mensajes|textos)',
  'dejen? de (escribirme|enviarme mensajes|mandarme mensajes)',
].join('|');
const POLITE = '(please|por favor|thanks|thank you|gracias)';

// "Please cancel" is about a shift; only STOP and the plain phrases may be said politely.
const PATTERNS: [Keyword, RegExp][] = [
  ['stop', new RegExp(`^(${STOP_WORD})$`)],
  ['stop', new RegExp(`^(${POLITE} )?(stop|unsubscribe|${STOP_PHRASE})( ${POLITE})?$`)],
  ['start', /^(start|unstop)$/],
  ['help', /^(help|ayuda)$/],
];

/** The keyword that a whole text amounts to, whatever its case and punctuation. */
export function keywordOf(text: string): Keyword | null {
  const words = wordsOf(text).join(' ');
  return PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** Opt-out words that a caregiver may have meant about a shift or the job. */
export const mayMeanShift = (text: string): boolean =>
  /^(cancel|quit|end)$/.test(wordsOf(text).join(' '));
