import { businessRecord, type SchemaStep } from '../schemaTools';

export const createConnectorTables: SchemaStep = t => [
  `create table "connectors" (
    ${businessRecord(t)},
    "name" text not null,
    "channels" text not null,
    "replyUrl" text,
    "carriesTexts" integer not null,
    "secret" text not null,
    "lastEventAt" ${t.bigint},
    "createdAt" ${t.bigint} not null
  )`,
  `create index "connectorsByBusiness" on "connectors" ("businessId", "id")`,
  `create table "connectorReceipts" (
    "connectorId" ${t.text} not null references "connectors" on delete cascade,
    "webhookId" ${t.text} not null,
    "receivedAt" ${t.bigint} not null,
    primary key ("connectorId", "webhookId")
  )`,
  `create index "connectorReceiptsByAge" on "connectorReceipts" ("connectorId", "receivedAt")`,
];
