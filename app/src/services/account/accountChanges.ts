import type {
  BusinessInput,
  PasswordChangeInput,
  ProfileInput,
} from '@home-care-crm/core/accounts/schemas';
import type { Account, Business, User } from '@home-care-crm/core/accounts/types';
import { api } from '../api/client';
import { queryClient } from '../query/queryClient';

function keep(changed: Partial<Account>): void {
  queryClient.setQueryData<Account>(['account'], account => account && { ...account, ...changed });
}

export async function saveProfile(input: ProfileInput): Promise<void> {
  keep({ user: await api.patch<User>('/me', input) });
}

export async function saveBusiness(input: BusinessInput): Promise<Business> {
  const business = await api.patch<Business>('/business', input);
  keep({ business });
  return business;
}

export function savePassword(input: PasswordChangeInput): Promise<void> {
  return api.post('/me/password', input);
}
