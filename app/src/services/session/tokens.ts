import type { SignedIn } from '@home-care-crm/core/accounts/types';
import { store } from '../../store/store';
import { ApiError } from '../api/ApiError';
import { exchange } from '../api/transport';
import { createListeners } from '../listeners';
import { oneTabAtATime } from '../tabs';
import { readTokens, usesCookie, writeTokens, type Tokens } from './tokenVault';

let tokens: Tokens = {};
let renewal: Promise<string> | null = null;

/** Told when the server will no longer renew this sign-in. */
export const refusalListeners = createListeners<[]>();

export const currentRefreshToken = (): string | undefined => tokens.refreshToken;

export async function restoreTokens(): Promise<boolean> {
  tokens = await readTokens();
  return usesCookie || tokens.refreshToken !== undefined;
}

export function keepTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  tokens = { accessToken, refreshToken };
  return writeTokens(tokens);
}

async function refresh(): Promise<string> {
  const replaced = tokens;
  try {
    const answer = await exchange<SignedIn>({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken: tokens.refreshToken },
    });
    // Tabs share one cookie, and a sign-out may have come meanwhile: never act as someone else.
    if (tokens !== replaced || answer.user.id !== store.getState().session.account?.user.id) {
      throw new ApiError(401, { code: 'signed_out', message: '' });
    }
    await keepTokens(answer);
    return answer.accessToken;
  } catch (error) {
    const refused = error instanceof ApiError && error.status === 401;
    if (refused && tokens === replaced) refusalListeners.notify();
    throw error;
  }
}

/** Replaces a token that was turned down. However many requests ask, there is one refresh. */
export function renewAccessToken(turnedDown?: string): Promise<string> {
  if (tokens.accessToken && tokens.accessToken !== turnedDown) {
    return Promise.resolve(tokens.accessToken);
  }
  renewal ??= oneTabAtATime('refresh', refresh).finally(() => (renewal = null));
  return renewal;
}

export const currentAccessToken = (): Promise<string> => renewAccessToken();
