import { bilingual } from '../bilingual';

export const campaigns = bilingual({ en: {}, es: {} });
