import type { Subject } from '../../platform/subject';

export const chatSubject: Subject = {};
