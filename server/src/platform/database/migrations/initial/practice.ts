import { businessRecord, type SchemaStep } from '../schemaTools';

export const createPracticeTables: SchemaStep = t => [
  `create table "practiceOutbox" (
    ${businessRecord(t)},
    "to" text not null,
    "channel" text not null,
    "body" text not null,
    "sentAt" ${t.bigint} not null
  )`,
  `create index "practiceOutboxByTime" on "practiceOutbox" ("businessId", "sentAt", "id")`,
];
