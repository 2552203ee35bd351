import { bilingual } from '../bilingual';
import { reviewAsking } from './reviews/asking';
import { reviewResults } from './reviews/results';

export const reviews = bilingual({
  en: { ...reviewAsking.en, ...reviewResults.en },
  es: { ...reviewAsking.es, ...reviewResults.es },
});
