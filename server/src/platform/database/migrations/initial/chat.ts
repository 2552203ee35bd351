import type { SchemaStep } from '../schemaTools';

export const createChatTables: SchemaStep = t => [
  `create table "chatSettings" (
    "businessId" ${t.text} primary key,
    "enabled" integer not null,
    "greeting" text
  )`,
  `create table "chatVisits" (
    "identityId" ${t.text} primary key references "identities" on delete cascade,
    "businessId" ${t.text} not null,
    "lastSeenAt" ${t.bigint} not null
  )`,
  `create index "messagesOfVisitor" on "messages" ("identityId", "createdAt", "id")
    where "channel" = 'chat'`,
];
