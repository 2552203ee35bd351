import type { Subject } from '../platform/subject';

export const attachmentsSubject: Subject = {};
