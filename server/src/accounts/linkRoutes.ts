import {
  acceptInviteSchema,
  linkTokenSchema,
  passwordResetSchema,
} from '@home-care-crm/core/accounts/schemas';
import type { LinkPreview } from '@home-care-crm/core/accounts/types';
import { getBusiness } from '../platform/database/owned';
import { route, type Route } from '../platform/http/route';
import { findLink, spendLink } from './oneTimeLinks';
import { hashPassword } from './passwords';
import { openSession } from './sessions';
import { answerSignIn } from './signInAnswer';
import { OFFICE_RATE } from './signInRoutes';
import { createUser, setPassword } from './users';

export const linkRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/links/preview',
    access: 'public',
    summary: 'Say whom an invitation or reset link is for',
    status: 200,
    body: linkTokenSchema,
    rateLimits: [OFFICE_RATE],
    async handle({ ctx, body }): Promise<LinkPreview> {
      const { email, businessId } = await findLink(ctx, body.token);
      return { email, businessName: (await getBusiness({ db: ctx.db, businessId })).name };
    },
  }),
  route({
    method: 'POST',
    url: '/invites/accept',
    access: 'public',
    summary: 'Join a business by invitation',
    body: acceptInviteSchema,
    rateLimits: [OFFICE_RATE],
    async handle(call) {
      const { token, password, displayName, cookie } = call.body;
      const link = await findLink(call.ctx, token, 'join');
      const { businessId, email, role } = link;
      const passwordHash = await hashPassword(password);
      const session = await call.ctx.write(businessId, async tx => {
        await spendLink(tx, link);
        const newUser = { businessId, email, displayName, role, passwordHash };
        return openSession(tx, (await createUser(tx.db, newUser, tx.now)).id);
      });
      return answerSignIn(call, session, cookie);
    },
  }),
  route({
    method: 'POST',
    url: '/auth/reset',
    access: 'public',
    summary: 'Set a new password with a reset link, and sign in',
    status: 200,
    body: passwordResetSchema,
    rateLimits: [OFFICE_RATE],
    async handle(call) {
      const link = await findLink(call.ctx, call.body.token, 'reset');
      const userId = link.userId ?? '';
      const passwordHash = await hashPassword(call.body.password);
      const session = await call.ctx.write(link.businessId, async tx => {
        await spendLink(tx, link);
        await setPassword(tx, userId, passwordHash);
        return openSession(tx, userId);
      });
      return answerSignIn(call, session, call.body.cookie);
    },
  }),
];
