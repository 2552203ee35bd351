import { chatSettingsSchema } from '@home-care-crm/core/chat/schemas';
import type { ChatSetup, ChatSite } from '@home-care-crm/core/chat/types';
import type { Context } from '../../platform/context';
import type { BusinessScope } from '../../platform/database/owned';
import { flag } from '../../platform/database/tables/values';
import { Refusal } from '../../platform/errors';
import { route } from '../../platform/http/route';

export async function findChatSite({ db, businessId }: BusinessScope): Promise<ChatSite | null> {
  const row = await db
    .selectFrom('businesses')
    .leftJoin('chatSettings', 'chatSettings.businessId', 'businesses.id')
    .select(['name', 'enabled', 'greeting'])
    .where('id', '=', businessId)
    .executeTakeFirst();
  return row ? { ...row, enabled: row.enabled !== 0 } : null;
}

export async function requireOpenChat(scope: BusinessScope): Promise<void> {
  if ((await findChatSite(scope))?.enabled) return;
  throw new Refusal(409, 'chat_off', {
    en: 'This chat is closed for now. Please call or text us instead.',
    es: 'Este chat está cerrado por ahora. Llámanos o envíanos un mensaje de texto.',
  });
}

async function readSetup({ origin }: Context, scope: BusinessScope): Promise<ChatSetup> {
  const { enabled = true, greeting = null } = (await findChatSite(scope)) ?? {};
  return {
    enabled,
    greeting,
    scriptTag: `<script src="${origin}/chat/widget.js" data-agency="${scope.businessId}" async></script>`,
    pageUrl: `${origin}/chat/${scope.businessId}`,
  };
}

export const chatSettingsRoutes = [
  route({
    method: 'GET',
    url: '/business/chat',
    access: 'admin',
    summary: "The web chat's settings, script tag and page",
    handle: call => readSetup(call.ctx, call),
  }),
  route({
    method: 'PATCH',
    url: '/business/chat',
    access: 'admin',
    summary: 'Turn the web chat on or off, or change its greeting',
    body: chatSettingsSchema,
    handle: ({ ctx, write, body }) =>
      write(async tx => {
        const setup = { ...(await readSetup(ctx, tx)), ...body };
        const settings = { enabled: flag(setup.enabled), greeting: setup.greeting };
        await tx.db
          .insertInto('chatSettings')
          .values({ businessId: tx.businessId, ...settings })
          .onConflict(conflict => conflict.column('businessId').doUpdateSet(settings))
          .execute();
        tx.emit('records:changed', { key: ['web-chat'] });
        return setup;
      }),
  }),
];
