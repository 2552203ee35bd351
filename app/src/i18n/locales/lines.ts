import { bilingual } from '../bilingual';

export const lines = bilingual({ en: {}, es: {} });
