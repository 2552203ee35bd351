import type { Subject } from '../platform/subject';

export const callsSubject: Subject = {};
