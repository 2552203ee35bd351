import { businessRecord, type SchemaStep } from '../schemaTools';

export const createCallTables: SchemaStep = t => [
  `create table "calls" (
    ${businessRecord(t)},
    "threadId" ${t.text} not null references "threads" on delete cascade,
    "direction" text not null,
    "outcome" text,
    "durationSec" integer not null,
    "userId" ${t.text},
    "practice" integer not null,
    "startedAt" ${t.bigint} not null
  )`,
  `create index "callsByThread" on "calls" ("threadId")`,
];
