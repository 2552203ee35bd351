import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { billing, type Entitlement } from '../../services/billing/billing';

export function usePlan(): UseQueryResult<Entitlement> {
  return useQuery({
    queryKey: ['plan'],
    queryFn: () => billing.getEntitlement(),
    networkMode: 'always',
  });
}
