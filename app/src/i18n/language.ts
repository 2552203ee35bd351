import { LANGUAGES, type Language, type Phrase } from '@home-care-crm/core/common/language';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

const asLanguage = (code: string | null): Language | undefined =>
  LANGUAGES.find(language => language === code);

export function deviceLanguage(): Language {
  const preferred = getLocales().map(locale => asLanguage(locale.languageCode));
  return preferred.find(Boolean) ?? 'en';
}

export function currentLanguage(): Language {
  return asLanguage(i18next.language) ?? 'en';
}

/** Null follows the device. */
export function applyLanguage(choice: Language | null): void {
  const language = choice ?? deviceLanguage();
  if (language !== currentLanguage()) void i18next.changeLanguage(language);
}

/** The language in use; the component draws again when it changes. */
export function useLanguage(): Language {
  return asLanguage(useTranslation().i18n.language) ?? 'en';
}

/** A sentence from the shared rules, in the language in use. */
export function say(phrase: Phrase): string {
  return phrase[currentLanguage()];
}
