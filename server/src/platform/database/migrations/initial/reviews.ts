import { businessRecord, type SchemaStep } from '../schemaTools';

export const createReviewTables: SchemaStep = t => [
  `create table "reviews" (
    ${businessRecord(t)},
    "threadId" ${t.text} references "threads" on delete set null,
    "source" text not null,
    "rating" integer not null,
    "text" text not null,
    "author" text not null,
    "url" text,
    "canReply" integer not null,
    "practice" integer not null,
    "postedAt" ${t.bigint} not null
  )`,
  `create index "reviewsByThread" on "reviews" ("threadId", "postedAt")`,
];
