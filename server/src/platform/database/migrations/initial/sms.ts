import type { SchemaStep } from '../schemaTools';

export const createSmsTables: SchemaStep = t => [
  `create table "givenNumbers" (
    "number" ${t.text} primary key,
    "national" ${t.text} not null,
    "businessId" ${t.text} not null
  )`,
  `create index "givenNumbersByNational" on "givenNumbers" ("national")`,
  `create index "givenNumbersByBusiness" on "givenNumbers" ("businessId", "number")`,
  `create table "lineStates" ("kind" ${t.text} primary key, "state" text not null)`,
  `create table "sentParts" (
    "carrierId" ${t.text} primary key,
    "businessId" ${t.text},
    "messageId" ${t.text},
    "outcome" text,
    "createdAt" ${t.bigint} not null
  )`,
  `create index "sentPartsByMessage" on "sentParts" ("messageId")`,
  `create index "sentPartsByAge" on "sentParts" ("createdAt")`,
  `create table "receivedParts" (
    "businessId" ${t.text} not null,
    "textKey" ${t.text} not null,
    "position" integer not null,
    "text" text not null,
    primary key ("businessId", "textKey", "position")
  )`,
  ...['messages', 'contacts', 'identities', 'calls', 'reviews'].map(
    table => `create index "${table}InPractice" on "${table}" ("businessId") where "practice" = 1`,
  ),
];
