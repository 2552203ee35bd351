import { businessRecord, type SchemaStep } from '../schemaTools';

export const createAttachmentTables: SchemaStep = t => [
  `create table "attachments" (
    ${businessRecord(t)},
    "messageId" ${t.text} references "messages" on delete cascade,
    "uploader" ${t.text} not null,
    "name" text not null,
    "mimeType" text not null,
    "size" integer not null,
    "createdAt" ${t.bigint} not null
  )`,
  `create index "attachmentsByMessage" on "attachments" ("messageId")`,
  `create index "attachmentsByTime" on "attachments" ("businessId", "createdAt")`,
  `create table "attachmentBytes" (
    "attachmentId" ${t.text} primary key references "attachments" on delete cascade,
    "bytes" ${t.blob} not null
  )`,
];
