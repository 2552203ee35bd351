import { bilingual } from '../bilingual';

export const contacts = bilingual({ en: {}, es: {} });
