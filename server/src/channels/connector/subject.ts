import type { Subject } from '../../platform/subject';

export const connectorSubject: Subject = {};
