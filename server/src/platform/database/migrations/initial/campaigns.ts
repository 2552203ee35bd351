import { businessRecord, type SchemaStep } from '../schemaTools';

export const createCampaignTables: SchemaStep = t => [
  `create table "campaigns" (
    ${businessRecord(t)},
    "name" text not null,
    "body" text not null,
    "audience" text not null,
    "scheduledAt" ${t.bigint},
    "status" text not null,
    "recipientCount" integer not null,
    "sent" integer not null,
    "delivered" integer not null,
    "failed" integer not null,
    "replied" integer not null,
    "walkedTo" ${t.text} not null,
    "walksTo" ${t.text} not null,
    "authorId" ${t.text} not null,
    "authorName" text not null,
    "practice" integer not null,
    "createdAt" ${t.bigint} not null
  )`,
  `create index "campaignsByTime" on "campaigns" ("businessId", "createdAt", "id")`,
  `create table "campaignRecipients" (
    "campaignId" ${t.text} not null references "campaigns" on delete cascade,
    "businessId" ${t.text} not null,
    "phone" ${t.text} not null,
    "sentAt" ${t.bigint},
    "replied" integer not null,
    primary key ("campaignId", "phone")
  )`,
  `create index "campaignRecipientsByPhone" on "campaignRecipients" ("businessId", "phone", "sentAt")`,
  `create index "contactsTextable" on "contacts"
    ("businessId", "id", "type", "practice", "phone", "optOutBy")
    where "phone" is not null and "optOutBy" is null`,
];
