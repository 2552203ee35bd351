import { bilingual } from '../bilingual';

export const alerts = bilingual({ en: {}, es: {} });
