import type { LoggedCall } from '@home-care-crm/core/calls/types';
import type { Page } from '@home-care-crm/core/common/types';
import type { Agency } from '../../../scripts/support/agency';

/** Newest first. */
export async function callLog({ api }: Pick<Agency, 'api'>, query = ''): Promise<LoggedCall[]> {
  return (await api.get<Page<LoggedCall>>(`/calls${query}`)).items;
}
