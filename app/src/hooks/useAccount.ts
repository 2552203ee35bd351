import type { Account } from '@home-care-crm/core/accounts/types';
import { useDeviceState } from './useDeviceState';

/** The signed-in person and their business. Known offline too; only for signed-in screens. */
export function useAccount(): Account {
  const account = useDeviceState(state => state.session.account);
  if (!account) throw new Error('useAccount needs someone to be signed in');
  return account;
}
