import type { LoggedCall } from '@home-care-crm/core/calls/types';
import type { Page } from '@home-care-crm/core/common/types';
import { expect } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';

/** Newest first. */
export async function callLog({ api }: Pick<Agency, 'api'>, query = ''): Promise<LoggedCall[]> {
  return (await api.get<Page<LoggedCall>>(`/calls${query}`)).items;
}

/** Waits until the newest call is like this, and returns it. */
export async function expectLatestCall(
  agency: Agency,
  like: Partial<LoggedCall>,
): Promise<LoggedCall> {
  let latest: LoggedCall | undefined;
  await expect.poll(async () => (latest = (await callLog(agency))[0])).toMatchObject(like);
  return latest as LoggedCall;
}
