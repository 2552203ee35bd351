import { bilingual } from '../bilingual';

export const inbox = bilingual({ en: {}, es: {} });
