import type { Subject } from '../platform/subject';

export const notificationsSubject: Subject = {};
