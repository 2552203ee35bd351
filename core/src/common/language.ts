export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One sentence in every language, chosen where it is shown. */
export type Phrase = Record<Language, string>;
