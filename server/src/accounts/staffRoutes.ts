import { staffInviteSchema, staffRoleSchema } from '@home-care-crm/core/accounts/schemas';
import type { StaffInvite } from '@home-care-crm/core/accounts/types';
import { isoTime } from '../platform/clock';
import { getOwned } from '../platform/database/owned';
import { wholeList } from '../platform/database/paging';
import { route, type Route } from '../platform/http/route';
import { issueLink, issueResetLink, spendLink, voidLinksIssuedBy } from './oneTimeLinks';
import { editUser, presentUser } from './records';
import { emailTaken, findUserByEmail, guardLastAdmin, removeUser } from './users';

export const staffRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/staff',
    access: 'staff',
    summary: 'Everyone who works at the business',
    async handle({ db, businessId }) {
      const users = await db
        .selectFrom('users')
        .selectAll()
        .where('businessId', '=', businessId)
        .orderBy('id')
        .execute();
      // A push address is its owner's secret.
      return wholeList(users.map(user => presentUser({ ...user, pushToken: null })));
    },
  }),
  route({
    method: 'PATCH',
    url: '/staff/:userId',
    access: 'admin',
    summary: "Change someone's role",
    body: staffRoleSchema,
    handle: ({ write, params, body }) =>
      write(async tx => {
        await guardLastAdmin(tx, params.userId, body.role);
        if (body.role !== 'admin') await voidLinksIssuedBy(tx, params.userId);
        return { ...(await editUser(tx, params.userId, body)), pushToken: null };
      }),
  }),
  route({
    method: 'DELETE',
    url: '/staff/:userId',
    access: 'admin',
    summary: 'Remove someone from the business',
    handle: ({ write, params }) => write(tx => removeUser(tx, params.userId)),
  }),
  route({
    method: 'POST',
    url: '/staff/:userId/reset-link',
    access: 'admin',
    summary: 'Make a one-time link with which someone sets a new password',
    handle: ({ write, params, actor }) =>
      write(async tx =>
        issueResetLink(tx, await getOwned(tx, 'users', params.userId), actor.userId),
      ),
  }),
  route({
    method: 'POST',
    url: '/staff/invites',
    access: 'admin',
    summary: 'Make a one-time link with which someone joins',
    body: staffInviteSchema,
    handle: ({ write, body, actor }) =>
      write(async tx => {
        if (await findUserByEmail(tx.db, body.email)) throw emailTaken();
        return issueLink(tx, { ...body, userId: null, issuedBy: actor.userId });
      }),
  }),
  route({
    method: 'GET',
    url: '/staff/invites',
    access: 'admin',
    summary: 'Invitations that have not been accepted',
    async handle({ ctx, db, businessId }) {
      const links = await db
        .selectFrom('oneTimeLinks')
        .select(['id', 'email', 'role', 'expiresAt'])
        .where('businessId', '=', businessId)
        .where('userId', 'is', null)
        .where('expiresAt', '>', ctx.clock.now())
        .orderBy('email')
        .execute();
      return wholeList<StaffInvite>(
        links.map(link => ({ ...link, expiresAt: isoTime(link.expiresAt) })),
      );
    },
  }),
  route({
    method: 'DELETE',
    url: '/staff/invites/:id',
    access: 'admin',
    summary: 'Withdraw an invitation',
    handle: ({ write, params }) =>
      write(async tx => spendLink(tx, await getOwned(tx, 'oneTimeLinks', params.id))),
  }),
];
