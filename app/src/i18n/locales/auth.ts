import { bilingual } from '../bilingual';

export const auth = bilingual({ en: {}, es: {} });
