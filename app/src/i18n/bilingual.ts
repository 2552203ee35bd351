interface Texts {
  [key: string]: string | Texts;
}

/** An area's texts. A key that only one language has is a compile error. */
export function bilingual<English extends Texts>(texts: {
  en: English;
  es: NoInfer<English>;
}): { en: English; es: English } {
  return texts;
}
