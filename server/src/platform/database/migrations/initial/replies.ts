import { businessRecord, type SchemaStep } from '../schemaTools';

export const createReplyTables: SchemaStep = t => [
  `create table "savedReplies" (
    ${businessRecord(t)},
    "title" text not null,
    "sortKey" ${t.text} not null,
    "body" text not null
  )`,
  `create index "savedRepliesByTitle" on "savedReplies" ("businessId", "sortKey", "id")`,
  `create index "repliesWaiting" on "messages" ("threadId", "id")
    where "origin" = 'staff' and "status" = 'queued'`,
];
