const LARGEST_CENTS = 99_999_999_999;

export const toCents = (amount: number): number => Math.round(amount * 100);
export const fromCents = (cents: number): number => cents / 100;

/** Whether the amount is whole cents, so that storing it changes nothing. */
export const isMoney = (amount: number): boolean =>
  amount >= 0 && toCents(amount) <= LARGEST_CENTS && fromCents(toCents(amount)) === amount;

const WHOLE = String.raw`\d*|[1-9]\d{0,2}(?<mark>[., ])\d{3}(?:\k<mark>\d{3})*`;
const TYPED = new RegExp(String.raw`^(?<whole>${WHOLE})(?:[.,](?<cents>\d{1,2}))?$`);

/** Reads "1250", "$1,250.50" and "1.250,50". Anything else is NaN. */
export function readMoney(typed: string): number {
  const { whole = '', cents = '' } = TYPED.exec(typed.replace(/\p{Sc}/u, '').trim())?.groups ?? {};
  return Number(`${whole.replace(/\D/g, '')}.${cents}`);
}
