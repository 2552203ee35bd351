import type { Subject } from '../platform/subject';
import { contactRoutes } from './routes';

export const contactsSubject: Subject = { routes: contactRoutes };
