import { createHmac } from 'node:crypto';
import { isbot } from 'isbot';
import type { Context } from '../../platform/context';
import { secretNamed } from '../../platform/secrets';
import { invitesChanged, type Reading } from '../scope';

const CODE_LENGTH = 10;
/** Google Messages fetches previews under a browser's name, with its own at the end. */
const MESSAGING_APP = /\bGoogleMessages\b/;

/** Outside any transaction, since the first call writes it. */
export const linkSecret = (ctx: Context): Promise<string> => secretNamed(ctx, 'review-links');

/** A real phone can reach this server only at `PUBLIC_URL`. */
export function linkOrigin({ ctx, business }: Reading): string | null {
  const isReal = business.line !== null && business.line !== 'practice';
  return isReal ? (ctx.settings.publicUrl ?? null) : ctx.origin;
}

function codeOf(secret: string, contactId: string, turn: number): string {
  const digest = createHmac('sha256', secret).update(`${contactId} ${turn}`).digest('base64url');
  // Phones leave a closing dash or underscore out of a link.
  return digest.replace(/[-_]/g, '').slice(0, CODE_LENGTH);
}

/** Each contact's first unused code. Nothing is stored, yet a preview shows the link that will go. */
export async function nextCodes(
  { db }: Reading,
  secret: string,
  contactIds: string[],
): Promise<Map<string, string>> {
  const codes = new Map<string, string>();
  for (let turn = 0, open = contactIds; open.length > 0; turn++) {
    const tried = new Map(open.map(id => [codeOf(secret, id, turn), id]));
    for (const [code, id] of tried) codes.set(id, code);
    const taken = await db
      .selectFrom('reviewInvites')
      .select('code')
      .where('code', 'in', [...tried.keys()])
      .execute();
    open = taken.flatMap(({ code }) => tried.get(code) ?? []);
  }
  return codes;
}

interface Visit {
  method: string;
  headers: Record<string, string | string[] | undefined>;
}

function isByPerson({ method, headers }: Visit): boolean {
  const agent = String(headers['user-agent'] ?? '');
  const isPrefetch = (headers['sec-purpose'] ?? headers.purpose) !== undefined;
  return method === 'GET' && !isPrefetch && !!agent && !isbot(agent) && !MESSAGING_APP.test(agent);
}

function markClicked(ctx: Context, businessId: string, id: string): Promise<void> {
  return ctx.write(businessId, async tx => {
    await tx.db
      .updateTable('reviewInvites')
      .set({ clickedAt: tx.now })
      .where('id', '=', id)
      .where('clickedAt', 'is', null)
      .execute();
    invitesChanged(tx);
  });
}

/** Where a code leads now, if anywhere. A person's first visit is recorded. */
export async function followLink(ctx: Context, code: string, visit: Visit): Promise<string | null> {
  const invite = await ctx.db
    .selectFrom('reviewInvites')
    .innerJoin('businesses', 'businesses.id', 'reviewInvites.businessId')
    .select(['reviewInvites.id', 'businessId', 'clickedAt', 'status', 'failure', 'reviewLink'])
    .where('code', '=', code.slice(0, CODE_LENGTH))
    .executeTakeFirst();
  if (!invite?.reviewLink) return null;
  const neverArrived = invite.status === 'failed' && invite.failure !== 'maybe_sent';
  if (invite.clickedAt === null && !neverArrived && isByPerson(visit)) {
    // The review matters more than the count.
    await markClicked(ctx, invite.businessId, invite.id).catch((err: unknown) => {
      ctx.log.error({ err }, 'A click could not be recorded');
    });
  }
  return invite.reviewLink;
}
