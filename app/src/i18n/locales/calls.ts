import { bilingual } from '../bilingual';

export const calls = bilingual({ en: {}, es: {} });
