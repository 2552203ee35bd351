import type { Subject } from '../platform/subject';
import { contactIndexing } from './contactTerms';

export const searchSubject: Subject = { reactions: contactIndexing };
