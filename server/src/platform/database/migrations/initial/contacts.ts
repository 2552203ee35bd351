import { businessRecord, type SchemaStep } from '../schemaTools';

export const createContactTables: SchemaStep = t => [
  `create table "contacts" (
    ${businessRecord(t)},
    "threadId" ${t.text} not null,
    "name" text not null,
    "named" integer not null,
    "sortName" ${t.text} not null,
    "phone" ${t.text},
    "email" ${t.text},
    "type" text not null,
    "tags" text not null,
    "optOutBy" text,
    "language" text not null,
    "practice" integer not null,
    "createdAt" ${t.bigint} not null
  )`,
  `create index "contactsByName" on "contacts" ("businessId", "sortName", "id")`,
  `create index "contactsByType" on "contacts" ("businessId", "type", "sortName", "id")`,
  `create table "identities" (
    ${businessRecord(t)},
    "contactId" ${t.text} not null references "contacts" on delete cascade,
    "kind" ${t.text} not null,
    "source" ${t.text} not null,
    "address" ${t.text} not null,
    "sourceName" text,
    "displayName" text,
    "transport" text,
    "claimedPhone" ${t.text},
    "claimedEmail" ${t.text},
    "practice" integer not null,
    "lastHeardAt" ${t.bigint},
    unique ("businessId", "kind", "source", "address")
  )`,
  `create index "identitiesByContact" on "identities" ("contactId")`,
  `create table "optOuts" (
    "businessId" ${t.text} not null,
    "phone" ${t.text} not null,
    "author" text not null,
    "practice" integer not null,
    "liftedInPractice" integer not null,
    primary key ("businessId", "phone", "author", "practice")
  )`,
];
