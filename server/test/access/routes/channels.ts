import type { Connector } from '@home-care-crm/core/connectors/types';
import type { Attachment } from '@home-care-crm/core/conversations/message';
import { PNG } from '../../channels/samples';
import { ADMIN, PUBLIC, STAFF, type RouteCase, type RouteCases } from '../routeCase';

const onTheirConnector = (rest = ''): RouteCase => ({
  ...ADMIN,
  async trespass({ api }) {
    const { id } = await api.post<Connector>('/connectors', { name: 'Yelp', channels: ['review'] });
    return [{ path: `/connectors/${id}${rest}` }];
  },
});

export const cases: RouteCases = {
  'POST /attachments': STAFF,
  'GET /attachments/:id': {
    ...STAFF,
    async trespass({ server, admin }) {
      const { body } = await server.ask<Attachment>(admin, 'POST', '/attachments', PNG);
      return [{ path: `/attachments/${body.id}` }];
    },
  },
  'GET /business/chat': ADMIN,
  'PATCH /business/chat': ADMIN,
  'GET /threads/:id/visitors': {
    ...STAFF,
    trespass: ({ thread }) => [{ path: `/threads/${thread.id}/visitors` }],
  },
  'GET /chat/:agency/site': PUBLIC,
  'POST /chat/:agency/start': PUBLIC,
  'POST /chat/:agency/messages': PUBLIC,
  'GET /chat/:agency/messages': PUBLIC,
  'POST /chat/:agency/received': PUBLIC,
  'POST /chat/:agency/files': PUBLIC,
  'GET /chat/:agency/files/:id': PUBLIC,
  'GET /connectors': ADMIN,
  'POST /connectors': ADMIN,
  'PATCH /connectors/:id': onTheirConnector(),
  'DELETE /connectors/:id': onTheirConnector(),
  'POST /connectors/:id/secret': onTheirConnector('/secret'),
  'POST /connectors/:id/check': onTheirConnector('/check'),
  'POST /connectors/:id/events': PUBLIC,
  'POST /connectors/:id/files': PUBLIC,
  'GET /connectors/:id/files/:fileId': PUBLIC,
  'GET /practice/conversation': ADMIN,
};
