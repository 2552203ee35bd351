import type { Campaign } from '@home-care-crm/core/campaigns/types';
import { STAFF, type RouteCase, type RouteCases } from '../routeCase';

const DRAFT = { name: 'News', body: 'Hello', audience: { types: ['client'] }, draft: true };

const onTheirDraft = (action = '', body?: object): RouteCase => ({
  ...STAFF,
  async trespass({ api }) {
    const { id } = await api.post<Campaign>('/campaigns', DRAFT);
    return [{ path: `/campaigns/${id}${action}`, body }];
  },
});

export const cases: RouteCases = {
  'GET /campaigns': STAFF,
  'POST /campaigns': STAFF,
  'POST /campaigns/preview': STAFF,
  'GET /campaigns/:id': onTheirDraft(),
  'PUT /campaigns/:id': onTheirDraft('', DRAFT),
  'POST /campaigns/:id/cancel': onTheirDraft('/cancel'),
};
