import type { Subject } from '../../platform/subject';
import { connectorAdminRoutes } from './adminRoutes';
import { bridgeRoutes } from './bridgeRoutes';
import { connectorTransport } from './transport';

export const connectorSubject: Subject = {
  routes: [...connectorAdminRoutes, ...bridgeRoutes],
  transports: [connectorTransport],
};
