import type { Subject } from '../../platform/subject';

export const smsSubject: Subject = {};
