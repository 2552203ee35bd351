import { bilingual } from '../bilingual';

export const channels = bilingual({ en: {}, es: {} });
