import type { SignedIn } from '@home-care-crm/core/accounts/types';
import { SECOND } from '../platform/clock';
import type { SessionRow } from '../platform/database/tables/accounts';
import type { RouteCall } from '../platform/http/route';
import { readAccount } from './records';
import { signToken, TOKEN_LIFE_MS } from './tokens';

export const REFRESH_COOKIE = 'refresh_token';
export const COOKIE_SCOPE = { path: '/auth', httpOnly: true, sameSite: 'strict' } as const;

export async function answerSignIn(
  { ctx, request, reply }: Pick<RouteCall, 'ctx' | 'request' | 'reply'>,
  session: SessionRow,
  cookieMode = false,
): Promise<SignedIn> {
  const account = await readAccount({ db: ctx.db, businessId: session.businessId }, session.userId);
  const accessToken = await signToken(ctx, 'access', session);
  const refreshToken = await signToken(ctx, 'refresh', session);
  if (!cookieMode) return { accessToken, refreshToken, ...account };
  void reply.setCookie(REFRESH_COOKIE, refreshToken, {
    ...COOKIE_SCOPE,
    maxAge: TOKEN_LIFE_MS.refresh / SECOND,
    secure: request.protocol === 'https' || request.headers.origin?.startsWith('https:'),
  });
  return { accessToken, ...account };
}
