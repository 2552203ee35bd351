import type { Subject } from '../platform/subject';
import { linkRoutes } from './linkRoutes';
import { profileRoutes } from './profileRoutes';
import { signInRoutes } from './signInRoutes';
import { staffRoutes } from './staffRoutes';

export const accountsSubject: Subject = {
  routes: [...signInRoutes, ...linkRoutes, ...profileRoutes, ...staffRoutes],
};
