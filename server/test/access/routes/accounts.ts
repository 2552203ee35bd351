import type { StaffInvite } from '@home-care-crm/core/accounts/types';
import type { Page } from '@home-care-crm/core/common/types';
import { ADMIN, PUBLIC, STAFF, type RouteCases } from '../routeCase';

export const cases: RouteCases = {
  'GET /health': PUBLIC,
  'GET /openapi.json': PUBLIC,
  'POST /auth/signup': PUBLIC,
  'POST /auth/login': PUBLIC,
  'POST /auth/refresh': PUBLIC,
  'POST /auth/logout': PUBLIC,
  'POST /auth/reset': PUBLIC,
  'POST /links/preview': PUBLIC,
  'POST /invites/accept': PUBLIC,
  'GET /me': STAFF,
  'PATCH /me': STAFF,
  'POST /me/password': STAFF,
  'GET /business': STAFF,
  'PATCH /business': ADMIN,
  'POST /business/number': ADMIN,
  'GET /staff': STAFF,
  'GET /staff/invites': ADMIN,
  'POST /staff/invites': ADMIN,
  'PATCH /staff/:userId': {
    ...ADMIN,
    trespass: ({ colleague }) => [{ path: `/staff/${colleague.user.id}`, body: { role: 'admin' } }],
  },
  'DELETE /staff/:userId': {
    ...ADMIN,
    trespass: ({ colleague }) => [{ path: `/staff/${colleague.user.id}` }],
  },
  'POST /staff/:userId/reset-link': {
    ...ADMIN,
    trespass: ({ colleague }) => [{ path: `/staff/${colleague.user.id}/reset-link` }],
  },
  'DELETE /staff/invites/:id': {
    ...ADMIN,
    async trespass({ api }) {
      await api.post('/staff/invites', { email: 'pending@example.com' });
      const { items } = await api.get<Page<StaffInvite>>('/staff/invites');
      return items.map(({ id }) => ({ path: `/staff/invites/${id}` }));
    },
  },
};
