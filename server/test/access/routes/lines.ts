import { ADMIN, STAFF, type RouteCases } from '../routeCase';

export const cases: RouteCases = {
  'GET /business/numbers': ADMIN,
  'GET /business/lines': STAFF,
  'DELETE /business/practice-data': ADMIN,
  'GET /alerts': STAFF,
  'PATCH /alerts/preferences': STAFF,
  'DELETE /alerts/preferences': STAFF,
  'PUT /alerts/device': STAFF,
  'POST /alerts/test': STAFF,
  'GET /business/alerts': ADMIN,
  'PATCH /business/alerts': ADMIN,
};
