import {
  businessSchema,
  passwordChangeSchema,
  profileSchema,
} from '@home-care-crm/core/accounts/schemas';
import { getBusiness, getOwned } from '../platform/database/owned';
import { badInput } from '../platform/errors';
import { route, type Route } from '../platform/http/route';
import { hashPassword, passwordMatches } from './passwords';
import { editBusiness, editUser, presentBusiness, readAccount } from './records';
import { setPassword } from './users';

const WRONG_PASSWORD = {
  en: 'That is not your current password.',
  es: 'Esa no es tu contraseña actual.',
};

export const profileRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/me',
    access: 'staff',
    summary: 'The signed-in user and their business',
    handle: call => readAccount(call, call.actor.userId),
  }),
  route({
    method: 'PATCH',
    url: '/me',
    access: 'staff',
    summary: 'Change your name or language',
    body: profileSchema,
    handle: ({ write, actor, body }) => write(tx => editUser(tx, actor.userId, body)),
  }),
  route({
    method: 'POST',
    url: '/me/password',
    access: 'staff',
    summary: 'Change your password, which signs out your other devices',
    body: passwordChangeSchema,
    rateLimits: [{ perMinute: 10, keyOf: ({ actor }) => actor?.userId ?? '' }],
    async handle(call) {
      const { userId, sessionId } = call.actor;
      const { passwordHash } = await getOwned(call, 'users', userId);
      if (!(await passwordMatches(call.body.currentPassword, passwordHash))) {
        throw badInput({ currentPassword: WRONG_PASSWORD });
      }
      const newHash = await hashPassword(call.body.newPassword);
      await call.write(tx => setPassword(tx, userId, newHash, sessionId));
    },
  }),
  route({
    method: 'GET',
    url: '/business',
    access: 'staff',
    summary: 'The business',
    handle: async call => presentBusiness(await getBusiness(call)),
  }),
  route({
    method: 'PATCH',
    url: '/business',
    access: 'admin',
    summary: 'Change the profile or review link',
    body: businessSchema,
    handle: ({ write, body }) => write(tx => editBusiness(tx, body)),
  }),
];
