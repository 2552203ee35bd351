import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { AttachmentTables } from './tables/attachments';
import type { CallTables } from './tables/calls';
import type { CampaignTables } from './tables/campaigns';
import type { ChatTables } from './tables/chat';
import type { ConnectorTables } from './tables/connectors';
import type { ContactTables } from './tables/contacts';
import type { ConversationTables } from './tables/conversations';
import type { NotificationTables } from './tables/notifications';
import type { PipelineTables } from './tables/pipelines';
import type { PlatformTables } from './tables/platform';
import type { PracticeTables } from './tables/practice';
import type { ReplyTables } from './tables/replies';
import type { ReviewTables } from './tables/reviews';
import type { SearchTables } from './tables/search';
import type { SmsTables } from './tables/sms';

export type Tables = PlatformTables &
  AccountTables &
  ContactTables &
  ConversationTables &
  SearchTables &
  CallTables &
  ReviewTables &
  PracticeTables &
  ReplyTables &
  AttachmentTables &
  ChatTables &
  ConnectorTables &
  NotificationTables &
  SmsTables &
  CampaignTables &
  PipelineTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
