import { bilingual } from '../bilingual';

export const pipelines = bilingual({ en: {}, es: {} });
