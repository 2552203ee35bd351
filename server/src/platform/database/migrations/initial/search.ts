import type { SchemaStep } from '../schemaTools';

export const createSearchTables: SchemaStep = t => [
  `create table "contactTerms" (
    "businessId" ${t.text} not null,
    "term" ${t.text} not null,
    "contactId" ${t.text} not null references "contacts" on delete cascade,
    primary key ("businessId", "term", "contactId")
  )`,
  `create index "contactTermsByContact" on "contactTerms" ("contactId", "term")`,
];
