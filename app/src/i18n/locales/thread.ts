import { bilingual } from '../bilingual';

export const thread = bilingual({ en: {}, es: {} });
