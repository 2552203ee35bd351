import type { Subject } from '../platform/subject';

export const reviewsSubject: Subject = {};
