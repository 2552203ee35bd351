import { Command } from 'commander';
import { issueResetLink } from '../accounts/oneTimeLinks';
import { findUserByEmail } from '../accounts/users';
import { SetupError } from '../platform/errors';
import { tell, withContext } from './shared';

export const resetPasswordCommand = new Command('reset-password')
  .description('print a one-time link for choosing a new password')
  .argument('<email>', "the account's e-mail", typed => typed.trim().toLowerCase())
  .action((email: string) =>
    withContext(async ctx => {
      const user = await findUserByEmail(ctx.db, email);
      if (!user) throw new SetupError(`No account has the e-mail ${email}.`);
      const { url, expiresAt } = await ctx.write(user.businessId, tx => issueResetLink(tx, user));
      tell(`This link works once, until ${expiresAt}:\n${url}`);
    }),
  );
