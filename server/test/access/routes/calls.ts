import type { Call } from '@home-care-crm/core/calls/types';
import { ADMIN, STAFF, type RouteCase, type RouteCases } from '../routeCase';

function onTheirCall(access: RouteCase, url: string, body?: unknown): RouteCase {
  return {
    ...access,
    async trespass({ api, thread }) {
      const { id } = await api.post<Call>('/calls', { contactId: thread.contactId });
      return [{ path: url.replace(':id', id), body }];
    },
  };
}

export const cases: RouteCases = {
  'GET /calls/:id': onTheirCall(STAFF, '/calls/:id'),
  'GET /calls': STAFF,
  'GET /calls/live': STAFF,
  'POST /calls': {
    ...STAFF,
    trespass: ({ thread }) => [{ path: '/calls', body: { contactId: thread.contactId } }],
  },
  'POST /calls/:id/answer': onTheirCall(STAFF, '/calls/:id/answer'),
  'POST /calls/:id/hang-up': onTheirCall(STAFF, '/calls/:id/hang-up'),
  'POST /calls/:id/keys': onTheirCall(STAFF, '/calls/:id/keys', { key: '1' }),
  'POST /calls/audio': STAFF,
  'GET /calls/settings': ADMIN,
  'PATCH /calls/settings': ADMIN,
  'POST /calls/greeting/start': ADMIN,
  'POST /calls/greeting/finish': ADMIN,
  'DELETE /calls/greeting': ADMIN,
  'POST /practice/calls/:id/answer': onTheirCall(ADMIN, '/practice/calls/:id/answer'),
  'POST /practice/calls/:id/hang-up': onTheirCall(ADMIN, '/practice/calls/:id/hang-up'),
};
