import { LANGUAGES, type Language } from '@home-care-crm/core/common/language';
import i18next, { type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AREAS } from './areas';
import { deviceLanguage } from './language';

function textsIn(language: Language): ResourceLanguage {
  const areas = Object.entries(AREAS).map(([area, texts]) => [area, texts[language]] as const);
  return { translation: Object.fromEntries(areas) };
}

// Screen readers choose their voice by the page's language.
i18next.on('languageChanged', language => {
  globalThis.document?.documentElement.setAttribute('lang', language);
});

void i18next.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map(language => [language, textsIn(language)])),
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text; escaping here would turn O'Brien into O&#39;Brien.
  interpolation: { escapeValue: false },
});
