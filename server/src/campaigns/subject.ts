import type { Subject } from '../platform/subject';

export const campaignsSubject: Subject = {};
