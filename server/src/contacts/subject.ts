import type { Subject } from '../platform/subject';
import { circleRoutes } from './circle/routes';
import { fileRoutes } from './files/routes';
import { mergeRoutes } from './merge/routes';
import { contactRoutes } from './routes';
import { tagIndexing } from './tags';

export const contactsSubject: Subject = {
  routes: [...contactRoutes, ...circleRoutes, ...mergeRoutes, ...fileRoutes],
  reactions: tagIndexing,
};
