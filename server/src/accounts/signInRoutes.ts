import { refreshSchema, signInSchema, signUpSchema } from '@home-care-crm/core/accounts/schemas';
import { check } from '@home-care-crm/core/common/validation';
import { Refusal } from '../platform/errors';
import { route, type RateLimit, type Route } from '../platform/http/route';
import { passwordMatches } from './passwords';
import { endSessions, openSession, refreshSession } from './sessions';
import { answerSignIn, COOKIE_SCOPE, REFRESH_COOKIE } from './signInAnswer';
import { signUp } from './signUp';
import { readToken } from './tokens';
import { findUserByEmail } from './users';

/** Roomy enough for a whole office behind one address. */
export const OFFICE_RATE: RateLimit = { perMinute: 300 };

const GUESSING_RATE: RateLimit = {
  perMinute: 10,
  keyOf: ({ body }) => check(signInSchema, body).value?.email ?? '',
};

export const signInRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/auth/signup',
    access: 'public',
    summary: 'Create a business and its first admin',
    body: signUpSchema,
    rateLimits: [{ perMinute: 60 }],
    async handle(call) {
      if (!call.ctx.settings.signUpOpen) {
        throw new Refusal(403, 'signup_closed', {
          en: 'This server takes no new agencies. Ask your admin for an invitation.',
          es: 'Este servidor no admite agencias nuevas. Pide una invitación a tu administrador.',
        });
      }
      const admin = await signUp(call.ctx, call.body);
      const session = await call.ctx.write(admin.businessId, tx => openSession(tx, admin.id));
      return answerSignIn(call, session, call.body.cookie);
    },
  }),
  route({
    method: 'POST',
    url: '/auth/login',
    access: 'public',
    summary: 'Sign in',
    status: 200,
    body: signInSchema,
    rateLimits: [OFFICE_RATE, GUESSING_RATE],
    async handle(call) {
      const user = await findUserByEmail(call.ctx.db, call.body.email);
      if (!(await passwordMatches(call.body.password, user?.passwordHash)) || !user) {
        throw new Refusal(401, 'wrong_sign_in', {
          en: 'The e-mail or password is wrong.',
          es: 'El correo o la contraseña no son correctos.',
        });
      }
      const session = await call.ctx.write(user.businessId, tx => openSession(tx, user.id));
      return answerSignIn(call, session, call.body.cookie);
    },
  }),
  route({
    method: 'POST',
    url: '/auth/refresh',
    access: 'public',
    summary: 'Trade a refresh token, or its cookie, for new tokens',
    status: 200,
    body: refreshSchema,
    async handle(call) {
      const token = call.body.refreshToken ?? call.request.cookies[REFRESH_COOKIE] ?? '';
      const cookieMode = call.body.refreshToken === undefined;
      return answerSignIn(call, await refreshSession(call.ctx, token), cookieMode);
    },
  }),
  route({
    method: 'POST',
    url: '/auth/logout',
    access: 'public',
    summary: 'End the sign-in that a refresh token, or its cookie, belongs to',
    body: refreshSchema,
    async handle({ ctx, body, request, reply }) {
      const token = body.refreshToken ?? request.cookies[REFRESH_COOKIE] ?? '';
      const claims = await readToken(ctx, 'refresh', token).catch(() => null);
      if (claims)
        await ctx.write(claims.businessId, tx => endSessions(tx, { id: claims.sessionId }));
      void reply.clearCookie(REFRESH_COOKIE, COOKIE_SCOPE);
    },
  }),
];
