import { businessRecord, type SchemaStep } from '../schemaTools';

export const createAccountTables: SchemaStep = t => [
  `create table "businesses" (
    "id" ${t.text} primary key,
    "name" text not null,
    "timeZone" text not null,
    "country" text not null,
    "businessNumber" ${t.text},
    "line" text,
    "reviewLink" text,
    "eventSeq" ${t.bigint} not null,
    "nextPacedAt" ${t.bigint} not null,
    "createdAt" ${t.bigint} not null
  )`,
  `create unique index "businessesByNumber" on "businesses" ("businessNumber")
    where "line" <> 'practice'`,
  `create table "users" (
    ${businessRecord(t)},
    "email" ${t.text} not null unique,
    "displayName" text not null,
    "role" text not null,
    "passwordHash" text not null,
    "pushToken" text,
    "language" text,
    "createdAt" ${t.bigint} not null
  )`,
  `create index "usersByBusiness" on "users" ("businessId", "id")`,
  `create table "sessions" (
    ${businessRecord(t)},
    "userId" ${t.text} not null references "users" on delete cascade,
    "generation" integer not null,
    "confirmedAt" ${t.bigint},
    "expiresAt" ${t.bigint} not null
  )`,
  `create index "sessionsByUser" on "sessions" ("userId")`,
  `create table "oneTimeLinks" (
    ${businessRecord(t)},
    "tokenDigest" ${t.text} not null unique,
    "email" ${t.text} not null,
    "role" text not null,
    "userId" ${t.text} references "users" on delete cascade,
    "issuedBy" ${t.text},
    "expiresAt" ${t.bigint} not null,
    unique ("businessId", "email")
  )`,
];
