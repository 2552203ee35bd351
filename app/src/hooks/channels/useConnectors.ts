import type { Page } from '@home-care-crm/core/common/types';
import type { ConnectorInput } from '@home-care-crm/core/connectors/schemas';
import type {
  Connector,
  ConnectorCheck,
  ConnectorWithSecret,
} from '@home-care-crm/core/connectors/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';

/** Every change comes back as a `records:changed` event; only an event's arrival does not. */
export function useConnectors(): UseQueryResult<Page<Connector>> {
  return useQuery({
    queryKey: ['connectors'],
    queryFn: () => api.get<Page<Connector>>('/connectors'),
    refetchOnMount: 'always',
    refetchInterval: 10_000,
  });
}

export const connectorRequests = {
  create: (input: ConnectorInput): Promise<ConnectorWithSecret> => api.post('/connectors', input),
  change: (id: string, input: ConnectorInput): Promise<Connector> =>
    api.patch(`/connectors/${id}`, input),
  replaceSecret: (id: string): Promise<ConnectorWithSecret> => api.post(`/connectors/${id}/secret`),
  check: (id: string): Promise<ConnectorCheck> => api.post(`/connectors/${id}/check`),
  remove: (id: string): Promise<void> => api.delete(`/connectors/${id}`),
};
