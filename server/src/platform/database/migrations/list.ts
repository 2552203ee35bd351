import { createAccountTables } from './initial/accounts';
import { createAttachmentTables } from './initial/attachments';
import { createCallTables } from './initial/calls';
import { createCampaignTables } from './initial/campaigns';
import { createChatTables } from './initial/chat';
import { createConnectorTables } from './initial/connectors';
import { createContactTables } from './initial/contacts';
import { createConversationTables } from './initial/conversations';
import { createNotificationTables } from './initial/notifications';
import { createPipelineTables } from './initial/pipelines';
import { createPlatformTables } from './initial/platform';
import { createPracticeTables } from './initial/practice';
import { createReplyTables } from './initial/replies';
import { createReviewTables } from './initial/reviews';
import { createSearchTables } from './initial/search';
import { createSmsTables } from './initial/sms';
import type { SchemaStep } from './schemaTools';

/** Applied in the order of their names. A released migration is never edited. */
export const MIGRATIONS: Record<string, SchemaStep[]> = {
  '0001-initial': [
    createPlatformTables,
    createAccountTables,
    createContactTables,
    createConversationTables,
    createSearchTables,
    createCallTables,
    createReviewTables,
    createPracticeTables,
    createReplyTables,
    createAttachmentTables,
    createChatTables,
    createConnectorTables,
    createNotificationTables,
    createSmsTables,
    createCampaignTables,
    createPipelineTables,
  ],
};
