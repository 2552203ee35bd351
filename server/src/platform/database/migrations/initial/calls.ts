import { businessRecord, type SchemaStep } from '../schemaTools';

export const createCallTables: SchemaStep = t => [
  `create table "calls" (
    ${businessRecord(t)},
    "threadId" ${t.text} not null references "threads" on delete cascade,
    "direction" text not null,
    "phone" text,
    "outcome" text,
    "durationSec" integer not null,
    "userId" ${t.text},
    "failure" text,
    "textedBack" integer not null,
    "practice" integer not null,
    "startedAt" ${t.bigint} not null,
    "answeredAt" ${t.bigint},
    "endedAt" ${t.bigint}
  )`,
  `create index "callsByThread" on "calls" ("threadId", "endedAt")`,
  `create index "callsNewest" on "calls" ("businessId", "startedAt", "id")`,
  `create index "callsMissed" on "calls" ("businessId", "startedAt", "id")
    where "direction" = 'in' and "outcome" <> 'answered'`,
  `create index "callsLive" on "calls" ("businessId", "startedAt") where "endedAt" is null`,
  `create table "callSettings" (
    "businessId" ${t.text} primary key,
    "textBack" integer not null,
    "textBackBody" text,
    "callsAbroad" integer not null,
    "greeting" text,
    "withheldContactId" ${t.text}
  )`,
];
