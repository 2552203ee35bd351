import { businessRecord, type SchemaStep } from '../schemaTools';

export const createPipelineTables: SchemaStep = t => [
  `create table "pipelines" (${businessRecord(t)}, "name" text not null, "kind" text not null)`,
  `create index "pipelinesByBusiness" on "pipelines" ("businessId", "id")`,
  `create table "stages" (
    ${businessRecord(t)},
    "pipelineId" ${t.text} not null references "pipelines" on delete cascade,
    "name" text not null,
    "order" integer not null
  )`,
  `create index "stagesInOrder" on "stages" ("pipelineId", "order")`,
  `create table "opportunities" (
    ${businessRecord(t)},
    "pipelineId" ${t.text} not null references "pipelines",
    "stageId" ${t.text} not null references "stages",
    "contactId" ${t.text} not null references "contacts" on delete cascade,
    "ownerId" ${t.text},
    "valueCents" ${t.bigint},
    "status" ${t.text} not null,
    "notes" text not null,
    "stageEnteredAt" ${t.bigint} not null,
    "isUntouchedLead" integer not null
  )`,
  // Also holds all that a column's totals read.
  `create index "opportunitiesByStage" on "opportunities"
    ("stageId", "status", "stageEnteredAt", "id", "valueCents")`,
  `create index "opportunitiesByPipeline" on "opportunities" ("pipelineId", "stageEnteredAt", "id")`,
  `create index "opportunitiesByContact" on "opportunities" ("contactId", "stageEnteredAt", "id")`,
  `create index "opportunitiesNewest" on "opportunities" ("businessId", "stageEnteredAt", "id")`,
  `create index "opportunitiesByOwner" on "opportunities" ("ownerId") where "ownerId" is not null`,
  `create table "leads" (
    "businessId" ${t.text} not null,
    "contactId" ${t.text} not null references "contacts" on delete cascade,
    "kind" ${t.text} not null,
    "hasLanded" integer not null,
    primary key ("contactId", "kind")
  )`,
  `create index "leadsWaiting" on "leads" ("businessId", "hasLanded", "kind")`,
];
