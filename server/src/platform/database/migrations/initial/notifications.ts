import type { SchemaStep } from '../schemaTools';

export const createNotificationTables: SchemaStep = t => [
  `create table "pushDevices" (
    "sessionId" ${t.text} primary key references "sessions" on delete cascade,
    "businessId" ${t.text} not null,
    "userId" ${t.text} not null,
    "service" text not null,
    "pushToken" ${t.text} not null unique,
    "p256dh" text not null,
    "auth" text not null,
    "language" text not null,
    "createdAt" ${t.bigint} not null
  )`,
  `create index "pushDevicesByUser" on "pushDevices" ("businessId", "userId", "createdAt")`,
  `create table "alertChoices" (
    "businessId" ${t.text} not null,
    "ownerId" ${t.text} not null,
    "choices" text not null,
    primary key ("businessId", "ownerId")
  )`,
];
