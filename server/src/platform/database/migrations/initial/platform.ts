import { businessRecord, type SchemaStep } from '../schemaTools';

/** Socket.IO's adapter passes events that are too large for NOTIFY through this table. */
const LARGE_EVENTS = `create unlogged table large_events (
  id bigserial primary key,
  created_at timestamptz default now(),
  payload bytea
)`;

export const createPlatformTables: SchemaStep = (t, engine) => [
  ...(engine.name === 'postgres' ? [LARGE_EVENTS] : []),
  `create table "secrets" ("name" ${t.text} primary key, "value" text not null)`,
  `create table "leases" (
    "name" ${t.text} primary key,
    "holder" text not null,
    "expiresAt" ${t.bigint} not null
  )`,
  `create table "jobs" (
    ${businessRecord(t)},
    "kind" ${t.text} not null,
    "key" ${t.text} not null,
    "payload" text not null,
    "runAt" ${t.bigint} not null,
    "attempts" integer not null,
    unique ("kind", "key")
  )`,
  `create index "jobsByTime" on "jobs" ("runAt")`,
];
