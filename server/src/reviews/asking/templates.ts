import { LANGUAGES } from '@home-care-crm/core/common/language';
import { DEFAULT_TEMPLATES, type InviteTemplates } from '@home-care-crm/core/reviews/inviteText';
import type { Tx } from '../../platform/context';
import type { BusinessScope } from '../../platform/database/owned';
import { askingChanged } from '../scope';

export async function readTemplates({ db, businessId }: BusinessScope): Promise<InviteTemplates> {
  const saved = await db
    .selectFrom('reviewTemplates')
    .select(['language', 'body'])
    .where('businessId', '=', businessId)
    .execute();
  const templates = { ...DEFAULT_TEMPLATES };
  for (const { language, body } of saved) templates[language] = body;
  return templates;
}

export async function saveTemplates(tx: Tx, templates: InviteTemplates): Promise<InviteTemplates> {
  const { businessId } = tx;
  const rows = LANGUAGES.map(language => ({ businessId, language, body: templates[language] }));
  await tx.db.deleteFrom('reviewTemplates').where('businessId', '=', businessId).execute();
  await tx.db.insertInto('reviewTemplates').values(rows).execute();
  askingChanged(tx);
  return templates;
}
