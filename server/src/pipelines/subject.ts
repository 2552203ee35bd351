import type { Subject } from '../platform/subject';

export const pipelinesSubject: Subject = {};
